import { roundAmount } from "#core/common/decimal.js";
import { getGainLossColor, joinParts } from "#src/components/molecules/inventory/useStockFormat.js";

// Each builder maps a report to what ReportSummary and CardList show. `format` is the result of useStockFormat.

const describeVariance = (format, row) => ({
  figure: format.formatSignedMoney(row.value),
  figureCaption: format.formatSignedUnits(row.variance, row),
  figureColor: getGainLossColor(row.value),
});

const rankRows = (title, rows, { getLabel, valueKey, formatValue }) => ({
  title,
  rows: rows.map((row, index) => ({
    key: index,
    label: getLabel(row),
    value: Number(row[valueKey]),
    valueText: formatValue(row[valueKey]),
  })),
});

const rankLosses = ({ format, report, getItemLabel }, valueKey) =>
  rankRows(
    format.t("inventory.reports.largestLosses"),
    report.data.filter((row) => Number(row[valueKey]) < 0).slice(0, 5),
    {
      getLabel: getItemLabel,
      valueKey,
      formatValue: format.formatSignedMoney,
    },
  );

const buildMoneyTrend = (format, label, key) => ({
  label,
  getValue: (week) => Number(week[key]),
  formatValue: format.formatMoney,
  formatAxisValue: format.formatWholeMoney,
});

const describeMethods = ({ t }, usage) =>
  usage.methods.map((method) => ({ label: t(`inventory.usage.methods.${method}`) }));

const describeVarianceWithUsage =
  ({ format, usageByItemId }) =>
  (row) => {
    const usage = usageByItemId.get(row.itemId);
    if (!usage) return describeVariance(format, row);
    const figures = {
      use: format.formatUnits(roundAmount(usage.expectedUse), row),
      unexplained: format.formatSignedMoney(usage.unexplainedValue),
    };
    return {
      ...describeVariance(format, row),
      subtitle: format.t("inventory.usage.summary", figures),
      tags: describeMethods(format, usage),
    };
  };

const buildGainLossView = (input) => {
  const { format, report } = input;
  const label = format.t("inventory.gainLoss");
  return {
    icon: "git-compare-outline",
    figures: [{ label, value: format.formatSignedMoney(report.total) }],
    trend: buildMoneyTrend(format, label, "gainLoss"),
    describeRow: describeVarianceWithUsage(input),
  };
};

const buildOpportunitiesView = (input) => ({
  icon: "bulb-outline",
  figures: [
    {
      label: input.format.t("inventory.reports.largestLosses"),
      value: input.format.formatSignedMoney(input.report.total),
    },
  ],
  ranking: rankLosses(input, "value"),
  describeRow: describeVarianceWithUsage(input),
});

const buildUnexplainedView = (input) => {
  const { format, report } = input;
  const { t, formatSignedUnits } = format;
  return {
    icon: "help-circle-outline",
    figures: [
      {
        label: t("inventory.usage.unexplainedLoss"),
        value: format.formatSignedMoney(report.lossTotal),
        caption:
          report.total !== report.lossTotal &&
          t("inventory.usage.netOfGains", { amount: format.formatSignedMoney(report.total) }),
      },
    ],
    ranking: rankLosses(input, "unexplainedValue"),
    describeRow: (row) => ({
      ...describeVariance(format, { ...row, variance: roundAmount(row.unexplained), value: row.unexplainedValue }),
      subtitle: t("inventory.usage.comparison", {
        variance: formatSignedUnits(row.variance, row),
        use: format.formatUnits(roundAmount(row.expectedUse), row),
      }),
      tags: describeMethods(format, row),
    }),
  };
};

const buildWasteView = ({ format, report }) => {
  const { t, formatMoney } = format;
  const getReasonLabel = ({ reason }) => t(`inventory.waste.reasons.${reason}`);
  return {
    icon: "trash-outline",
    figures: [{ label: t("inventory.waste.action"), value: formatMoney(report.total) }],
    ranking:
      Number(report.total) > 0 &&
      rankRows(t("inventory.reports.byReason"), report.reasons, {
        getLabel: getReasonLabel,
        valueKey: "cost",
        formatValue: formatMoney,
      }),
    trend: buildMoneyTrend(format, t("inventory.waste.action"), "waste"),
    describeRow: (row) => ({
      subtitle: joinParts([getReasonLabel(row), t("inventory.waste.entryCount", { count: row.entryCount })]),
      figure: formatMoney(row.cost),
      figureCaption: format.formatUnits(row.qty, row),
    }),
  };
};

