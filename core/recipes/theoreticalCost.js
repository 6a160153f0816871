import Big from "big.js";
import { groupBy } from "../common/collections.js";
import { calculatePercent, roundAmount, roundQuantity, sumDecimals } from "../common/decimal.js";

const sumAmounts = (records, key) => roundAmount(sumDecimals(records.map((record) => record[key] ?? 0)));

/**
 * Prices the recipe use of `restaurants`: results of calculateRecipeUse that also have `unitCostsByEntryId`.
 * Each restaurant's ingredient is rounded on its own, so restaurants add up to their area.
 */
export const summarizeTheoreticalCost = (restaurants, entriesById) => {
  const lines = restaurants.flatMap(({ useByCatalogEntryId, unitCostsByEntryId }) =>
    [...useByCatalogEntryId].map(([catalogEntryId, qty]) => {
      const unitCost = unitCostsByEntryId.get(catalogEntryId);
      return { catalogEntryId, qty, cost: unitCost ? roundAmount(new Big(qty).times(unitCost)) : null };
    }),
  );
  const data = [...groupBy(lines, (line) => line.catalogEntryId)]
    .map(([catalogEntryId, group]) => ({
      catalogEntryId,
      name: entriesById.get(catalogEntryId).name,
      unit: entriesById.get(catalogEntryId).unit,
      qty: roundQuantity(sumDecimals(group.map((line) => line.qty))),
      cost: sumAmounts(group, "cost"),
      isIncomplete: group.some((line) => line.cost === null),
    }))
    .sort((left, right) => new Big(right.cost).cmp(left.cost) || left.name.localeCompare(right.name));

  const theoreticalCost = sumAmounts(data, "cost");
  const coveredSales = sumAmounts(restaurants, "coveredSales");
  const totalSales = sumAmounts(restaurants, "totalSales");
  return {
    theoreticalCost,
    theoreticalPct: calculatePercent(theoreticalCost, coveredSales),
    coveredSales,
    totalSales,
    coveragePct: calculatePercent(coveredSales, totalSales),
    unitemizedDayCount: restaurants.reduce(
      (total, { dayCount, itemizedDayCount }) => total + dayCount - itemizedDayCount,
      0,
    ),
    isIncomplete: data.some((row) => row.isIncomplete),
    data,
  };
};
