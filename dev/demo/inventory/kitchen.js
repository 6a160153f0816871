// What really happens to the stock, including three problems for the reports to find.
import { addDays } from "../../../core/common/time.js";
import { listItemsSold } from "../menu.js";

const BACON_LOSS = { restaurantIndex: 0, name: "Bacon", dayCount: 35, factor: 1.45 };
const PRICE_RISE = { name: "Chicken breast", dayCount: 20, factor: 1.18 };
const RISING_WASTE = { restaurantIndex: 1, dayCount: 28, finalFactor: 6 };

/** Returns what the menu items sold on `date` should have used of the catalog entry. */
export const calculatePlannedUse = (restaurantIndex, date, { name, usePerSale }) =>
  listItemsSold(restaurantIndex, date).reduce(
    (total, sold) => total + sold.qty * (usePerSale ?? sold.ingredients[name] ?? 0),
    0,
  );

/** Adds imprecise portions, and at one restaurant the bacon that disappears. */
export const calculateActualUse = ({ today, random }, restaurantIndex, date, entry) => {
  const isLost =
    restaurantIndex === BACON_LOSS.restaurantIndex &&
    entry.name === BACON_LOSS.name &&
    date > addDays(today, -BACON_LOSS.dayCount);
  return calculatePlannedUse(restaurantIndex, date, entry) * (isLost ? BACON_LOSS.factor : 0.98 + random() * 0.05);
};

export const getSupplierPrice = ({ today }, date, { name, unitCost }) => {
  const hasRisen = name === PRICE_RISE.name && date > addDays(today, -PRICE_RISE.dayCount);
  return hasRisen ? (unitCost * PRICE_RISE.factor).toFixed(2) : String(unitCost);
};

/** Returns the multiple of the usual waste on the day that is `daysAgo` days before today. */
export const getWasteFactor = (restaurantIndex, daysAgo) => {
  const { dayCount, finalFactor } = RISING_WASTE;
  if (restaurantIndex !== RISING_WASTE.restaurantIndex || daysAgo >= dayCount) return 1;
  return 1 + (finalFactor - 1) * (1 - daysAgo / dayCount);
};
