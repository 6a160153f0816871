// The usage insights compare every item of every restaurant, so each restaurant's rows are reduced once and cached.
import { groupBy } from "#core/common/collections.js";
import { addDays, getBusinessDate, getRecentPeriod } from "#core/common/time.js";
import { INSIGHT_DAY_COUNT } from "#core/reports/insights/settings.js";
import { summarizeUsage } from "#core/reports/insights/usage.js";
import { listUsageMonths, readCachedUsage } from "#server/modules/inventory/usage-cache/service.js";
import { selectUsageSummaries, upsertUsageSummaries } from "./queries.js";

export const listOpenRestaurants = ({ scope }, nodeId) =>
  scope.listRestaurants(nodeId).filter((node) => !node.voidedAt);

/** Lists the usage months that hold the last `dayCount` business days of every open restaurant in scope. */
export const listRecentUsageMonths = (context, dayCount = INSIGHT_DAY_COUNT) => {
  const restaurants = listOpenRestaurants(context);
  const dates = [context.organization, ...restaurants].map((node) => getBusinessDate(context.now, node)).sort();
  return listUsageMonths(context, restaurants, { from: addDays(dates[0], 1 - dayCount), to: dates.at(-1) });
};

/** Returns `{ nodeId, ...summarizeUsage() }` per open restaurant in scope. Refresh listRecentUsageMonths first. */
export const loadUsageSummaries = async (context) => {
  const { db, now, tree } = context;
  const getToday = (nodeId) => getBusinessDate(now, tree.nodesById.get(nodeId));
  // Versions are read before usage, so a concurrent change can make an entry expire early but never stay stale.
  const monthsByNodeId = groupBy(await listRecentUsageMonths(context), (month) => month.nodeId);
  const inputs = [...monthsByNodeId].map(([nodeId, months]) => ({
    nodeId,
    version: [getToday(nodeId), ...months.map((month) => month.version)].join(),
  }));
  const entries = await selectUsageSummaries(db, inputs);

  const expiredEntries = entries.filter(({ summary }) => !summary);
  for (const entry of expiredEntries) {
    const period = getRecentPeriod(getToday(entry.nodeId), INSIGHT_DAY_COUNT);
    entry.summary = summarizeUsage((await readCachedUsage(context, { nodeIds: [entry.nodeId], ...period })).data);
  }
  // A month that was outdated after the refresh has no version that could identify its summary.
  const currentEntries = expiredEntries.filter(({ nodeId }) =>
    monthsByNodeId.get(nodeId).every((month) => month.version),
  );
  if (currentEntries.length > 0) await upsertUsageSummaries(db, currentEntries);
  return entries.map(({ nodeId, summary }) => ({ nodeId, ...summary }));
};
