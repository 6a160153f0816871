// Labor per restaurant and day. It is calculated by the payroll rules, and cached under a fingerprint of its inputs.
import { groupBy, indexBy } from "#core/common/collections.js";
import { getWeekStart } from "#core/common/time.js";
import { reconcilePayPieces } from "#core/payroll/closedPay.js";
import { sumGross, sumHours } from "#core/payroll/pay.js";
import { forEachWorker } from "../hours/service.js";
import { buildFingerprint, hashPaySettings, isWithinMaxLag, parseFingerprint } from "./fingerprints.js";
import { selectCachedDays, selectExpiredDays, upsertCachedDays } from "./queries.js";

/** A live day needs its workers' whole workweek, so one read recalculates recent entries for this many restaurants. */
export const RESTAURANTS_PER_READ = 10;

const getDayKey = ({ nodeId, date }) => nodeId + date;

const getDayRange = (days) => {
  const dates = [...new Set(days.map((day) => day.date))].sort();
  return { nodeIds: [...new Set(days.map((day) => day.nodeId))], from: dates[0], to: dates.at(-1) };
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
    const closedDays = employee.closedWeeks.flatMap(({ pieces, openDay }) => (openDay ? [...pieces, openDay] : pieces));
    const nodeIds = [...new Set([...employee.spans, ...closedDays].map(({ nodeId }) => nodeId))];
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

/** Returns those `staleDays` that keep their recent entry: all but the first restaurants', revised and then oldest first. */
const findDeferredDays = (staleDays, figuresByKey) => {
  const candidates = staleDays.flatMap((day) => {
    const cached = parseFingerprint(figuresByKey.get(getDayKey(day))?.fingerprint ?? "");
    const current = parseFingerprint(day.fingerprint);
    if (!isWithinMaxLag(cached, current)) return [];
    return [{ day, isRevised: cached.revision !== current.revision, calculatedAt: cached.now }];
  });
  candidates.sort((left, right) => right.isRevised - left.isRevised || left.calculatedAt - right.calculatedAt);
  const candidatesByNode = [...groupBy(candidates, ({ day }) => day.nodeId).values()];
  return new Set(candidatesByNode.slice(RESTAURANTS_PER_READ).flatMap((group) => group.map(({ day }) => day)));
};

/**
 * Returns `{ nodeId, date, hours, overtimeHours, cost, until }` for each of `days` (`{ nodeId, date, until? }`), in order.
 * A day with `until` (epoch ms) is live: it includes running spans, and nothing after that time. Unless
 * `allowLag` is false, a live day of a large chain can have a recent entry's figures and `until`.
 */
export const loadLaborDays = async (context, days, { allowLag = true } = {}) => {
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
  const deferredDays = allowLag ? findDeferredDays(staleDays, figuresByKey) : new Set();
  const dueDays = staleDays.filter((day) => !deferredDays.has(day));

  // One restaurant's old correction must not make the others recalculate back to that date.
  const dueDaysByNode = [...groupBy(dueDays, (day) => day.nodeId).values()];
  for (const group of groupBy(dueDaysByNode, (nodeDays) => getWeekStart(getDayRange(nodeDays).from)).values()) {
    const calculatedDays = await calculateDays(context, group.flat());
    await upsertCachedDays(context.db, calculatedDays);
    for (const day of calculatedDays) figuresByKey.set(getDayKey(day), day);
  }

  return days.map((day) => {
    const { nodeId, date, hours, overtimeHours, cost, fingerprint } = figuresByKey.get(getDayKey(day));
    return { nodeId, date, hours, overtimeHours, cost, until: parseFingerprint(fingerprint).until };
  });
};
