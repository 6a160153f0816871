import { groupBy } from "#core/common/collections.js";
import { addDays, getBusinessDate, getBusinessDayStart, HOUR_MS, listDates } from "#core/common/time.js";
import { createPayCalendar } from "#core/payroll/payCalendar.js";
import { SCHEDULE_LIMITS } from "#core/schedule/limits.js";
import { convertToSpan } from "#core/schedule/spans.js";
import { checkAssignment } from "#core/schedule/warnings.js";
import { createProblem, requireFound } from "#server/platform/problems.js";
import { sendNotice } from "../../inbox/service.js";
import { findOwnEmployee } from "../../people/self/service.js";
import { createScheduleProblem } from "../problems.js";
import { queryRosterEmployees, queryRosterShifts, queryUserIds } from "./queries.js";

const REST_MS = SCHEDULE_LIMITS.restHours * HOUR_MS;

export const convertToRange = ({ start, end }) => ({ from: new Date(start), to: new Date(end) });

/** Lists the consecutive workweeks that overlap `span`, for an employee whose home restaurant is in `timezone`. */
const listWorkweeks = (calendar, timezone, span) => {
  const workweeks = [calendar.findWorkweek(span.start, timezone)];
  while (workweeks.at(-1).end < span.end) workweeks.push(calendar.findWorkweek(workweeks.at(-1).end, timezone));
  return workweeks;
};

/**
 * Loads what the scheduling rules need for the inclusive business dates: the restaurant's employees (or only
 * `onlyEmployeeIds`), and their shifts at every restaurant over whole workweeks, as spans of timestamps.
 * Shifts at other restaurants may be outside the caller's scope and must not be sent to the caller.
 */
export const loadRoster = async (context, restaurant, { from, to, onlyEmployeeIds }) => {
  const nodeId = restaurant.id;
  const { nodesById } = context.tree;
  const calendar = createPayCalendar(context.organization);
  const dates = { from, to: addDays(to, 1) };
  const dayStarts = listDates(dates.from, dates.to).map((date) => getBusinessDayStart(date, restaurant).getTime());
  const span = { start: dayStarts[0], end: dayStarts.at(-1) };
  const range = convertToRange(span);
  const rows = await queryRosterEmployees(context.db, { nodeId, onlyEmployeeIds, range, dates });
  const employees = rows.map((row) => ({
    ...row,
    workweeks: listWorkweeks(calendar, nodesById.get(row.nodeId).timezone, span),
  }));

  const lastShiftEnd = span.end + SCHEDULE_LIMITS.manualShiftHours * HOUR_MS;
  const employeeRange = convertToRange({
    start: Math.min(span.start - REST_MS, ...employees.map(({ workweeks }) => workweeks[0].start)),
    end: Math.max(lastShiftEnd + REST_MS, ...employees.map(({ workweeks }) => workweeks.at(-1).end)),
  });
  const employeeIds = employees.map((employee) => employee.id);
  const shifts = (await queryRosterShifts(context.db, { nodeId, range, employeeIds, employeeRange })).map((shift) => ({
    ...convertToSpan(shift),
    date: getBusinessDate(shift.start, restaurant),
  }));
  return {
    restaurant,
    payRules: { calendar, nodesById, paidBreakMinutes: 0 },
    dayStarts,
    employees,
    shifts,
    shiftsByEmployeeId: groupBy(shifts, (shift) => shift.employeeId),
  };
};

/** Loads the roster for the dates that `shifts` touch. */
export const loadRosterAround = (context, restaurant, shifts, onlyEmployeeIds) => {
  const spans = shifts.map(convertToSpan);
  return loadRoster(context, restaurant, {
    from: getBusinessDate(Math.min(...spans.map((span) => span.start)), restaurant),
    to: getBusinessDate(Math.max(...spans.map((span) => span.end)), restaurant),
    onlyEmployeeIds,
  });
};

export const listEmployeeNodeIds = (employee) => [employee.nodeId, ...employee.otherNodeIds];

export const requireEmployeeInScope = (context, employee) => {
  if (!listEmployeeNodeIds(requireFound(employee)).some(context.scope.hasNode)) throw createProblem("out_of_scope");
};

/** Returns the `employee` of `shift` and the `warnings` of giving it to them. Throws 404 for an unknown employeeId. */
export const checkShift = async (context, shift) => {
  const roster = await loadRosterAround(context, context.tree.nodesById.get(shift.nodeId), [shift], [shift.employeeId]);
  const employee = requireFound(roster.employees[0]);
  return { employee, warnings: checkAssignment(roster, employee, convertToSpan(shift)) };
};

export const requireNoOverlap = ({ employee, warnings }) => {
  if (warnings.includes("overlap")) throw createScheduleProblem("shift_overlap", { employeeName: employee.name });
};

/** Returns the caller's employee row, or undefined when they have none or have left. */
export const findOwnActiveEmployee = async (context) => {
  const employee = await findOwnEmployee(context);
  return employee?.status === "active" && !employee.voidedAt ? employee : undefined;
};

/** Sends `notice` to those of `employeeIds` who have an account. Null ids are ignored. */
export const notifyEmployees = async (context, employeeIds, notice) => {
  if (!employeeIds.some(Boolean)) return;
  const userIds = await queryUserIds(context.db, [...new Set(employeeIds)]);
  if (userIds.length === 0) return;
  // A change at a restaurant outside a user's scope would not otherwise reach their app.
  context.publishChange("shift", { userIds });
  await sendNotice(context, { link: "/schedule/mine", ...notice, userIds });
};
