import { indexBy } from "#core/common/collections.js";
import { calculatePercent, roundAmount, sumDecimals } from "#core/common/decimal.js";
import { addDays, getBusinessDate, listDates } from "#core/common/time.js";
import { findSalesCutoff } from "#core/payroll/salesCutoff.js";
import { listExpiredDays, loadLaborDays, RESTAURANTS_PER_READ } from "./cache.js";
import { buildLaborDaysSelect, selectSalesDays } from "./queries.js";

const listTodays = ({ now }, restaurants) =>
  restaurants.map((restaurant) => ({ nodeId: restaurant.id, date: getBusinessDate(now, restaurant) }));

const loadSalesByNodeId = async ({ db }, days) => indexBy(await selectSalesDays(db, days), (day) => day.nodeId);

/**
 * Builds a restaurant's days for loadLaborDays. Today counts up to its last hour with sales, or else up to now.
 * Yesterday can still have a running span. Earlier days hold closed spans only, exactly as the payroll does.
 */
const buildDays = (context, restaurant, dates, salesDay) => {
  const now = context.now.getTime();
  const today = getBusinessDate(now, restaurant);
  const salesCutoff = salesDay?.date === today ? findSalesCutoff(salesDay, restaurant) : null;
  const cutoffsByDate = { [today]: Math.min(now, salesCutoff ?? now), [addDays(today, -1)]: now };
  return dates
    .filter((date) => date <= today)
    .map((date) => ({ nodeId: restaurant.id, date, until: cutoffsByDate[date] }));
};

/**
 * Lists `{ nodeId, date, hours, overtimeHours, cost }` for the days with hours at a node's restaurants.
 * Hours without a pay rate add no cost. It checks scope, but no permission.
 */
export const listLaborDays = async (context, { nodeId, from, to }) => {
  const restaurants = context.scope.listRestaurants(nodeId);
  const salesByNodeId = await loadSalesByNodeId(context, listTodays(context, restaurants));
  const dates = listDates(from, to);
  const days = restaurants.flatMap((node) => buildDays(context, node, dates, salesByNodeId.get(node.id)));
  return (await loadLaborDays(context, days)).filter((day) => Number(day.hours) > 0).map(({ until, ...day }) => day);
};

/** Recalculates today and yesterday for an organization with more restaurants than one read recalculates. */
export const refreshLiveDays = async (context) => {
  const restaurants = context.scope.listRestaurants();
  if (restaurants.length <= RESTAURANTS_PER_READ) return;
  const todays = listTodays(context, restaurants);
  const salesByNodeId = await loadSalesByNodeId(context, todays);
  const days = todays.flatMap(({ nodeId, date }, index) =>
    buildDays(context, restaurants[index], [addDays(date, -1), date], salesByNodeId.get(nodeId)),
  );
  await loadLaborDays(context, days, { allowLag: false });
};

/** Recalculates the expired days of the range's settled part. Returns that `settledRange` and the `recalculatedDays`. */
export const refreshSettledDays = async (context, { nodeId, from, to }) => {
  const restaurants = context.scope.listRestaurants(nodeId);
  const [lastSettledDate] = [to, ...listTodays(context, restaurants).map(({ date }) => addDays(date, -2))].sort();
  const settledRange = { nodeIds: restaurants.map(({ id }) => id), from, to: lastSettledDate };
  return { settledRange, recalculatedDays: await loadLaborDays(context, await listExpiredDays(context, settledRange)) };
};

/**
 * Returns an `sql` SELECT of listLaborDays' rows, as node_id, date, hours and cost.
 * A report sums a chain's year with it inside the database, instead of transferring every day.
 */
export const prepareLaborDaysSelect = async (context, { nodeId, from, to }) => {
  const { settledRange, recalculatedDays } = await refreshSettledDays(context, { nodeId, from, to });
  const recentRange = { nodeId, from: [from, addDays(settledRange.to, 1)].sort().at(-1), to };
  const recentDays = settledRange.to < to ? await listLaborDays(context, recentRange) : [];
  return buildLaborDaysSelect(settledRange, [...recalculatedDays, ...recentDays]);
};

/**
 * Returns labor % with its working, for `date` or else for each restaurant's current business date.
 * The totals leave out restaurants with no sales that day: their labor has nothing to be compared with.
 */
export const readLabor = async (context, { nodeId, date }) => {
  const restaurants = context.scope.listRestaurants(nodeId);
  const requestedDays = listTodays(context, restaurants).map((day) => ({ ...day, date: date ?? day.date }));
  const salesByNodeId = await loadSalesByNodeId(context, requestedDays);
  const days = restaurants.flatMap((restaurant, index) =>
    buildDays(context, restaurant, [requestedDays[index].date], salesByNodeId.get(restaurant.id)),
  );

  const data = (await loadLaborDays(context, days)).flatMap((labor) => {
    const { name, timezone, laborTargetPct, voidedAt } = context.tree.nodesById.get(labor.nodeId);
    const sales = salesByNodeId.get(labor.nodeId)?.sales ?? null;
    if (voidedAt && sales === null) return [];
    const until = labor.until ? new Date(labor.until) : null;
    const laborPct = calculatePercent(labor.cost, sales ?? 0);
    return [{ ...labor, nodeName: name, timezone, sales, until, laborPct, targetPct: laborTargetPct }];
  });

  const comparedRows = data.filter((row) => row.sales !== null);
  const [cost, hours, sales] = ["cost", "hours", "sales"].map((key) =>
    roundAmount(sumDecimals(comparedRows.map((row) => row[key]))),
  );
  const targetPct = context.scope.requireNode(nodeId).laborTargetPct;
  return { laborPct: calculatePercent(cost, sales), targetPct, cost, hours, sales, data };
};
