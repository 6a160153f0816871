// Estimates never post to the ledger. Rates are floating point; an estimate becomes a decimal before it meets stock.
import Big from "big.js";
import { roundAmount, roundQuantity, sumDecimals } from "../../common/decimal.js";
import { calculateValue } from "../ledger/state.js";

export const USAGE_HISTORY_DAY_COUNT = 56;

// Two counts taken minutes apart are a recount, not a rate of use.
const MIN_HISTORY_DAY_COUNT = 0.5;

const calculateRate = (intervals, key) => {
  const sumField = (field) => intervals.reduce((total, interval) => total + interval[field], 0);
  if (sumField("dayCount") < MIN_HISTORY_DAY_COUNT || sumField(key) === 0) return null;
  return Math.max(sumField("use"), 0) / sumField(key);
};

const selectEstimate = ({ recipeUse, sales, dayCount }, history, dailyUse) => {
  if (recipeUse !== null) return { method: "recipe", qty: recipeUse };
  const usePerSales = calculateRate(
    history.filter((interval) => interval.sales !== null),
    "sales",
  );
  if (usePerSales !== null && sales !== null) return { method: "sales", qty: usePerSales * sales };
  const usePerDay = calculateRate(history, "dayCount");
  if (usePerDay !== null) return { method: "days", qty: usePerDay * dayCount };
  if (dailyUse !== null) return { method: "typed", qty: Number(dailyUse) * dayCount };
  return { method: "unknown", qty: 0 };
};

/**
 * Returns `{ method, qty }`: the expected use over `span`, by the first method that has the data it needs.
 * @param {{ recipeUse, sales, dayCount, lastDay }} span `recipeUse` and `sales` are null when unknown.
 * @param {object[]} earlierIntervals From buildIntervals, each with its `sales`.
 * @param {string | null} dailyUse The item's typed daily use.
 */
export const estimateUse = (span, earlierIntervals, dailyUse) => {
  const history = earlierIntervals.filter((interval) => interval.lastDay >= span.lastDay - USAGE_HISTORY_DAY_COUNT);
  const { method, qty } = selectEstimate(span, history, dailyUse);
  return { method, qty: roundQuantity(qty) };
};

const explainCount = ({ level, sales }, { method, qty }) => {
  const [variance, expectedUse, unitCost] = [level.qty, qty, level.unitCost].map((decimal) => new Big(decimal));
  const unexplained = variance.plus(expectedUse);
  const [value, unexplainedValue] = [variance, unexplained].map((quantity) => calculateValue(quantity, unitCost));
  return { method, sales, variance, expectedUse, unexplained, value, unexplainedValue };
};

/**
 * Compares the variance of an item's counts dated `from` or later with their expected use.
 * Counts whose use is unknown are left out, so `unexplained = variance + expectedUse`.
 */
export const explainVariance = (intervals, { from, dailyUse }) => {
  const counts = [];
  for (const [index, interval] of intervals.entries()) {
    if (interval.level.date < from) continue;
    const estimate = estimateUse(interval, intervals.slice(0, index), dailyUse);
    if (estimate.method !== "unknown") counts.push(explainCount(interval, estimate));
  }
  if (counts.length === 0) return null;

  const sumField = (key) => sumDecimals(counts.map((count) => count[key]));
  const hasSales = counts.every((count) => count.sales !== null);
  return {
    methods: [...new Set(counts.map((count) => count.method))],
    variance: roundQuantity(sumField("variance")),
    value: roundAmount(sumField("value")),
    expectedUse: roundQuantity(sumField("expectedUse")),
    unexplained: roundQuantity(sumField("unexplained")),
    unexplainedValue: roundAmount(sumField("unexplainedValue")),
    sales: hasSales ? roundAmount(sumField("sales")) : null,
  };
};
