import { getBusinessDate, HOUR_MS } from "#core/common/time.js";
import { SCHEDULE_LIMITS } from "#core/schedule/limits.js";
import { convertToSpan } from "#core/schedule/spans.js";
import { checkAssignment } from "#core/schedule/warnings.js";
import { createFieldProblem, createProblem, requireFound } from "#server/platform/problems.js";
import { resolveNotices } from "../../inbox/service.js";
import { createScheduleProblem } from "../problems.js";
import {
  checkShift,
  loadRosterAround,
  notifyEmployees,
  requireEmployeeInScope,
  requireNoOverlap,
} from "../roster/service.js";
import * as queries from "./queries.js";

const requireValidLength = (shift) => {
  const { start, end } = convertToSpan(shift);
  const max = SCHEDULE_LIMITS.manualShiftHours;
  if (end <= start) throw createFieldProblem("end", "shift_reversed");
  if (end - start > max * HOUR_MS) throw createFieldProblem("end", "shift_too_long", { max });
};

/** Refuses what no manager may save, and returns the `employee` and the remaining `warnings`. */
const validateShift = async (context, shift, before) => {
  requireValidLength(shift);
  if (!shift.employeeId) return { warnings: [] };
  const check = await checkShift(context, shift);
  // A former employee's past shift can still be corrected.
  const isHistory = shift.employeeId === before?.employeeId && new Date(shift.start) <= context.now;
  if (!check.employee.isActive && !isHistory) {
    if (shift.employeeId !== before?.employeeId) requireEmployeeInScope(context, check.employee);
    throw createFieldProblem("employeeId", "not_on_staff");
  }
  requireNoOverlap(check);
  return check;
};

const lockShift = async (context, id) => {
  await queries.lockSchedule(context.db);
  const shift = requireFound(await queries.findShift(context.db, id));
  context.scope.requireNode(shift.nodeId);
  if (shift.voidedAt) throw createProblem("already_voided", { current: shift });
  return shift;
};

/** Serializes what staff see of a shift, so that two versions can be compared. */
const describeForStaff = (shift) =>
  shift?.published && !shift.voidedAt
    ? JSON.stringify([shift.employeeId, shift.start, shift.end, shift.position, shift.note])
    : null;

/** Tells the employees whose published shift was added, changed or taken away. */
const announceChange = async (context, before, after) => {
  const [previous, current] = [before, after].map((shift) => (describeForStaff(shift) ? shift : undefined));
  const notifyEmployee = ({ id, nodeId, employeeId, date }, change) =>
    notifyEmployees(context, [employeeId], {
      kind: "schedulePublished",
      nodeId,
      recordId: id,
      params: { context: change, restaurant: context.tree.nodesById.get(nodeId).name, date },
    });
  const hasSameEmployee = previous?.employeeId === current?.employeeId;
  if (previous && !hasSameEmployee) await notifyEmployee(previous, "removed");
  if (current) await notifyEmployee(current, hasSameEmployee ? "changed" : "added");
};

/** An offer or claim was made for the shift as it was, so it does not survive a change. */
const cancelOffer = async (context, shift) => {
  const offer = await queries.cancelPendingOffer(context.db, shift.id);
  if (!offer) return;
  await resolveNotices(context, { kind: "scheduleRequest", recordId: offer.id });
  await notifyEmployees(context, [offer.claimedBy], {
    kind: "scheduleDecision",
    nodeId: shift.nodeId,
    params: { context: "pickupCancelled", date: shift.date },
  });
};

export const describeShift = ({ employeeName, date }) => [employeeName, date].filter(Boolean).join(", ");

const recordShiftChange = async (context, action, { before, after, reason }) => {
  const shift = after ?? before;
  context.recordChange({
    kind: "shift",
    action,
    nodeId: shift.nodeId,
    recordId: shift.id,
    label: describeShift(shift),
    reason,
    before,
    after,
  });
  if (describeForStaff(before) === describeForStaff(after)) return;
  if (before) await cancelOffer(context, before);
  await announceChange(context, before, after);
};

export const createShift = async (context, values) => {
  const restaurant = context.scope.requireRestaurant(values.nodeId);
  await queries.lockSchedule(context.db);
  const { employee, warnings } = await validateShift(context, values);
  const after = await queries.insertShift(context.db, {
    ...values,
    position: values.position ?? employee?.position,
    date: getBusinessDate(values.start, restaurant),
  });
  await recordShiftChange(context, "create", { after });
  return { ...after, warnings };
};

export const updateShift = async (context, id, values) => {
  const before = await lockShift(context, id);
  const shift = { ...before, ...values };
  const { warnings } = await validateShift(context, shift, before);
  const date = getBusinessDate(shift.start, context.scope.requireNode(shift.nodeId));
  const after = await queries.updateShift(context.db, id, { ...values, date, source: "manual", batchId: null });
  await recordShiftChange(context, "update", { before, after });
  return { ...after, warnings };
};

export const voidShift = async (context, id, { reason }) => {
  const before = await lockShift(context, id);
  const after = await queries.updateShift(context.db, id, { voidedAt: context.now, voidReason: reason });
  await recordShiftChange(context, "void", { before, after, reason });
  return after;
};

export const deleteDraftShift = async (context, id) => {
  const before = await lockShift(context, id);
  if (before.published) throw createScheduleProblem("shift_published", { current: before });
  await queries.deleteShift(context.db, id);
  await recordShiftChange(context, "delete", { before });
};

/** Lists the restaurant's staff, each with the warnings that the proposed shift would raise for them. */
export const listCandidates = async (context, { shiftId, ...values }) => {
  const restaurant = context.scope.requireRestaurant(values.nodeId);
  if (shiftId) context.scope.requireNode(requireFound(await queries.findShift(context.db, shiftId)).nodeId);
  requireValidLength(values);
  const roster = await loadRosterAround(context, restaurant, [values]);
  const shift = convertToSpan({ ...values, id: shiftId });
  return roster.employees
    .filter((employee) => employee.isActive)
    .map((employee) => ({
      employeeId: employee.id,
      name: employee.name,
      warnings: checkAssignment(roster, employee, shift),
    }));
};
