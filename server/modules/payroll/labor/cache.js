// Labor per restaurant and day. It is calculated by the payroll rules, and cached under a fingerprint of its inputs.
import { groupBy, indexBy } from "#core/common/collections.js";
import { getWeekStart, MINUTE_MS } from "#core/common/time.js";
import { reconcilePayPieces } from "#core/payroll/closedPay.js";
import { sumGross, sumHours } from "#core/payroll/pay.js";
import { hashText } from "#server/platform/credentials.js";
import { forEachWorker } from "../hours/service.js";
import { selectCachedDays, selectExpiredDays, upsertCachedDays } from "./queries.js";

const getDayKey = ({ nodeId, date }) => nodeId + date;

const getDayRange = (days) => {
  const dates = [...new Set(days.map((day) => day.date))].sort();
  return { nodeIds: [...new Set(days.map((day) => day.nodeId))], from: dates[0], to: dates.at(-1) };
};

/** Nodes with default settings are left out, so that adding a restaurant does not invalidate the others. */
const hashPaySettings = ({ organization, tree }) => {
  const { timezone, workweekStartDay, workweekStartTime, paidBreakMinutes } = organization;
  const nodeSettings = tree.nodes
    .filter((node) => node.dailyOvertime || node.timezone !== timezone)
    .map((node) => [node.id, node.timezone, node.dailyOvertime].join())
    .sort();
  return hashText([timezone, workweekStartDay, workweekStartTime, paidBreakMinutes, nodeSettings].join()).slice(0, 12);
};

/** A live day changes with the clock, so its entry lasts until the end of the minute. */
const buildFingerprint = ({ settingsHash, revision, until, now }) => {
  const minutes = until === undefined ? [] : [until, now].map((time) => Math.floor(time / MINUTE_MS));
  return [settingsHash, revision ?? 0, ...minutes].join();
};

/** Lists the `{ nodeId, date }` of a settled `range` (`{ nodeIds, from, to }`) that have no current cache entry. */
export const listExpiredDays = (context, range) => selectExpiredDays(context.db, range, hashPaySettings(context));

const calculateDays = async (context, days) => {
  const now = context.now.getTime();
  const totals = days.map((day) => ({ ...day, centihours: 0, overtimeCentihours: 0, grossCents: 0 }));
  const totalsByKey = indexBy(totals, getDayKey);
  const cutoffsByNodeId = new Map();
  for (const [nodeId, nodeDays] of groupBy(days, (day) => day.nodeId)) {
    cutoffsByNodeId.set(nodeId, [...new Set(nodeDays.map((day) => day.until))]);
  }

  await forEachWorker(context, getDayRange(days), (employee, rules) => {
    const nodeIds = [...new Set(employee.spans.map((span) => span.nodeId))];
    for (const until of new Set(nodeIds.flatMap((nodeId) => cutoffsByNodeId.get(nodeId) ?? []))) {
      for (const piece of reconcilePayPieces(employee, rules, until && { now, until })) {
        const total = totalsByKey.get(getDayKey(piece));
        if (!total || total.until !== until) continue;
        total.centihours += piece.centihours;
        total.overtimeCentihours += piece.overtimeCentihours;
        total.grossCents += piece.grossCents;
      }
    }
  });
  return totals.map((total) => ({ ...total, ...sumHours([total]), cost: sumGross([total]) }));
};

/**
 * Returns `{ nodeId, date, hours, overtimeHours, cost }` for each of `days` (`{ nodeId, date, until? }`), in order.
 * A day with `until` (epoch ms) is live: it includes running spans, and nothing after that time.
 */
export const loadLaborDays = async (context, days) => {
  if (days.length === 0) return [];
  // Revisions are read before punches, so a concurrent punch can make an entry expire early but never stay stale.
  const figuresByKey = indexBy(await selectCachedDays(context.db, getDayRange(days)), getDayKey);
  const settingsHash = hashPaySettings(context);
  const staleDays = days.flatMap((day) => {
    const cached = figuresByKey.get(getDayKey(day));
    const inputs = { settingsHash, revision: cached?.revision, until: day.until, now: context.now };
    const fingerprint = buildFingerprint(inputs);
    return cached?.fingerprint === fingerprint ? [] : [{ ...day, fingerprint }];
  });

  // One restaurant's old correction must not make the others recalculate back to that date.
  const staleDaysByNode = [...groupBy(staleDays, (day) => day.nodeId).values()];
  for (const group of groupBy(staleDaysByNode, (nodeDays) => getWeekStart(getDayRange(nodeDays).from)).values()) {
    const calculatedDays = await calculateDays(context, group.flat());
    await upsertCachedDays(context.db, calculatedDays);
    for (const day of calculatedDays) figuresByKey.set(getDayKey(day), day);
  }

  return days.map((day) => {
    const { nodeId, date, hours, overtimeHours, cost } = figuresByKey.get(getDayKey(day));
    return { nodeId, date, hours, overtimeHours, cost };
  });
};
