import Big from "big.js";
import { calculatePercent, roundAmount } from "../common/decimal.js";
import { sumAmounts } from "./lines.js";

export const LIVE_DAY_COUNT = 28;

const FLOW_KEYS = [
  "adjustments",
  "received",
  "netChange",
  "transfersIn",
  "transfersOut",
  "transferLoss",
  "waste",
  "gainLoss",
  "sales",
];

/**
 * Sums the ledger flows of `rows` and derives food cost from the sums. Percentages are null without sales.
 * opening + received - closing equals adjustments + received - netChange, so no stock level is needed.
 */
export const calculateFoodCost = (rows) => {
  const { netChange, ...flows } = Object.fromEntries(FLOW_KEYS.map((key) => [key, sumAmounts(rows, key)]));
  const foodCost = new Big(flows.adjustments).plus(flows.received).minus(netChange);
  // What was sent but never arrived remains the sender's cost.
  const afterTransfers = foodCost.plus(flows.transfersIn).minus(flows.transfersOut).plus(flows.transferLoss);
  return {
    ...flows,
    hasSales: Number(flows.sales) > 0,
    foodCost: roundAmount(foodCost),
    foodCostPct: calculatePercent(foodCost, flows.sales),
    foodCostAfterTransfers: roundAmount(afterTransfers),
    afterTransfersPct: calculatePercent(afterTransfers, flows.sales),
  };
};

/** calculateFoodCost for rows that have a `closingValue`. `openingValue` includes the period's `adjustments`. */
export const calculateFoodCostWorking = (rows) => {
  const figures = calculateFoodCost(rows);
  const closingValue = sumAmounts(rows, "closingValue");
  const openingValue = roundAmount(new Big(figures.foodCost).minus(figures.received).plus(closingValue));
  return { openingValue, closingValue, ...figures };
};
