import { groupBy, normalizeSearchText } from "../common/collections.js";
import { sumDecimals } from "../common/decimal.js";

export const getItemNameKey = (name) => normalizeSearchText(name.trim());

const sumField = (lines, field) =>
  lines.length === 1 ? lines[0][field] : sumDecimals(lines.map((line) => line[field])).toFixed();

/** Adds up the `items` whose names differ only in case or diacritics, under the first spelling. */
export const mergeItemsSold = (items) =>
  [...groupBy(items, (item) => getItemNameKey(item.name))].map(([nameKey, lines]) => ({
    name: lines[0].name,
    nameKey,
    qty: sumField(lines, "qty"),
    sales: sumField(lines, "sales"),
  }));
