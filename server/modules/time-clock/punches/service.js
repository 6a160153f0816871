import { LIMITS } from "#core/common/limits.js";
import { getBusinessDate } from "#core/common/time.js";
import { LONG_SPAN_MS, MAX_SPAN_MS } from "#core/time-clock/punchOrder.js";
import { isPunchCounted } from "#core/time-clock/spans.js";
import { requireFound } from "#server/platform/problems.js";
import { findRow } from "#server/platform/rows.js";
import { requireActiveEmployee } from "../../people/employment/service.js";
import { findOwnEmployee } from "../../people/self/service.js";
import { createTimeClockProblem } from "../problems.js";
import { insertOwnUncheckedPunches } from "../timeline/service.js";
import { queryPunchPage, selectEmployeePunches, selectOpenPunchIds, selectOwnPunches } from "./queries.js";
import { buildPunch, presentPunch, recordPunchChange } from "./records.js";

/** Throws 409 when a timeline's `change` breaks the punch order or alters a closed period. */
export const requireValidChange = ({ conflict, closedPeriod }, current = null) => {
  if (conflict) {
    throw createTimeClockProblem("punch_out_of_order", { punchType: conflict.type, date: conflict.date, current });
  }
  if (closedPeriod) {
    throw createTimeClockProblem("period_closed", { from: closedPeriod.from, to: closedPeriod.to, current });
  }
};

/** Records the caller's punch at the server's time. One out of order is refused. */
export const recordOwnPunch = async (context, { id, nodeId, type }) => {
  context.requirePermission("time.punch");
  const { now } = context;
  const restaurant = context.scope.requireRestaurant(nodeId);
  const insertedPunch = buildPunch(context, restaurant, { id, type, at: now, source: "app" });
  const { employee, timeline } = await insertOwnUncheckedPunches(context, { punches: [insertedPunch] });
  // The refusal carries the whole record.
  if (employee.status !== "active") await requireActiveEmployee(context, await findOwnEmployee(context));

  // A device whose clock is ahead, within the tolerance, can have dated the previous punch after `now`.
  const lastPunch = timeline.listPunches().findLast((punch) => punch.at - now <= LIMITS.clockToleranceMs);
  const at = lastPunch?.at > now ? new Date(lastPunch.at) : now;
  const punch = { ...insertedPunch, employeeId: employee.id, at, date: getBusinessDate(at, restaurant) };
  const change = timeline.checkChange([punch]);
  requireValidChange(change, lastPunch && { id: lastPunch.id, type: lastPunch.type, at: new Date(lastPunch.at) });
  timeline.acceptChange(change);

  await timeline.saveChanges(at > now ? [punch] : []);
  recordPunchChange(context, employee, { action: type, after: punch });
  return presentPunch(punch);
};

/** Returns the caller's punches of the last 72 hours at all restaurants, which determine their clock state. */
export const readOwnClock = async ({ db, now, caller }) => {
  const rows = await selectOwnPunches(db, { userId: caller.userId, since: new Date(now - MAX_SPAN_MS) });
  const punches = rows.map(presentPunch);
  return { lastPunch: punches.findLast(isPunchCounted) ?? null, punches };
};

const presentWithOpenFlags = async ({ db, now }, rows) => {
  const candidates = rows.filter((row) => row.type === "in" && isPunchCounted(row) && now - row.at > LONG_SPAN_MS);
  const candidateIds = candidates.map((row) => row.id);
  const openIds = new Set(await selectOpenPunchIds(db, candidateIds));
  return rows
    .map(presentPunch)
    .map((punch) => (openIds.has(punch.id) ? { ...punch, flags: [...punch.flags, "openOver16h"] } : punch));
};

/** Without `time.edit` the list holds the caller's own punches only. */
export const listPunches = async (context, query) => {
  const nodeIds = context.scope.listRestaurants(query.nodeId).map((node) => node.id);
  let { employeeId } = query;
  if (!context.hasPermission("time.edit")) {
    const ownEmployee = await findOwnEmployee(context);
    if (employeeId && employeeId !== ownEmployee?.id) context.requirePermission("time.edit");
    if (!ownEmployee) return { data: [], next: null };
    employeeId = ownEmployee.id;
  }
  const page = await queryPunchPage(context.db, { ...query, nodeIds, employeeId });
  return { ...page, data: await presentWithOpenFlags(context, page.data) };
};

export const readPunch = async (context, id) => {
  const punch = requireFound(await findRow(context.db, "punches", id));
  if (punch.employeeId !== (await findOwnEmployee(context))?.id) {
    context.requirePermission("time.edit");
    context.scope.requireNode(punch.nodeId);
  }
  return (await presentWithOpenFlags(context, [punch]))[0];
};

/** Lists an employee's punches between two Dates, held and voided ones included. It checks no scope. */
export const listEmployeePunches = async ({ db }, range) => (await selectEmployeePunches(db, range)).map(presentPunch);
