import { isImprovement } from "#core/reports/comparison.js";
import { METRICS } from "#core/reports/metrics.js";
import i18n from "#src/locales/i18n.js";

export const NO_VALUE = "–";

export const formatMetric = (metric, value, format) => {
  if (value === null || value === undefined) return NO_VALUE;
  return METRICS[metric].unit === "money" ? format.formatMoney(value) : format.formatPercent(value);
};

/** Returns Tag props for a change against the previous period, or null without one. */
export const describeChange = (metric, change, format) => {
  if (change === null || change === undefined) return null;
  if (Number(change) === 0) return { label: i18n.t("reports.unchanged"), tone: "neutral" };
  const signedText = `${Number(change) > 0 ? "+" : ""}${format.formatHours(change)}`;
  return {
    label: METRICS[metric].unit === "money" ? `${signedText}%` : i18n.t("reports.points", { change: signedText }),
    tone: isImprovement(metric, change) ? "good" : "warning",
  };
};

const DETAIL_FORMATTERS = {
  cost: "formatMoney",
  sales: "formatMoney",
  excludedCost: "formatMoney",
  hours: "formatHours",
  afterTransfersPct: "formatPercent",
  pctOfSales: "formatPercent",
};

/** Returns the figures that `figure.value` is made from as text, by key. */
export const formatDetails = (metric, figure, format) =>
  Object.fromEntries(
    METRICS[metric].detailKeys.map((key) => [
      key,
      figure[key] === null ? NO_VALUE : format[DETAIL_FORMATTERS[key] ?? "formatQuantity"](figure[key]),
    ]),
  );

/** One line under a figure, such as "$300.00 on sales of $1,000.00". */
export const describeDetails = (metric, figure, format) => {
  if (figure.value === null) return i18n.t("reports.noData");
  if (figure.sales === null) return i18n.t("reports.noSales");
  return i18n.t(`reports.metrics.${metric}.caption`, {
    ...formatDetails(metric, figure, format),
    count: figure.dayCount ?? figure.formCount,
  });
};

export const describeDates = ({ from, to }, { formatDate }) => {
  if (from === to) return formatDate(from, "weekday");
  return `${formatDate(from, from.slice(0, 4) === to.slice(0, 4) ? "short" : "medium")} – ${formatDate(to)}`;
};

export const convertToChartValue = (value) => (value === null ? null : Number(value));
