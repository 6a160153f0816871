import { getBusinessDate, getBusinessDayStart } from "#core/common/time.js";
import { getClockState, isPunchAllowed } from "#core/time-clock/punchOrder.js";
import { findRow, insertRow } from "#server/platform/rows.js";
import { createTimeClockProblem } from "../problems.js";
import { findLastPunch, listPunchesSince, upsertOwnEmployee } from "./queries.js";

/** Records the caller's punch. One out of order is refused, or held for review when `isQueued`. */
export const recordOwnPunch = async (context, { id, nodeId, type, at = context.now }, { isQueued = false } = {}) => {
  const { db, now } = context;
  const { userId, displayName } = context.caller;
  const hireDate = getBusinessDate(at, context.scope.requireRestaurant(nodeId));
  const { id: employeeId } = await upsertOwnEmployee(db, { userId, name: displayName, nodeId, hireDate });
  const existing = id && (await findRow(db, "punches", id));
  if (existing?.employeeId === employeeId) return existing;

  const clockState = getClockState(await findLastPunch(db, { userId, until: at }));
  const held = !isPunchAllowed(clockState, type);
  if (held && !isQueued) throw createTimeClockProblem("punch_out_of_order", { punchType: type, clockState });
  const punch = await insertRow(db, "punches", {
    id,
    nodeId,
    employeeId,
    type,
    at,
    date: hireDate,
    receivedAt: now,
    heldReason: held ? "outOfOrder" : null,
  });
  context.recordChange({ kind: "punch", action: type, nodeId, recordId: punch.id, label: displayName, after: punch });
  return punch;
};

export const syncPunches = async (context, { punches }) => {
  const data = [];
  for (const punch of punches) data.push(await recordOwnPunch(context, punch, { isQueued: true }));
  return { data };
};

export const readOwnClock = async ({ db, now, scope, caller: { userId } }, { nodeId }) => {
  const node = scope.requireNode(nodeId);
  const since = getBusinessDayStart(getBusinessDate(now, node), node);
  return {
    lastPunch: (await findLastPunch(db, { userId, until: "infinity" })) ?? null,
    punches: await listPunchesSince(db, { userId, since }),
  };
};
