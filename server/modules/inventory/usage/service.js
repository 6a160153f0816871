import { groupBy, indexBy } from "#core/common/collections.js";
import { memoize } from "#core/common/memoize.js";
import { addDays, formatDayNumber, getBusinessDate, getRecentPeriod } from "#core/common/time.js";
import { createPositionResolver, getDayNumber } from "#core/inventory/usage/dayPosition.js";
import { estimateUse, explainCounts, USAGE_HISTORY_DAY_COUNT } from "#core/inventory/usage/estimates.js";
import { buildIntervals } from "#core/inventory/usage/intervals.js";
import { createSalesForecast, sumSales } from "#core/inventory/usage/salesSeries.js";
import { calculateRecipeUse } from "#server/modules/recipes/usage/service.js";
import { listDailySales, listStartingPoints, listUsageItems, loadLevels } from "./queries.js";

const RECIPE_RATE_DAY_COUNT = 14;
// Reading one more week finds the earlier count of every item that is counted weekly, without a look-up per item.
const EARLIER_COUNT_DAY_COUNT = 7;

// No count precedes opening stock, and no interval ends at it.
const lacksStartingPoint = ({ hasMoved, levels }, from) =>
  hasMoved && !levels[0]?.isOpeningStock && levels.every((level) => level.date >= from);

/** Returns the active items, each with `levels`: its counts in the period, after an earlier count or its first movement. */
const loadItemLevels = async (db, { nodeId, from, to, withCosts }) => {
  const firstDate = addDays(from, -EARLIER_COUNT_DAY_COUNT);
  const [items, levelsByItemId] = await Promise.all([
    listUsageItems(db, nodeId),
    loadLevels(db, { nodeId, from: firstDate, to, withCosts }),
  ]);
  for (const item of items) item.levels = levelsByItemId.get(item.id) ?? [];

  const incompleteItems = indexBy(items.filter((item) => lacksStartingPoint(item, from)));
  const starts = incompleteItems.size > 0 ? await listStartingPoints(db, [...incompleteItems.keys()], firstDate) : [];
  for (const start of starts) {
    const { levels } = incompleteItems.get(start.itemId);
    if (start.entrySequence !== levels[0]?.entrySequence) levels.unshift(start);
  }
  return items;
};

/** Groups `intervals` by their sales days. Items that were counted together share one window. */
const groupByWindow = (intervals) =>
  [...groupBy(intervals, ({ firstDay }) => firstDay).values()].flatMap((group) => [
    ...groupBy(group, ({ lastDay }) => lastDay).values(),
  ]);

/** Returns `{ getPosition, salesByDay, items }` for `restaurant`. Each item has its `intervals` with sales. */
const loadUsageHistory = async ({ db }, restaurant, { from, to, withCosts }) => {
  const nodeId = restaurant.id;
  const historyStart = addDays(from, -USAGE_HISTORY_DAY_COUNT - 1);
  const salesStart = addDays(historyStart, -EARLIER_COUNT_DAY_COUNT);
  const [salesDays, items] = await Promise.all([
    listDailySales(db, { nodeId, from: salesStart, to }),
    loadItemLevels(db, { nodeId, from: historyStart, to, withCosts }),
  ]);
  const [firstDate] = [...new Set(items.map((item) => item.levels[0]?.date))].sort();
  if (firstDate < salesStart) {
    salesDays.push(...(await listDailySales(db, { nodeId, from: firstDate, to: addDays(salesStart, -1) })));
  }
  const salesByDay = new Map(salesDays.map(({ date, sales }) => [getDayNumber(date), Number(sales)]));

  const getPosition = createPositionResolver(restaurant);
  const getSalesSummer = memoize((firstDay) => memoize((lastDay) => sumSales(salesByDay, firstDay, lastDay)));
  for (const item of items) {
    item.intervals = buildIntervals(item.levels, getPosition);
    for (const interval of item.intervals) interval.sales = getSalesSummer(interval.firstDay)(interval.lastDay);
  }
  return { getPosition, salesByDay, items };
};

/** Returns the item's use in a calculateRecipeUse result, or null unless every day with sales lists its items sold. */
const findRecipeUse = (result, { catalogEntryId }) => {
  const isItemized = result.itemizedDayCount > 0 && result.itemizedDayCount === result.dayCount;
  if (!isItemized || !result.menuEntryIds.has(catalogEntryId)) return null;
  return result.useByCatalogEntryId.get(catalogEntryId) ?? "0";
};

const addRecipeUse = async (context, items, { nodeId, from }) => {
  const listIntervals = (item) => item.intervals.filter((interval) => interval.level.date >= from);
  const windows = groupByWindow(items.flatMap(listIntervals)).map((intervals) => ({
    nodeId,
    from: formatDayNumber(intervals[0].firstDay),
    to: formatDayNumber(intervals[0].lastDay),
    intervals,
  }));
  const results = await calculateRecipeUse(context, windows);
  for (const [index, { intervals }] of windows.entries()) {
    for (const interval of intervals) interval.recipeResult = results[index];
  }
  for (const item of items) {
    for (const interval of listIntervals(item)) {
      const { recipeResult, firstDay, lastDay } = interval;
      // Nothing is sold between two counts that have no sales day between them.
      const isRecount = lastDay < firstDay && recipeResult.menuEntryIds.has(item.catalogEntryId);
      interval.recipeUse = isRecount ? "0" : findRecipeUse(recipeResult, item);
    }
  }
};

/** Returns the explainCounts lines of the active items of `restaurant` in the period, each with its `itemId`. */
export const calculateUsageLines = async (context, restaurant, { from, to }) => {
  const { items } = await loadUsageHistory(context, restaurant, { from, to, withCosts: true });
  await addRecipeUse(context, items, { nodeId: restaurant.id, from });
  return items.flatMap(({ id, intervals, dailyUse }) =>
    explainCounts(intervals, { from, dailyUse }).map((line) => ({ itemId: id, ...line })),
  );
};

/**
 * Returns the active `items` of `restaurant` and `forecastUse(item, endDate)`. That gives `{ method, qty, dayCount }`:
 * the use from the item's last count to the start of the business date `endDate`, or to now if that is later.
 */
export const loadUseForecast = async (context, restaurant) => {
  const today = getBusinessDate(context.now, restaurant);
  const lastDay = getDayNumber(today);
  const recipeWindow = { nodeId: restaurant.id, ...getRecentPeriod(today, RECIPE_RATE_DAY_COUNT) };
  const [[recipeResult], { getPosition, salesByDay, items }] = await Promise.all([
    calculateRecipeUse(context, [recipeWindow]),
    loadUsageHistory(context, restaurant, { from: today, to: today }),
  ]);
  const recipeSales = Number(recipeResult.totalSales);
  const forecastSales = createSalesForecast(salesByDay, lastDay);
  const currentPosition = getPosition(context.now.getTime(), today);

  const forecastUse = (item, endDate) => {
    const lastLevel = item.levels.at(-1);
    const start = lastLevel ? getPosition(lastLevel.timestamp, lastLevel.date) : currentPosition;
    const end = Math.max(getDayNumber(endDate), currentPosition, start);
    const sales = forecastSales?.(start, end) ?? null;
    const recentUse = sales !== null && recipeSales > 0 ? findRecipeUse(recipeResult, item) : null;
    const recipeUse = recentUse === null ? null : (Number(recentUse) * sales) / recipeSales;
    const span = { recipeUse, sales, dayCount: end - start, lastDay };
    const { method, qty } = estimateUse(span, item.intervals, item.dailyUse);
    return { method, qty, dayCount: span.dayCount };
  };
  return { items, forecastUse };
};
