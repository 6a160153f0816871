import Big from "big.js";
import { groupBy } from "../common/collections.js";
import { calculatePercent, divideToRate, roundAmount, roundQuantity, sumDecimals, ZERO } from "../common/decimal.js";

export const calculateLineValue = (qty, unitCost) => roundAmount(new Big(qty).times(unitCost));

/** Sums the amount `key` of `rows`. A missing amount counts as zero. */
export const sumAmounts = (rows, key = "value") => roundAmount(sumDecimals(rows.map((row) => row[key] ?? ZERO)));

const groupByItem = (lines) => [...groupBy(lines, (line) => line.itemId).values()];

/** Returns one line per item, with the sum of its quantities under `key`. */
export const mergeQuantityLines = (lines, key) =>
  groupByItem(lines).map((group) => ({
    ...group[0],
    [key]: roundQuantity(sumDecimals(group.map((line) => line[key]))),
  }));

/** Returns one `{ itemId, qty, unitCost }` per item that has a positive quantity, at its weighted price. */
export const mergePricedLines = (lines) =>
  groupByItem(lines.filter((line) => Number(line.qty) > 0)).map((group) => {
    const qty = sumDecimals(group.map((line) => line.qty));
    const cost = sumDecimals(group.map((line) => new Big(line.qty).times(line.unitCost)));
    return { itemId: group[0].itemId, qty: roundQuantity(qty), unitCost: divideToRate(cost, qty) };
  });

/** Returns the rise from `previousCost` to `unitCost` in percent, or null when there is none. */
export const calculatePriceRise = (previousCost, unitCost) => {
  const risePct = calculatePercent(new Big(unitCost).minus(previousCost), previousCost);
  return Number(risePct) > 0 ? risePct : null;
};

/** Adds `value`, and once the line has a `receivedQty` also `lossQty` and `lossValue`. */
export const valueTransferLine = (line) => {
  const { sentQty, receivedQty, unitCost } = line;
  const value = calculateLineValue(sentQty, unitCost);
  // Node 20 is slow to add keys after a spread, and these must replace the line's earlier figures.
  if (receivedQty === null) return Object.assign({}, line, { value });
  // The loss is a difference of rounded values, so that sent value = received value + loss to the cent.
  const lossValue = roundAmount(new Big(value).minus(calculateLineValue(receivedQty, unitCost)));
  return Object.assign({}, line, { value, lossQty: roundQuantity(new Big(sentQty).minus(receivedQty)), lossValue });
};

/** Returns the valued `lines` of a transfer with their `total` and `lossValue`. */
export const valueTransfer = (lines) => {
  const valuedLines = lines.map(valueTransferLine);
  return { lines: valuedLines, total: sumAmounts(valuedLines), lossValue: sumAmounts(valuedLines, "lossValue") };
};

/** Merges count lines by item. The later `at` wins, and on equal times the one that comes later in the arguments. */
export const mergeCountLines = (...lineLists) => {
  const linesByItemId = new Map();
  for (const line of lineLists.flat()) {
    const existing = linesByItemId.get(line.itemId);
    if (!existing) linesByItemId.set(line.itemId, line);
    else if (line.at >= existing.at) linesByItemId.set(line.itemId, { ...existing, ...line });
  }
  return [...linesByItemId.values()];
};

/** A line whose `counted` is null was cleared: the item is uncounted, not zero. */
export const isCounted = (line) => line.counted !== null;
