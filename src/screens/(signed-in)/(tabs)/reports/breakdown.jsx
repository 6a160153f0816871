import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { isOverTarget } from "#core/reports/comparison.js";
import { METRIC_NAMES } from "#core/reports/metrics.js";
import ChipBar from "#molecules/ChipBar";
import Dialog from "#molecules/Dialog";
import ListRow from "#molecules/ListRow";
import QueryState from "#molecules/QueryState";
import RecordCard from "#molecules/RecordCard";
import RecordList from "#molecules/RecordList";
import SectionCard from "#molecules/SectionCard";
import Screen from "#shell/Screen";
import { describeDates, describeDetails, formatMetric } from "#src/components/molecules/reports/describeMetric.js";
import TrendCard from "#src/components/molecules/reports/TrendCard/TrendCard.jsx";
import { useAction } from "#src/hooks/useAction.js";
import { useFormat } from "#src/hooks/useFormat.js";
import { useSession } from "#src/store/session.js";
import { useShareReport, useTrend } from "./api.js";
import { RECORD_LINKS, useLinkOpener } from "./links.js";
import { useReportParams } from "./useReportParams.js";

/** Returns `createRecordOpener(params)`. An archived restaurant cannot be selected, so its records do not open. */
const useRecordOpener = () => {
  const { nodeIds } = useSession().scope;
  const createOpener = useLinkOpener();
  return ({ metric, nodeId, ...period }) =>
    nodeIds.includes(nodeId) && createOpener(RECORD_LINKS[metric](period), nodeId);
};

/** Splits one day or week of an area by restaurant, as the step before its records. */
const RestaurantsDialog = ({ params, onClose }) => {
  const format = useFormat();
  const createRecordOpener = useRecordOpener();
  const query = useTrend(params);
  const renderRow = (row) => {
    const openRecords = createRecordOpener({ ...params, nodeId: row.nodeId });
    const handlePress = () => {
      onClose();
      openRecords();
    };
    return (
      <ListRow
        key={row.nodeId}
        title={row.nodeName}
        subtitle={describeDetails(params.metric, row, format)}
        value={formatMetric(params.metric, row.value, format)}
        onPress={openRecords && handlePress}
      />
    );
  };
  return (
    <Dialog title={describeDates(params, format)} onClose={onClose}>
      <QueryState query={query}>
        {({ restaurants }) => <SectionCard>{restaurants.map(renderRow)}</SectionCard>}
      </QueryState>
    </Dialog>
  );
};

const BreakdownScreen = () => {
  const { t } = useTranslation();
  const { node, params } = useReportParams();
  const { metric, nodeId } = params;
  const format = useFormat(node);
  const createRecordOpener = useRecordOpener();
  const query = useTrend(params);
  const trend = query.data;
  const [shareReport] = useAction(useShareReport());
  const [splitParams, setSplitParams] = useState(null);

  const openPoint = ({ from, to }) => {
    const openRecords = node.type === "restaurant" && createRecordOpener({ ...params, from, to });
    if (openRecords) openRecords();
    else setSplitParams({ ...params, from, to });
  };
  const formatValue = (value) => formatMetric(metric, value, format);
  const metricOptions = METRIC_NAMES.map((value) => ({ value, label: t(`reports.metrics.${value}.label`) }));
  const header = (
    <>
      <ChipBar
        label={t("reports.metric")}
        options={metricOptions}
        value={metric}
        onChange={(value) => router.setParams({ metric: value })}
      />
      {trend && <TrendCard trend={trend} />}
    </>
  );
  return (
    <Screen
      title={t(`reports.metrics.${metric}.label`)}
      subtitle={trend?.restaurants.find((row) => row.nodeId === nodeId)?.nodeName ?? node.name}
      scroll={false}
      actions={[{ icon: "download-outline", label: t("exportCsv"), onPress: () => shareReport("trend", params) }]}
    >
      <RecordList
        query={query}
        records={[...(trend?.series ?? [])].reverse()}
        getKey={(point) => point.from}
        header={header}
        columns={[
          { label: t("date"), flex: 3, render: (point) => describeDates(point, format) },
          { label: t("reports.basis"), flex: 5, render: (point) => describeDetails(metric, point, format) },
          {
            label: t("reports.previousPeriod"),
            flex: 2,
            align: "right",
            render: (point) => formatValue(point.previousValue),
          },
          { label: t("reports.currentPeriod"), flex: 2, align: "right", render: (point) => formatValue(point.value) },
        ]}
        onPressRecord={openPoint}
        renderCard={(point) => (
          <RecordCard
            title={describeDates(point, format)}
            subtitle={describeDetails(metric, point, format)}
            figure={formatValue(point.value)}
            figureCaption={point.previousValue && t("reports.was", { value: formatValue(point.previousValue) })}
            tone={isOverTarget({ ...point, target: trend.total.target }) ? "warning" : "action"}
            onPress={() => openPoint(point)}
          />
        )}
      />
      {splitParams && <RestaurantsDialog params={splitParams} onClose={() => setSplitParams(null)} />}
    </Screen>
  );
};

export default BreakdownScreen;
