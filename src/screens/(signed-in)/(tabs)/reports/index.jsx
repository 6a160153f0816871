import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { getMonthStart } from "#core/common/months.js";
import { addDays, getRecentPeriod } from "#core/common/time.js";
import PeriodPicker from "#molecules/PeriodPicker";
import QueryState from "#molecules/QueryState";
import Screen from "#shell/Screen";
import MetricTiles from "#src/components/molecules/reports/MetricTiles/MetricTiles.jsx";
import RankingCard from "#src/components/molecules/reports/RankingCard/RankingCard.jsx";
import TopInsights from "#src/components/molecules/reports/TopInsights/TopInsights.jsx";
import TrendCard from "#src/components/molecules/reports/TrendCard/TrendCard.jsx";
import { useAction } from "#src/hooks/useAction.js";
import { useRestaurants, useSelectNode, useSession } from "#src/store/session.js";
import { useInsights, useShareReport, useTrend } from "./api.js";
import { ENTRY_LINKS, useLinkOpener } from "./links.js";
import { useInsightDialog } from "./useInsightDialog.js";
import { useReportParams } from "./useReportParams.js";

const buildPresets = (today, t) => {
  const lastMonthEnd = addDays(getMonthStart(today), -1);
  return [
    { label: t("today"), from: today, to: today },
    ...[7, 28].map((count) => ({ label: t("period.days", { count }), ...getRecentPeriod(today, count) })),
    { label: t("reports.lastMonth"), from: getMonthStart(lastMonthEnd), to: lastMonthEnd },
    ...[13, 52].map((weekCount) => ({
      label: t("reports.weeks", { weekCount }),
      ...getRecentPeriod(today, weekCount * 7),
    })),
  ];
};

const ReportsScreen = () => {
  const { t } = useTranslation();
  const { scope } = useSession();
  const hasSeveralRestaurants = useRestaurants().length > 1;
  const selectNode = useSelectNode();
  const createOpener = useLinkOpener();
  const { node, today, params } = useReportParams();
  const { metric } = params;
  const insightsQuery = useInsights(node.id);
  const insightDialog = useInsightDialog();
  const queries = {
    sales: useTrend({ ...params, metric: "sales" }),
    labor: useTrend({ ...params, metric: "labor" }),
    foodCost: useTrend({ ...params, metric: "foodCost" }),
    waste: useTrend({ ...params, metric: "waste" }),
    formScore: useTrend({ ...params, metric: "formScore" }),
  };
  const trends = Object.fromEntries(Object.entries(queries).map(([name, query]) => [name, query.data]));
  const [shareReport] = useAction(useShareReport());

  const selectMetric = (name) => router.setParams({ metric: name });
  const openBreakdown = (nodeId) => router.push({ pathname: "/reports/breakdown", params: { ...params, nodeId } });
  const openEntry = createOpener(ENTRY_LINKS[metric], node.id);
  const exportAction = {
    icon: "download-outline",
    label: t("exportCsv"),
    onPress: () => shareReport("ranking", params),
  };

  return (
    <Screen title={t("navigation.reports")} nodePicker="any" width="full" actions={[exportAction]}>
      <TopInsights query={insightsQuery} {...insightDialog} onOpenAll={() => router.push("/reports/insights")} />
      <Row wrap gap={0} justify="space-between">
        <Text variant="heading" role="heading" aria-level={2}>
          {t("reports.performance")}
        </Text>
        {hasSeveralRestaurants && node.id !== scope.nodeId && (
          <Button
            variant="plain"
            icon="podium-outline"
            label={t("reports.compareAll")}
            onPress={() => selectNode(scope.nodeId)}
          />
        )}
      </Row>
      <PeriodPicker value={params} today={today} presets={buildPresets(today, t)} onChange={router.setParams} />
      <MetricTiles trends={trends} value={metric} onChange={selectMetric} />
      <QueryState query={queries[metric]}>
        {(trend) => (
          <>
            <TrendCard
              trend={trend}
              emptyAction={openEntry && { label: t(`reports.metrics.${metric}.enter`), onPress: openEntry }}
              onOpenBreakdown={() => openBreakdown(node.id)}
            />
            {trend.restaurants.length > 1 && (
              <RankingCard
                trends={trends}
                metric={metric}
                onSelectMetric={selectMetric}
                onOpenRestaurant={openBreakdown}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default ReportsScreen;
