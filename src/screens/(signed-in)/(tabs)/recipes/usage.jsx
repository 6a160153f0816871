import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ChipBar from "#molecules/ChipBar";
import InlineMessage from "#molecules/InlineMessage";
import PeriodPicker from "#molecules/PeriodPicker";
import Screen from "#shell/Screen";
import ActualUseList from "#src/components/molecules/recipes/ActualUseList/ActualUseList.jsx";
import TheoreticalBanner from "#src/components/molecules/recipes/TheoreticalBanner/TheoreticalBanner.jsx";
import TheoreticalUseList from "#src/components/molecules/recipes/TheoreticalUseList/TheoreticalUseList.jsx";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useRestaurant } from "#src/store/session.js";
import { useTheoreticalCost, useUnexplainedLoss } from "./api.js";
import { usePeriod } from "./usePeriod.js";

const CoverageMessage = ({ report: { unitemizedDayCount, coveredSales, totalSales } }) => {
  const { t } = useTranslation();
  if (unitemizedDayCount > 0)
    return <InlineMessage tone="warning" text={t("recipes.unitemizedDays", { count: unitemizedDayCount })} />;
  if (coveredSales === totalSales) return null;
  return (
    <InlineMessage
      text={t("recipes.partialCoverage")}
      action={{ label: t("recipes.seeItems"), onPress: () => router.push("/recipes/unmatched") }}
    />
  );
};

const UsageScreen = () => {
  const { t } = useTranslation();
  const { params, pickerProps } = usePeriod(useRestaurant());
  const theoreticalQuery = useTheoreticalCost(params);
  const lossQuery = useUnexplainedLoss(params);
  const [view, setView] = useState("actual");
  const report = theoreticalQuery.data;
  const viewOptions = [
    { value: "actual", label: t("recipes.againstCounts") },
    { value: "theoretical", label: t("recipes.costByIngredient") },
  ];
  const header = (
    <>
      <PeriodPicker {...pickerProps} />
      {report && <TheoreticalBanner report={report} period={params} />}
      {report && <CoverageMessage report={report} />}
      <ChipBar label={t("recipes.usage")} options={viewOptions} value={view} onChange={setView} />
    </>
  );

  return (
    <Screen title={t("recipes.usage")} nodePicker="restaurant" scroll={false}>
      {view === "actual" ? (
        <ActualUseList query={lossQuery} header={header} />
      ) : (
        <TheoreticalUseList query={theoreticalQuery} header={header} />
      )}
    </Screen>
  );
};

export default withPermission("reports.view", UsageScreen);
