import Big from "big.js";
import { calculatePercent, roundAmount } from "../common/decimal.js";
import { METRICS } from "./metrics.js";

/** Missing sales are not zero, so sales are compared per recorded day. Nor is the time before stock was recorded. */
const getComparedValue = (metric, figure, key) => {
  if (figure[key] === null || figure.isPartial) return null;
  return metric === "sales" ? new Big(figure[key]).div(figure.dayCount) : figure[key];
};

/** Returns the change of money in percent, and of a percentage in points. Null when there is nothing to compare. */
export const calculateChange = (metric, [figure, previousFigure], key) => {
  const value = getComparedValue(metric, figure, key);
  const previousValue = getComparedValue(metric, previousFigure, key);
  if (value === null || previousValue === null) return null;
  const difference = new Big(value).minus(previousValue);
  return METRICS[metric].unit === "money" ? calculatePercent(difference, previousValue) : roundAmount(difference);
};

/** Sorts `{ rankValue }` rows best first and adds `rank`. Equal values share a rank; rows without one come last. */
export const rankRows = (metric, rows) => {
  const direction = METRICS[metric].isHigherBetter ? -1 : 1;
  const sortedRows = rows
    .filter((row) => row.rankValue !== null)
    .sort((left, right) => direction * new Big(left.rankValue).cmp(right.rankValue));
  const sortedValues = sortedRows.map((row) => row.rankValue);
  return [
    ...sortedRows.map((row) => ({ ...row, rank: sortedValues.indexOf(row.rankValue) + 1 })),
    ...rows.filter((row) => row.rankValue === null).map((row) => ({ ...row, rank: null })),
  ];
};

export const isOverTarget = ({ value, target }) => value !== null && target !== null && new Big(value).gt(target);

/** Whether a non-zero `change` is an improvement. */
export const isImprovement = (metric, change) => Number(change) > 0 === METRICS[metric].isHigherBetter;
