import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import EmptyState from "#molecules/EmptyState";
import { colors } from "#src/theme/palette.js";
import { describeProblem } from "#src/utils/problems.js";
import { styles } from "./styles.js";

const ICON_BY_STATUS = { 0: "cloud-offline-outline", 403: "lock-closed-outline", 404: "help-circle-outline" };

/** Renders `children(query.data)`, or the query's loading, offline, no-permission or error state. */
const QueryState = ({ query: { data, problem, isFetching, refetch }, children }) => {
  const { t } = useTranslation();
  if (data !== undefined) return children(data);
  if (!problem || isFetching) {
    return <ActivityIndicator aria-label={t("loading")} size="large" color={colors.action} style={styles.spinner} />;
  }
  return (
    <EmptyState
      icon={ICON_BY_STATUS[problem.status] ?? "alert-circle-outline"}
      text={problem.status === 0 ? t("needsConnection") : describeProblem(problem)}
      action={![403, 404].includes(problem.status) && { label: t("retry"), variant: "secondary", onPress: refetch }}
    />
  );
};

export default QueryState;
