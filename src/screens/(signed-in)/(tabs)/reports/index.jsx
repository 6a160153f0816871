import { router, usePathname } from "expo-router";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Grid from "#atoms/Grid";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { getMonthStart } from "#core/common/months.js";
import { addDays, getRecentPeriod } from "#core/common/time.js";
import InlineMessage from "#molecules/InlineMessage";
import PeriodPicker from "#molecules/PeriodPicker";
import QueryState from "#molecules/QueryState";
import Screen from "#shell/Screen";
import InsightCard from "#src/components/molecules/reports/InsightCard/InsightCard.jsx";
import InsightDialog from "#src/components/molecules/reports/InsightDialog/InsightDialog.jsx";
import MetricTiles from "#src/components/molecules/reports/MetricTiles/MetricTiles.jsx";
import RankingCard from "#src/components/molecules/reports/RankingCard/RankingCard.jsx";
import TrendCard from "#src/components/molecules/reports/TrendCard/TrendCard.jsx";
import { useAction } from "#src/hooks/useAction.js";
import { useRestaurants, useSelectNode, useSession } from "#src/store/session.js";
import { useInsights, useShareReport, useTrend } from "./api.js";
import { ENTRY_LINKS, useLinkOpener } from "./links.js";
import { useInsightDialog } from "./useInsightDialog.js";
import { useReportParams } from "./useReportParams.js";

const TOP_INSIGHT_COUNT = 3;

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

const TopInsights = ({ query }) => {
  const { t } = useTranslation();
  const { openInsight, dialogProps } = useInsightDialog();
  const renderInsights = ({ data: insights, checks }) =>
    insights.length === 0 ? (
      <InlineMessage
        text={checks.some((check) => check.hasData) ? t("reports.noInsights") : t("reports.tooLittleData")}
      />
    ) : (
      <Grid columns={[1, 1, TOP_INSIGHT_COUNT]} gap={8}>
        {insights.slice(0, TOP_INSIGHT_COUNT).map((insight) => (
          <InsightCard key={insight.id} insight={insight} onPress={() => openInsight(insight)} />
        ))}
      </Grid>
    );
  return (
    <>
      <Row>
        <Text variant="heading" role="heading" aria-level={2} grow>
          {t("reports.fixFirst")}
        </Text>
        {query.data && (
          <Button
            variant="plain"
            label={t("reports.allInsights", { count: query.data.data.length })}
            onPress={() => router.push("/reports/insights")}
          />
        )}
      </Row>
      <QueryState query={query}>{renderInsights}</QueryState>
      {dialogProps && <InsightDialog {...dialogProps} />}
    </>
  );
};

const ReportsScreen = () => {
  const { t } = useTranslation();
  const { scope } = useSession();
  const hasSeveralRestaurants = useRestaurants().length > 1;
  const selectNode = useSelectNode();
  const createOpener = useLinkOpener();
  const { node, today, params } = useReportParams();
  const { metric } = params;
  // The screen stays mounted behind other modules, where it must not refetch on every change in the chain.
  const options = { skip: !usePathname().startsWith("/reports") };
  const insightsQuery = useInsights(node.id, options);
  const queries = {
    sales: useTrend({ ...params, metric: "sales" }, options),
    labor: useTrend({ ...params, metric: "labor" }, options),
    foodCost: useTrend({ ...params, metric: "foodCost" }, options),
    waste: useTrend({ ...params, metric: "waste" }, options),
    formScore: useTrend({ ...params, metric: "formScore" }, options),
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
      <TopInsights query={insightsQuery} />
      <Row>
        <Text variant="heading" role="heading" aria-level={2} grow>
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
