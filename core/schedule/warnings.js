import { getBusinessDate, HOUR_MS } from "../common/time.js";
import { sumHours } from "../payroll/pay.js";
import { createAvailabilityCheck } from "./availability.js";
import { SCHEDULE_LIMITS } from "./limits.js";
import { calculatePlannedPay } from "./plannedPay.js";
import { canWorkPosition } from "./positions.js";
import { getOverlap } from "./spans.js";
import { listWallClockSpans } from "./wallClock.js";

/** Shifts that start on one business date are a split shift, and the gap between them is not rest. */
const hasShortRest = (shift, otherShifts, restaurant) =>
  otherShifts.some((other) => {
    const restMs = Math.max(other.start - shift.end, shift.start - other.end);
    const isShort = restMs >= 0 && restMs < SCHEDULE_LIMITS.restHours * HOUR_MS;
    return isShort && getBusinessDate(other.start, restaurant) !== getBusinessDate(shift.start, restaurant);
  });

/** Lists what is wrong with `employee` working `shift` beside `otherShifts`, gravest first. */
export const listShiftWarnings = (restaurant, employee, shift, { otherShifts, hasOvertime }) => {
  const firstDate = getBusinessDate(shift.start, restaurant);
  const lastDate = getBusinessDate(shift.end - 1, restaurant);
  const isAvailable = createAvailabilityCheck(employee.availability);
  return [
    (!employee.isActive || firstDate < employee.hireDate) && "inactive",
    otherShifts.some((other) => getOverlap(other, shift) > 0) && "overlap",
    employee.timeOff.some(({ from, to }) => from <= lastDate && firstDate <= to) && "timeOff",
    !listWallClockSpans(shift, restaurant.timezone).every(isAvailable) && "unavailable",
    hasOvertime && "overtime",
    hasShortRest(shift, otherShifts, restaurant) && "shortRest",
    shift.end - shift.start > SCHEDULE_LIMITS.autoShiftHours * HOUR_MS && "longShift",
    !canWorkPosition(employee, shift.position) && "otherPosition",
  ].filter(Boolean);
};

const sumOvertime = (week, employee, shifts) =>
  Number(sumHours(calculatePlannedPay(week, employee, shifts)).overtimeHours);

/** Lists the warnings that giving `shift` to `employee` would raise. The week's shift with the same id is replaced. */
export const checkAssignment = (week, employee, shift) => {
  const otherShifts = (week.shiftsByEmployeeId.get(employee.id) ?? []).filter((other) => other.id !== shift.id);
  const assignedShift = { ...shift, nodeId: week.restaurant.id };
  const hasOvertime =
    sumOvertime(week, employee, [...otherShifts, assignedShift]) > sumOvertime(week, employee, otherShifts);
  return listShiftWarnings(week.restaurant, employee, shift, { otherShifts, hasOvertime });
};
