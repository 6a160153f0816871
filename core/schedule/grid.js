import { groupBy } from "../common/collections.js";
import { getWeekday } from "../common/time.js";
import { convertToSpan } from "./spans.js";

/** Returns "timeOff" or "unavailable" when `employee` is away on `date`, else null. */
const findAbsence = ({ timeOff = [], availability = [] }, date) => {
  if (timeOff.some(({ from, to }) => from <= date && date <= to)) return "timeOff";
  const hasWindow = availability.length === 0 || availability.some(({ weekday }) => weekday === getWeekday(date));
  return hasWindow ? null : "unavailable";
};

/** Keeps one of each set of equal shifts, with their `count`. Only open shifts can be equal. */
const stackEqualShifts = (shifts = []) => {
  const getKey = ({ start, end, position, note, published }) => JSON.stringify([start, end, position, note, published]);
  return [...groupBy(shifts, getKey).values()].map((equalShifts) => ({ ...equalShifts[0], count: equalShifts.length }));
};

/** Returns a row per employee, by position, with a cell per date. The row of open shifts has a null `employee`. */
export const buildGridRows = ({ employees, shifts }, dates, { includeOpenRow }) => {
  const shiftsByEmployeeId = groupBy(shifts, (shift) => shift.employeeId);
  const sortedEmployees = [...employees].sort(
    (left, right) => left.position.localeCompare(right.position) || left.name.localeCompare(right.name),
  );
  const hasOpenRow = includeOpenRow || shiftsByEmployeeId.has(null);
  return (hasOpenRow ? [null, ...sortedEmployees] : sortedEmployees).map((employee) => {
    const employeeId = employee?.id ?? null;
    const shiftsByDate = groupBy(shiftsByEmployeeId.get(employeeId) ?? [], (shift) => shift.date);
    const cells = dates.map((date) => ({
      date,
      shifts: stackEqualShifts(shiftsByDate.get(date)),
      absence: employee && findAbsence(employee, date),
    }));
    return { employeeId, employee, cells };
  });
};

/** Returns each shift's `left` and `width` as percentages of the time that all `shifts` span. */
export const layOutTimeline = (shifts) => {
  const spans = shifts.map(convertToSpan);
  const start = Math.min(...spans.map((span) => span.start));
  const durationMs = Math.max(...spans.map((span) => span.end)) - start;
  return spans.map((span) => ({
    left: `${(100 * (span.start - start)) / durationMs}%`,
    width: `${(100 * (span.end - span.start)) / durationMs}%`,
  }));
};

/** Lists the clock hours of a business day, in order, from the first to the last that is needed or scheduled. */
export const listActiveHours = ({ forecast, hoursScheduled }, { dayStart }) => {
  const firstHour = Number(dayStart.slice(0, 2));
  const hours = Array.from({ length: 24 }, (_, index) => (firstHour + index) % 24);
  const isActive = hours.map((hour) => forecast.hoursNeeded[hour] > 0 || hoursScheduled[hour] > 0);
  return hours.slice(Math.max(0, isActive.indexOf(true)), isActive.lastIndexOf(true) + 1);
};
