import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { METRICS } from "#core/reports/metrics.js";
import Chart from "#molecules/Chart";
import EmptyState from "#molecules/EmptyState";
import InlineMessage from "#molecules/InlineMessage";
import SectionCard from "#molecules/SectionCard";
import WorkingDialog from "#molecules/WorkingDialog";
import { useFormat } from "#src/hooks/useFormat.js";
import { colors } from "#src/theme/palette.js";
import { convertToChartValue, describeDates, formatDetails, formatMetric } from "../describeMetric.js";

// The chart's axis has room for about seven characters.
const THOUSANDS_FROM = 100000;

const MAX_PAIRED_BAR_COUNT = 35;

const TrendChart = ({ trend: { metric, series, total }, label }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const listValues = (key) => series.map((point) => convertToChartValue(point[key]));
  const [values, previousValues] = [listValues("value"), listValues("previousValue")];
  const usesThousands = Math.max(...values, ...previousValues) >= THOUSANDS_FROM;
  const formatAxisValue = (value) => {
    if (METRICS[metric].unit === "percent") return `${format.formatQuantity(value)}%`;
    if (usesThousands) return `${format.formatQuantity(value / 1000)}k`;
    return Number.isInteger(value) ? format.formatWholeMoney(value) : format.formatMoney(value);
  };
  return (
    <Chart
      label={label}
      height={220}
      categories={series.map((point) => format.formatDate(point.from, "short"))}
      series={[
        { label: t("reports.currentPeriod"), values },
        previousValues.some(Number.isFinite) && {
          label: t("reports.previousPeriod"),
          values: previousValues,
          type: series.length > MAX_PAIRED_BAR_COUNT ? "line" : "bar",
          color: colors.pale,
        },
        total.target && {
          label: t("reports.target"),
          values: series.map(() => Number(total.target)),
          type: "line",
          dashed: true,
          color: colors.warning,
        },
      ]}
      formatValue={(value) => formatMetric(metric, value, format)}
      formatAxisValue={formatAxisValue}
    />
  );
};

const TrendWorking = ({ trend, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { metric, total, previousPeriod } = trend;
  const details = Object.entries(formatDetails(metric, total, format));
  return (
    <WorkingDialog
      title={t(`reports.metrics.${metric}.label`)}
      formula={t(`reports.metrics.${metric}.formula`)}
      rows={[
        ...details.map(([key, value]) => ({ label: t(`reports.details.${key}`), value })),
        total.target && { label: t("reports.target"), value: format.formatPercent(total.target) },
        { label: describeDates(previousPeriod, format), value: formatMetric(metric, total.previousValue, format) },
      ]}
      result={{ label: describeDates(trend, format), value: formatMetric(metric, total.value, format) }}
      onClose={onClose}
    />
  );
};

/** One metric over time, against the previous period and the target. `emptyAction` leads to entering its data. */
const TrendCard = ({ trend, emptyAction, onOpenBreakdown }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [showsWorking, setShowsWorking] = useState(false);
  const { metric, total, series, bucket, previousPeriod, changePeriod } = trend;
  const title = t(`reports.titleBy.${bucket}`, { metric: t(`reports.metrics.${metric}.label`) });
  if (total.value === null) {
    return (
      <SectionCard title={title} padded>
        <EmptyState icon="bar-chart-outline" text={t(`reports.metrics.${metric}.empty`)} action={emptyAction} />
      </SectionCard>
    );
  }

  const notes = [
    total.previousValue !== null && t("reports.comparedWith", { dates: describeDates(previousPeriod, format) }),
    metric === "sales" &&
      total.change !== null &&
      t("reports.salesChange", { dates: describeDates(changePeriod, format) }),
    metric === "foodCost" &&
      total.change !== null &&
      t("reports.foodCostChange", { dates: describeDates(changePeriod, format) }),
    total.isPartial && t("reports.partialStock"),
    metric === "foodCost" &&
      total.afterTransfersPct !== total.value &&
      t("reports.afterTransfers", { percent: format.formatPercent(total.afterTransfersPct) }),
    Number(total.excludedCost) > 0 && t("reports.excludedLabor", { cost: format.formatMoney(total.excludedCost) }),
  ].filter(Boolean);
  return (
    <SectionCard title={title} total={formatMetric(metric, total.value, format)} padded>
      {series.some((point) => point.value !== null) ? (
        <TrendChart trend={trend} label={title} />
      ) : (
        <InlineMessage text={t("reports.noWholeWeek")} />
      )}
      {notes.length > 0 && <Text variant="caption">{notes.join(" ")}</Text>}
      <Row wrap justify="flex-end">
        <Button
          variant="plain"
          icon="calculator-outline"
          label={t("reports.showWorking")}
          onPress={() => setShowsWorking(true)}
        />
        {onOpenBreakdown && (
          <Button variant="secondary" icon="list-outline" label={t("reports.breakdown")} onPress={onOpenBreakdown} />
        )}
      </Row>
      {showsWorking && <TrendWorking trend={trend} onClose={() => setShowsWorking(false)} />}
    </SectionCard>
  );
};

export default TrendCard;
