import i18n from "#src/locales/i18n.js";

export const INSIGHT_ICONS = {
  unexplainedLoss: "help-buoy-outline",
  fasterUse: "git-compare-outline",
  overstaffing: "people-outline",
  overtime: "alarm-outline",
  priceRise: "pricetag-outline",
  risingWaste: "trash-outline",
  failedChecks: "thermometer-outline",
  repeatedRepairs: "construct-outline",
};

const buildRow = (key, value, params) => ({ label: i18n.t(`reports.working.${key}`, params), value });

const formatEstimate = (qty, unit, format) => `${format.formatQuantity(Number(qty).toFixed(2))} ${unit}`;

const formatWholePercent = (value, format) => `${format.formatQuantity(Number(value).toFixed(0))}%`;

const buildHourlyCostRow = (hourlyCost, format) => hourlyCost && buildRow("hourlyCost", format.formatMoney(hourlyCost));

// Each returns the `sentence` parameters that need formatting, and the `rows` of the working.
const DESCRIBERS = {
  unexplainedLoss: ({ unit, usedQty, expectedUse, missingQty, methods }, format) => ({
    sentence: { missing: formatEstimate(missingQty, unit, format) },
    rows: [
      buildRow("usedQty", `${format.formatQuantity(usedQty)} ${unit}`),
      buildRow("expectedUse", `${format.formatQuantity(expectedUse)} ${unit}`, {
        method: methods.map((method) => i18n.t(`reports.methods.${method}`)).join(", "),
      }),
      buildRow("missingQty", `${format.formatQuantity(missingQty)} ${unit}`),
    ],
  }),
  fasterUse: ({ unit, rate, sisterRate, sisterCount, salesBasis, excessPct, usedValue }, format) => ({
    sentence: { percent: formatWholePercent(excessPct, format), count: sisterCount },
    rows: [
      buildRow("rate", formatEstimate(rate, unit, format), { sales: format.formatWholeMoney(salesBasis) }),
      buildRow("sisterRate", formatEstimate(sisterRate, unit, format), { count: sisterCount }),
      buildRow("usedValue", format.formatMoney(usedValue)),
    ],
  }),
  overstaffing: ({ excessHours, weekdays, salesPerLaborHour, hourlyCost }, format) => ({
    sentence: { hours: format.formatQuantity(excessHours), weekday: format.formatWeekday(weekdays[0].weekday) },
    rows: [
      buildRow("salesPerLaborHour", format.formatMoney(salesPerLaborHour)),
      ...weekdays.map((day) =>
        buildRow("weekdayHours", `+${format.formatHours(day.excessHours)} h`, {
          weekday: format.formatWeekday(day.weekday),
          hours: format.formatHours(day.hours),
          needed: format.formatHours(day.neededHours),
        }),
      ),
      buildHourlyCostRow(hourlyCost, format),
    ],
  }),
  overtime: ({ overtimeHours, employees, hourlyCost }, format) => ({
    sentence: {
      hours: format.formatQuantity(overtimeHours),
      count: employees.length,
      name: employees[0].name ?? i18n.t("reports.unnamedEmployee"),
    },
    rows: [
      ...employees.map(({ name, hours }) => ({
        label: name ?? i18n.t("reports.unnamedEmployee"),
        value: `${format.formatHours(hours)} h`,
      })),
      buildHourlyCostRow(hourlyCost, format),
    ],
  }),
  priceRise: ({ unit, supplierName, previousCost, unitCost, risePct, date, restaurantCount }, format) => ({
    sentence: {
      percent: formatWholePercent(risePct, format),
      date: format.formatDate(date, "short"),
      count: restaurantCount,
    },
    rows: [
      supplierName && buildRow("supplier", supplierName),
      buildRow("previousCost", `${format.formatRate(previousCost)} / ${unit}`),
      buildRow("unitCost", `${format.formatRate(unitCost)} / ${unit}`),
    ],
  }),
  risingWaste: ({ waste, earlierWaste, expectedWaste, risePct }, format) => ({
    sentence: { percent: formatWholePercent(risePct, format), waste: format.formatMoney(waste) },
    rows: [
      buildRow("waste", format.formatMoney(waste)),
      buildRow("earlierWaste", format.formatMoney(earlierWaste)),
      expectedWaste !== earlierWaste && buildRow("expectedWaste", format.formatMoney(expectedWaste)),
    ],
  }),
  failedChecks: ({ title, failedCount, lastDate }, format) => ({
    rows: [
      buildRow("form", title),
      buildRow("failedCount", failedCount),
      buildRow("lastDate", format.formatDate(lastDate)),
    ],
  }),
  repeatedRepairs: ({ ticketCount, openCount, lastDate }, format) => ({
    rows: [
      buildRow("ticketCount", ticketCount),
      buildRow("openCount", openCount),
      buildRow("lastDate", format.formatDate(lastDate)),
    ],
  }),
};

/** Returns the insight's `sentence`, and the `rows` of a WorkingDialog. */
export const describeInsight = ({ kind, params }, format) => {
  const { sentence, rows } = DESCRIBERS[kind](params, format);
  return { sentence: i18n.t(`reports.insights.${kind}.sentence`, { ...params, ...sentence }), rows };
};
