import { useTranslation } from "react-i18next";
import InlineMessage from "#molecules/InlineMessage";

/** Shows a useSchemaForm failure that belongs to no field, with a retry button when the server was unavailable. */
const RetryBanner = ({ form: { problem, errorText, submit } }) => {
  const { t } = useTranslation();
  if (!problem || problem.errors || problem.code === "invalid_input") return null;
  const canRetry = problem.status === 0 || problem.status >= 500;
  return <InlineMessage tone="danger" text={errorText} action={canRetry && { label: t("retry"), onPress: submit }} />;
};

export default RetryBanner;
