import { groupBy } from "../common/collections.js";
import { calculateLineValue, sumAmounts } from "./lines.js";
import { isQuantity, subtractQuantity } from "./quantities.js";

// Ordinary cooking shows as loss, so a loss must be most of the stock to look like a mistake.
const OUTLIER = { minValue: 10, gainShare: 0.25, lossShare: 0.8, firstCountParMultiple: 5 };

const isOutlier = (item, { counted, variance, isOpeningStock }) => {
  if (Math.abs(variance * item.unitCost) < OUTLIER.minValue) return false;
  if (isOpeningStock) return Number(item.parLevel) > 0 && counted > item.parLevel * OUTLIER.firstCountParMultiple;
  return Math.abs(variance) >= item.onHand * (Number(variance) > 0 ? OUTLIER.gainShare : OUTLIER.lossShare);
};

/** Predicts the submitted figures of a count line from the item as this device knows it. */
export const previewCountLine = (item, counted) => {
  const { id: itemId, name, unit, unitCost, onHand: expected } = item;
  const variance = subtractQuantity(counted, expected);
  const isOpeningStock = !item.lastCountAt && Number(variance) > 0;
  const value = calculateLineValue(isOpeningStock ? 0 : variance, unitCost);
  const line = { itemId, name, unit, unitCost, counted, expected, variance, value, isOpeningStock };
  return { ...line, isOutlier: isOutlier(item, line) };
};

/** Returns the predicted `lines` and `total` of a draft, and the `invalidItems` whose entry is not a quantity. */
export const reviewCount = (items, linesByItemId) => {
  const getCounted = (item) => linesByItemId.get(item.id)?.counted;
  const countedItems = groupBy(items.filter(getCounted), (item) => isQuantity(getCounted(item)));
  const lines = (countedItems.get(true) ?? []).map((item) => previewCountLine(item, getCounted(item)));
  return { lines, total: sumAmounts(lines), invalidItems: countedItems.get(false) ?? [] };
};

/** Orders `items` by storage area, then by shelf order. Items that have none come last, in their given order. */
export const sortByShelf = (items) => {
  const getRank = (item) => item.shelfOrder ?? Number.MAX_SAFE_INTEGER;
  return [...groupBy(items, (item) => item.storageArea)]
    .sort(([left], [right]) => Number(!left) - Number(!right) || left.localeCompare(right))
    .flatMap(([, areaItems]) => areaItems.sort((left, right) => getRank(left) - getRank(right)));
};
