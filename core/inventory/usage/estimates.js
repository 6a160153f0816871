// Estimates never post to the ledger. Rates are floating point; an estimate becomes a decimal before it meets stock.
import Big from "big.js";
import { roundQuantity } from "../../common/decimal.js";
import { calculateLineValue } from "../lines.js";

export const USAGE_HISTORY_DAY_COUNT = 56;

// Two counts taken minutes apart are a recount, not a rate of use.
const MIN_HISTORY_DAY_COUNT = 0.5;

const calculateRate = (intervals, key) => {
  const totals = { use: 0, dayCount: 0, sales: 0 };
  for (const { use, dayCount, sales } of intervals) {
    totals.use += use;
    totals.dayCount += dayCount;
    totals.sales += sales ?? 0;
  }
  if (totals.dayCount < MIN_HISTORY_DAY_COUNT || totals[key] === 0) return null;
  return Math.max(totals.use, 0) / totals[key];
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

/**
 * Compares the variance of each of an item's counts dated `from` or later with its expected use.
 * Counts whose use is unknown are left out. `unexplainedValue` is the value of `variance + expectedUse`.
 */
export const explainCounts = (intervals, { from, dailyUse }) =>
  intervals.flatMap((interval, countIndex) => {
    const { date, qty: variance, unitCost } = interval.level;
    if (date < from) return [];
    const { method, qty: expectedUse } = estimateUse(interval, intervals.slice(0, countIndex), dailyUse);
    if (method === "unknown") return [];
    const value = calculateLineValue(variance, unitCost);
    const unexplainedValue = calculateLineValue(new Big(variance).plus(expectedUse), unitCost);
    return { date, countIndex, method, sales: interval.sales, variance, value, expectedUse, unexplainedValue };
  });
