// Expected use reads every item's count history, which is too slow to repeat for a whole chain on each request.
// A reader calls refreshUsageCache before its transaction, and readCachedUsage in it.
import { groupBy, indexBy } from "#core/common/collections.js";
import { getMonthEnd, getMonthStart } from "#core/common/months.js";
import { listDates } from "#core/common/time.js";
import { loadMenuVersions } from "#server/modules/recipes/usage/service.js";
import { hashText } from "#server/platform/credentials.js";
import { calculateUsageLines } from "../usage/service.js";
import * as queries from "./queries.js";

const getMonthKey = ({ nodeId, month }) => nodeId + month;

/**
 * Lists `{ nodeId, month, fingerprint, version }` for each of `restaurants` and each month that the period touches.
 * `version` identifies the cached figures, and is null when they are missing or outdated.
 */
export const listUsageMonths = async (context, restaurants, { from, to }) => {
  const nodeIds = restaurants.map((restaurant) => restaurant.id);
  const months = [...new Set(listDates(from, to).map(getMonthStart))];
  const menuVersions = await loadMenuVersions(context, nodeIds);
  const cachedRows = await queries.listCachedMonths(context.db, { nodeIds, from: months[0], to: months.at(-1) });
  const cachedMonths = indexBy(cachedRows, getMonthKey);
  return restaurants.flatMap(({ id: nodeId, timezone, dayStart, opensAt, closesAt }) => {
    const fingerprint = hashText([timezone, dayStart, opensAt, closesAt, menuVersions.get(nodeId)].join());
    return months.map((month) => {
      const cached = cachedMonths.get(getMonthKey({ nodeId, month }));
      return { nodeId, month, fingerprint, version: cached?.fingerprint === fingerprint ? cached.version : null };
    });
  });
};

/** The queue and the fingerprint are read before the figures, so a concurrent change expires the month again. */
const refreshMonth = async (context, { nodeId, month }) => {
  const { db, tree } = context;
  const restaurant = tree.nodesById.get(nodeId);
  const period = { from: month, to: getMonthEnd(month) };
  await queries.lockRestaurantUsage(db, nodeId);
  await queries.applyQueuedChanges(db, nodeId);
  const [current] = await listUsageMonths(context, [restaurant], period);
  if (current.version) return;
  const lines = await calculateUsageLines(context, restaurant, period);
  await queries.deleteMonthLines(db, current);
  await queries.insertMonth(db, current, lines);
};

/**
 * Recalculates the outdated ones of `listMonths(context)`, a listUsageMonths result. `runInTransaction(action)` runs
 * once per month, so no connection or lock is held for longer than one restaurant's month takes.
 */
export const refreshUsageCache = async (runInTransaction, listMonths) => {
  const months = await runInTransaction(listMonths);
  const queue = [
    ...groupBy(
      months.filter(({ version }) => !version),
      ({ nodeId }) => nodeId,
    ).values(),
  ];
  const drainQueue = async () => {
    while (queue.length > 0) {
      for (const month of queue.pop()) await runInTransaction((context) => refreshMonth(context, month));
    }
  };
  // With two restaurants in progress, the database works on one while this process works on the other.
  await Promise.all([drainQueue(), drainQueue()]);
};

/**
 * Returns `{ total, lossTotal, rowCount, data }` over the active items of `nodeIds` that were counted in the period and
 * whose use can be estimated. `data` has up to `limit` of them (default: all), largest unexplained loss first:
 * `{ itemId, nodeId, catalogEntryId, name, unit, methods, variance, value, expectedUse, unexplained, unexplainedValue,
 * sales }`. The caller checks scope.
 */
export const readCachedUsage = async ({ db }, query) => {
  const { data, ...totals } = await queries.sumCachedUsage(db, query);
  return { ...totals, data: data.map((row) => ({ ...row, methods: [...new Set(row.methods)] })) };
};
