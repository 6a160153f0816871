import { groupBy, normalizeSearchText } from "../common/collections.js";
import { roundAmount, roundQuantity, sumDecimals } from "../common/decimal.js";

export const getItemNameKey = (name) => normalizeSearchText(name.trim());

/** Adds up the `items` whose names differ only in case or diacritics, under the first spelling. */
export const mergeItemsSold = (items) =>
  [...groupBy(items, (item) => getItemNameKey(item.name))].map(([nameKey, lines]) => ({
    name: lines[0].name,
    nameKey,
    qty: roundQuantity(sumDecimals(lines.map((line) => line.qty))),
    sales: roundAmount(sumDecimals(lines.map((line) => line.sales))),
  }));
