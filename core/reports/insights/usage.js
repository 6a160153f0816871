// Rates of use are estimates in floating point. Amounts that the inventory reports also show stay decimal strings.
import Big from "big.js";
import { roundAmount, roundQuantity } from "../../common/decimal.js";
import { selectLargest } from "./ranking.js";
import { MIN_AMOUNT } from "./settings.js";

const MAX_LOSSES_PER_RESTAURANT = 3;
const MAX_COMPARED_ITEM_COUNT = 40;
// The share of expected use that a loss must reach. Recipes are far more exact than a rate taken from history.
const MIN_LOSS_SHARE = { recipe: 0.01, history: 0.1 };
const MIN_SISTER_RATIO = 1.25;
const RATE_SALES_BASIS = 1000;

const usesRecipesOnly = ({ methods }) => methods.every((method) => method === "recipe");

const isSignificantLoss = (row) =>
  -row.unexplainedValue >= MIN_AMOUNT &&
  -row.unexplained >= row.expectedUse * MIN_LOSS_SHARE[usesRecipesOnly(row) ? "recipe" : "history"];

/** The quantity used for each RATE_SALES_BASIS of sales. */
const calculateUseRate = ({ variance, sales }) => Number(((-variance / sales) * RATE_SALES_BASIS).toPrecision(8));

/** Reduces one restaurant's item usage rows, largest unexplained loss first, to what the two insights below read. */
export const summarizeUsage = (rows) => {
  const usedRows = rows.filter((row) => Number(row.sales) > 0 && Number(row.variance) < 0);
  // Where recipes apply, a higher rate is either a different menu mix or already reported as unexplained loss.
  const comparedItems = usedRows
    .filter((row) => !usesRecipesOnly(row) && !isSignificantLoss(row))
    .sort((left, right) => left.value - right.value)
    .slice(0, MAX_COMPARED_ITEM_COUNT)
    .map(({ itemId, catalogEntryId, name, unit, value, ...row }) => ({
      itemId,
      catalogEntryId,
      name,
      unit,
      value,
      rate: calculateUseRate(row),
    }));
  return {
    itemCount: rows.length,
    losses: rows.filter(isSignificantLoss).slice(0, MAX_LOSSES_PER_RESTAURANT),
    // Two parallel arrays, which parse faster than an object with hundreds of keys.
    entryIds: usedRows.map((row) => row.catalogEntryId),
    rates: usedRows.map(calculateUseRate),
    comparedItems,
  };
};

export const findUnexplainedLosses = (summaries) => ({
  hasData: summaries.some((summary) => summary.itemCount > 0),
  insights: summaries
    .flatMap((summary) => summary.losses)
    .map(({ nodeId, itemId, name, unit, methods, variance, expectedUse, unexplained, unexplainedValue }) => ({
      nodeId,
      subjectId: itemId,
      amount: roundAmount(new Big(unexplainedValue).neg()),
      params: {
        itemId,
        name,
        unit,
        methods,
        expectedUse,
        usedQty: roundQuantity(new Big(variance).neg()),
        missingQty: roundQuantity(new Big(unexplained).neg()),
      },
    })),
});

/** Returns the median of `sortedValues` without one occurrence of `ownValue`. */
const getMedianOfOthers = (sortedValues, ownValue) => {
  const ownIndex = sortedValues.indexOf(ownValue);
  const getOther = (index) => sortedValues[index < ownIndex ? index : index + 1];
  const middle = (sortedValues.length - 2) / 2;
  return (getOther(Math.floor(middle)) + getOther(Math.ceil(middle))) / 2;
};

/** Returns a Map from each of `entryIds` to its rates in `summaries`, in ascending order. */
const collectSortedRates = (summaries, entryIds) => {
  const ratesByEntryId = new Map(entryIds.map((id) => [id, []]));
  for (const summary of summaries) {
    summary.entryIds.forEach((id, index) => ratesByEntryId.get(id)?.push(summary.rates[index]));
  }
  for (const rates of ratesByEntryId.values()) rates.sort((left, right) => left - right);
  return ratesByEntryId;
};

const describeFasterUse = ({ nodeId, item: { itemId, name, unit, value, rate }, sisterRate, sisterCount, amount }) => ({
  nodeId,
  subjectId: itemId,
  amount,
  params: {
    itemId,
    name,
    unit,
    sisterCount,
    usedValue: roundAmount(new Big(value).neg()),
    rate: roundQuantity(rate),
    sisterRate: roundQuantity(sisterRate),
    salesBasis: roundAmount(RATE_SALES_BASIS),
    excessPct: roundAmount((rate / sisterRate - 1) * 100),
  },
});

const calculateExcessValue = ({ item, sisterRate }) => roundAmount(-item.value * (1 - sisterRate / item.rate));

/** Compares the items of `summaries` with the median of the other members of `allSummaries`, which includes them. */
export const findFasterUse = (summaries, allSummaries) => {
  const entryIds = summaries.flatMap((summary) => summary.comparedItems).map((item) => item.catalogEntryId);
  const ratesByEntryId = collectSortedRates(allSummaries, entryIds);
  const comparisons = summaries.flatMap(({ nodeId, comparedItems }) =>
    comparedItems.flatMap((item) => {
      const rates = ratesByEntryId.get(item.catalogEntryId);
      const sisterCount = rates.length - 1;
      return sisterCount > 0 ? { nodeId, item, sisterCount, sisterRate: getMedianOfOthers(rates, item.rate) } : [];
    }),
  );
  const findings = comparisons
    .filter(({ item, sisterRate }) => item.rate >= sisterRate * MIN_SISTER_RATIO)
    .map((comparison) => ({ amount: calculateExcessValue(comparison), ...comparison }))
    .filter(({ amount }) => Number(amount) >= MIN_AMOUNT);
  // A chain can have thousands, so only those that will be shown are described.
  const insights = selectLargest(findings).map(describeFasterUse);
  return { hasData: comparisons.length > 0, insights, count: findings.length };
};
