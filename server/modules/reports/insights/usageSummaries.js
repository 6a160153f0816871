// Item usage reads every item's count history, which is too slow to repeat for a whole chain on each request.
import { groupBy } from "#core/common/collections.js";
import { addDays, getBusinessDate, getRecentPeriod } from "#core/common/time.js";
import { INSIGHT_DAY_COUNT } from "#core/reports/insights/settings.js";
import { summarizeUsage } from "#core/reports/insights/usage.js";
import { listItemUsage } from "#server/modules/inventory/usage/service.js";
import { selectUsageSummaries, upsertUsageSummaries } from "./queries.js";

// The insight's period, the 8 weeks of history that its estimates use, and a month back to the count before those.
const FINGERPRINT_DAY_COUNT = 120;
// Bounds the memory of a recalculation, and the time for which it holds the event loop.
const RESTAURANTS_PER_BATCH = 5;

export const listOpenRestaurants = ({ scope }, nodeId) =>
  scope.listRestaurants(nodeId).filter((node) => !node.voidedAt);

/** Calculates, sets and stores the `summary` of each of `entries`. */
const fillSummaries = async (context, entries, today) => {
  const restaurants = entries.map(({ nodeId }) => context.scope.requireNode(nodeId));
  const rows = await listItemUsage(context, { restaurants, ...getRecentPeriod(today, INSIGHT_DAY_COUNT) });
  const rowsByNodeId = groupBy(rows, (row) => row.nodeId);
  for (const entry of entries) entry.summary = summarizeUsage(rowsByNodeId.get(entry.nodeId) ?? []);
  await upsertUsageSummaries(context.db, entries);
};

/** Returns `{ nodeId, ...summarizeUsage() }` per restaurant, recalculating those whose inputs have changed. */
export const loadUsageSummaries = async (context, restaurants) => {
  const { db, now, tree } = context;
  const getToday = (nodeId) => getBusinessDate(now, tree.nodesById.get(nodeId));
  // Only recent edits are counted. The fingerprint includes this date, so every entry expires when it advances.
  const auditStartDate = addDays(getBusinessDate(now, context.organization), -1);
  const periods = restaurants.map(({ id, path, timezone, dayStart }) => ({
    nodeId: id,
    ...getRecentPeriod(getToday(id), FINGERPRINT_DAY_COUNT),
    settings: [...path, timezone, dayStart, auditStartDate].join(),
  }));
  // Fingerprints are read before usage, so a concurrent change can make an entry expire early but never stay stale.
  const entries = await selectUsageSummaries(db, periods, new Date(auditStartDate));

  const expiredEntries = entries.filter(({ summary }) => !summary);
  for (const [today, group] of groupBy(expiredEntries, (entry) => getToday(entry.nodeId))) {
    for (let offset = 0; offset < group.length; offset += RESTAURANTS_PER_BATCH) {
      await fillSummaries(context, group.slice(offset, offset + RESTAURANTS_PER_BATCH), today);
    }
  }
  return entries.map(({ nodeId, summary }) => ({ nodeId, ...summary }));
};