const buildFoodCostView = ({ format, report, showFoodCostWorking }) => {
  const { t, formatPercent, formatMoney } = format;
  const differsAfterTransfers = (row) => row.afterTransfersPct !== row.foodCostPct;
  const describeRatio = (row) =>
    row.hasSales ? `${formatMoney(row.foodCost)} ÷ ${formatMoney(row.sales)}` : t("inventory.foodCost.noSales");
  const onPress = () => showFoodCostWorking(report);
  return {
    icon: "pie-chart-outline",
    figures: [
      {
        label: t("inventory.foodCost.label"),
        value: formatPercent(report.foodCostPct ?? 0),
        caption: describeRatio(report),
        onPress,
      },
      differsAfterTransfers(report) && {
        label: t("inventory.foodCost.afterTransfers"),
        value: formatPercent(report.afterTransfersPct),
        onPress,
      },
    ],
    warning:
      report.hasSales &&
      report.firstStockDate > report.from &&
      t("inventory.foodCost.startsLate", { date: format.formatDate(report.firstStockDate) }),
    trend: {
      label: t("inventory.foodCost.countedWeeks"),
      getValue: (week) => (week.isWhole && week.hasCount && week.hasSales ? Number(week.foodCostPct) : null),
      formatValue: formatPercent,
      formatAxisValue: (value) => `${value}%`,
    },
    describeRow: (row) => ({
      subtitle: describeRatio(row),
      figure: row.hasSales ? formatPercent(row.foodCostPct) : "–",
      figureCaption:
        differsAfterTransfers(row) &&
        t("inventory.foodCost.afterTransfersValue", { percent: formatPercent(row.afterTransfersPct) }),
    }),
  };
};

const buildTransferLossView = ({ format, report }) => ({
  icon: "swap-horizontal-outline",
  figures: [
    { label: format.t("inventory.reports.views.transferLoss.tab"), value: format.formatMoney(report.total) },
    report.sentTotal !== report.total && {
      label: format.t("inventory.transfer.ownLoss"),
      value: format.formatMoney(report.sentTotal),
    },
  ],
  trend: buildMoneyTrend(format, format.t("inventory.transfer.ownLoss"), "transferLoss"),
  describeRow: (row) => ({
    subtitle: joinParts([`${row.fromNodeName} → ${row.toNodeName}`, format.formatDate(row.date, "short")]),
    figure: format.formatMoney(row.lossValue),
    figureCaption: format.formatUnits(row.lossQty, row),
    figureColor: "danger",
  }),
});

const buildPriceRisesView = ({ format, report }) => ({
  icon: "trending-up",
  figures: [{ label: format.t("inventory.reports.extraCost"), value: format.formatMoney(report.total) }],
  describeRow: (row) => ({
    subtitle: joinParts([
      `${format.formatRate(row.previousCost)} → ${format.formatUnitPrice(row.unitCost, row)}`,
      row.supplierName,
      format.formatDate(row.date, "short"),
    ]),
    figure: format.formatMoney(row.extraCost),
    figureCaption: `+${format.formatPercent(row.risePct)}`,
    figureColor: "warning",
  }),
});

/** `name` is the report's route, and `task` the stock task that an empty report offers. */
export const REPORT_VIEWS = {
  gainLoss: { name: "gain-loss", buildView: buildGainLossView, showsUsage: true, task: "count" },
  opportunities: { name: "opportunities", buildView: buildOpportunitiesView, showsUsage: true, task: "count" },
  unexplained: { name: "unexplained-loss", buildView: buildUnexplainedView, showsUsage: true, task: "count" },
  waste: { name: "waste", buildView: buildWasteView, task: "waste" },
  foodCost: { name: "food-cost", buildView: buildFoodCostView, task: "count" },
  transferLoss: { name: "transfer-loss", buildView: buildTransferLossView, task: "transfer" },
  priceRises: { name: "price-rises", buildView: buildPriceRisesView, task: "order" },
};
