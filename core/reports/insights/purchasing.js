import Big from "big.js";
import { groupBy } from "../../common/collections.js";
import { calculatePercent, roundAmount, sumDecimals } from "../../common/decimal.js";
import { MIN_AMOUNT } from "./settings.js";

const MIN_PRICE_RISE_PCT = 3;
const MIN_WASTE_RATIO = 1.3;

/** Merges the price-rise report's `rows` (costliest first) by item. One that spans restaurants belongs to `nodeId`. */
export const findPriceRises = (rows, nodeId) =>
  [...groupBy(rows, (row) => row.catalogEntryId).values()]
    .map((group) => {
      const { catalogEntryId, itemId, name, unit, supplierName, previousCost, unitCost, risePct, date } = group[0];
      return {
        nodeId: group.length === 1 ? group[0].nodeId : nodeId,
        subjectId: catalogEntryId,
        amount: roundAmount(sumDecimals(group.map((row) => row.extraCost))),
        params: {
          itemId,
          name,
          unit,
          supplierName,
          previousCost,
          unitCost,
          risePct,
          date,
          restaurantCount: group.length,
        },
      };
    })
    .filter(({ amount, params }) => Number(amount) >= MIN_AMOUNT && Number(params.risePct) >= MIN_PRICE_RISE_PCT);

/** Earlier waste scaled by the growth of sales, so that a busier fortnight is not reported as a problem. */
const calculateExpectedWaste = (recent, earlier) => {
  const hasGrown = Number(earlier.sales) > 0 && Number(recent.sales) > Number(earlier.sales);
  return roundAmount(hasGrown ? new Big(earlier.value).times(recent.sales).div(earlier.sales) : earlier.value);
};

/** `restaurants` are `{ nodeId, recent, earlier }`, where each period has its waste as `value`, and its `sales`. */
export const findRisingWaste = (restaurants) => {
  // Without earlier waste, a rise may only mean that logging has begun.
  const comparableRestaurants = restaurants.filter(({ earlier }) => Number(earlier.value) > 0);
  const insights = comparableRestaurants.flatMap(({ nodeId, recent, earlier }) => {
    const expectedWaste = calculateExpectedWaste(recent, earlier);
    const waste = new Big(recent.value);
    const amount = waste.minus(expectedWaste);
    if (amount.lt(MIN_AMOUNT) || waste.lt(new Big(expectedWaste).times(MIN_WASTE_RATIO))) return [];
    const risePct = calculatePercent(waste.minus(earlier.value), earlier.value);
    return {
      nodeId,
      amount: roundAmount(amount),
      params: { waste: recent.value, earlierWaste: earlier.value, expectedWaste, risePct },
    };
  });
  return { hasData: comparableRestaurants.length > 0, insights };
};
