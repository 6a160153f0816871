import { groupBy, indexBy } from "#core/common/collections.js";
import { getDatesSpan } from "#core/schedule/localTime.js";
import { sumScheduledHours } from "#core/schedule/scheduledHours.js";
import { createProblem, requireFound } from "#server/platform/problems.js";
import { EDIT_PERMISSION } from "../permissions.js";
import { convertToRange } from "../roster/service.js";
import * as queries from "./queries.js";

const OWN_SHIFT_COUNT = 60;
const NEXT_SHIFT_COUNT = 8;

export const listShifts = (context, { nodeId, ...query }) =>
  queries.queryShiftPage(context.db, {
    ...query,
    nodeIds: context.scope.listNodeIds(nodeId),
    isPublishedOnly: !context.hasPermission(EDIT_PERMISSION),
  });

export const readShift = async (context, id) => {
  const shift = requireFound(await queries.findShift(context.db, id));
  context.scope.requireNode(shift.nodeId);
  const isVisibleToStaff = shift.published && !shift.voidedAt;
  if (!isVisibleToStaff && !context.hasPermission(EDIT_PERMISSION)) throw createProblem("not_found");
  return shift;
};

/**
 * Lists the published, assigned shifts that overlap the instants [from, to), in start order.
 * With `userId` or `employeeId` and no `nodeId` it lists that person's shifts at every restaurant, whatever the
 * caller's scope, so the caller must be entitled to that person's shifts.
 */
export const listPublishedShifts = (context, { nodeId, userId, employeeId, from, to }) => {
  const isPersonal = !nodeId && Boolean(userId ?? employeeId);
  const nodeIds = isPersonal ? undefined : context.scope.listNodeIds(nodeId);
  return queries.queryPublishedShifts(context.db, { nodeIds, userId, employeeId, from, to });
};

/** Adds the restaurant's name and zone, which the app lacks for a restaurant outside the user's scope. */
export const addRestaurantDetails = (context, shift) => {
  const { name: nodeName, timezone } = context.tree.nodesById.get(shift.nodeId);
  return { ...shift, nodeName, timezone };
};

/** Lists the caller's published shifts that have not ended, at every restaurant. */
export const listOwnShifts = async (context) => {
  const { db, now, caller } = context;
  const shifts = await queries.queryOwnNextShifts(db, { userId: caller.userId, now, limit: OWN_SHIFT_COUNT });
  return shifts.map((shift) => addRestaurantDetails(context, shift));
};

/** Lists the next published shifts under `nodeId` for a scheduler, and the caller's own for anyone else. */
export const listNextShifts = async (context, { nodeId }) => {
  const options = { userId: context.caller.userId, now: context.now, limit: NEXT_SHIFT_COUNT };
  const shifts = context.hasPermission(EDIT_PERMISSION)
    ? await queries.queryTeamNextShifts(context.db, { ...options, nodeIds: context.scope.listNodeIds(nodeId) })
    : await queries.queryOwnNextShifts(context.db, options);
  return shifts.map((shift) => addRestaurantDetails(context, shift));
};

/**
 * Lists `{ nodeId, date, totalHours, hoursScheduled }` for each active restaurant under `nodeId` and each business
 * date, in one query. `hoursScheduled[h]` is for local clock hour h. Open shifts are left out.
 */
export const listScheduledDays = async (context, { nodeId, from, to, isPublishedOnly = true }) => {
  const restaurants = context.scope.listRestaurants(nodeId).filter((restaurant) => !restaurant.voidedAt);
  if (restaurants.length === 0) return [];
  const periodSpans = restaurants.map((restaurant) => getDatesSpan({ from, to }, restaurant));
  const range = convertToRange({
    start: Math.min(...periodSpans.map((span) => span.start)),
    end: Math.max(...periodSpans.map((span) => span.end)),
  });
  const nodeIds = restaurants.map((restaurant) => restaurant.id);
  const rowsByNodeId = indexBy(
    await queries.queryShiftSpans(context.db, { nodeIds, range, isPublishedOnly }),
    (row) => row.nodeId,
  );
  return restaurants.flatMap((restaurant) => {
    const shifts = rowsByNodeId.get(restaurant.id)?.spans.map(([start, end]) => ({ start, end })) ?? [];
    return sumScheduledHours(shifts, restaurant, { from, to }).map((day) => ({ nodeId: restaurant.id, ...day }));
  });
};

/** Makes the employee's shifts that have not started open, at every restaurant. Returns how many there were. */
export const reopenFutureShifts = async (context, employeeId) => {
  await queries.lockSchedule(context.db);
  const shifts = await queries.unassignFutureShifts(context.db, { employeeId, now: context.now });
  for (const [nodeId, nodeShifts] of groupBy(shifts, (shift) => shift.nodeId)) {
    const before = { employeeId, shiftIds: nodeShifts.map((shift) => shift.id) };
    context.recordChange({ kind: "shift", action: "reopen", nodeId, label: String(nodeShifts.length), before });
  }
  return shifts.length;
};
