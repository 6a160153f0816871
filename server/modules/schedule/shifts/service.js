import { groupBy } from "#core/common/collections.js";
import { lockSchedule, queryPublishedShifts, unassignFutureShifts } from "./queries.js";

/**
 * Lists the published, assigned shifts that overlap the instants [from, to), in start order.
 * With `userId` or `employeeId` and no `nodeId` it lists that person's shifts at every restaurant, whatever the
 * caller's scope, so the caller must be entitled to that person's shifts.
 */
export const listPublishedShifts = (context, { nodeId, userId, employeeId, from, to }) => {
  const isPersonal = !nodeId && Boolean(userId ?? employeeId);
  const nodeIds = isPersonal ? undefined : context.scope.listNodeIds(nodeId);
  return queryPublishedShifts(context.db, { nodeIds, userId, employeeId, from, to });
};

/** Makes the employee's shifts that have not started open, at every restaurant. Returns how many there were. */
export const reopenFutureShifts = async (context, employeeId) => {
  await lockSchedule(context.db);
  const shifts = await unassignFutureShifts(context.db, { employeeId, now: context.now });
  for (const [nodeId, nodeShifts] of groupBy(shifts, (shift) => shift.nodeId)) {
    const before = { employeeId, shiftIds: nodeShifts.map((shift) => shift.id) };
    context.recordChange({ kind: "shift", action: "reopen", nodeId, label: String(nodeShifts.length), before });
  }
  return shifts.length;
};
