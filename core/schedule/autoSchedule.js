// Translates a restaurant's week to the solver's half-hour slots and back.
import { groupBy } from "../common/collections.js";
import { addDays, getBusinessDayStart, HOUR_MS, listDates, resolveLocalTime } from "../common/time.js";
import { createAvailabilityCheck } from "./availability.js";
import { SCHEDULE_LIMITS } from "./limits.js";
import { getDatesSpan, WEEK_DAY_COUNT } from "./localTime.js";
import { isSamePosition } from "./positions.js";
import { SLOTS_PER_HOUR } from "./solver/coverage.js";
import { solveShifts } from "./solver/solveShifts.js";
import { getOverlap, mergeSpans } from "./spans.js";
import { getClockHour, listWallClockSpans } from "./wallClock.js";

/**
 * Every `start` and `end` is a timestamp.
 * @typedef {object} Week
 * @property {{ id, timezone, dayStart, dailyOvertime }} restaurant
 * @property {string} weekStart
 * @property {{ hoursNeeded: number[] }[]} forecasts One per date.
 * @property {{ position, count }[]} minimumCrew
 * @property {{ id, position, otherPositions, availability, hireDate, timeOff, payRate, workweeks }[]} employees
 *   `timeOff` holds `{ from, to }` dates, and `workweeks` the consecutive spans that overlap the week.
 * @property {{ nodeId, employeeId, start, end, position }[]} shifts The shifts that stay, at any restaurant.
 * @property {number} [notBefore] No shift starts before it.
 * @property {boolean} [allowOvertime]
 */

const SLOT_MS = HOUR_MS / SLOTS_PER_HOUR;

// A stray sale after closing does not call in the minimum crew.
const MIN_DEMAND_FOR_CREW = 0.1;

const sum = (values) => values.reduce((total, value) => total + value, 0);

/** The grid starts on the whole hour of the business-day start, so that its hours are clock hours. */
const createGrid = ({ restaurant, weekStart, notBefore = -Infinity }) => {
  const { timezone, dayStart } = restaurant;
  const dayStarts = listDates(weekStart, addDays(weekStart, WEEK_DAY_COUNT)).map((date) =>
    resolveLocalTime(date, `${dayStart.slice(0, 2)}:00`, timezone).getTime(),
  );
  const getSlot = (timestamp) => (timestamp - dayStarts[0]) / SLOT_MS;
  const getTimestamp = (slot) => dayStarts[0] + slot * SLOT_MS;
  const dayBoundaries = dayStarts.map((start) => Math.floor(getSlot(start) / SLOTS_PER_HOUR) * SLOTS_PER_HOUR);
  const slots = Array.from({ length: dayBoundaries.at(-1) }, (_, index) => {
    const span = { start: getTimestamp(index), end: getTimestamp(index + 1) };
    return { ...span, index, wallClockSpans: listWallClockSpans(span, timezone) };
  });
  const earliestStart = Math.max(notBefore, getBusinessDayStart(weekStart, restaurant));
  const firstSlot = Math.min(slots.length, Math.ceil(getSlot(earliestStart)));
  return { slots, dayBoundaries, firstSlot, getSlot, getTimestamp };
};

/** Lists the people needed in each hour of the grid. Hours that have passed need nobody. */
const listDemand = ({ slots, dayBoundaries, firstSlot }, forecasts) =>
  forecasts.flatMap(({ hoursNeeded }, dayIndex) => {
    const hourSlots = slots
      .slice(dayBoundaries[dayIndex], dayBoundaries[dayIndex + 1])
      .filter((slot) => slot.index % SLOTS_PER_HOUR === 0);
    const demand = hourSlots.map((slot) => hoursNeeded[getClockHour(slot.wallClockSpans[0].start)]);
    // A clock change repeats or skips an hour. Scaling keeps the day's total equal to its forecast.
    const scale = sum(demand) > 0 ? sum(hoursNeeded) / sum(demand) : 0;
    return hourSlots.map((slot, index) => (slot.index + SLOTS_PER_HOUR > firstSlot ? demand[index] * scale : 0));
  });

const listFreeSpans = ({ slots, firstSlot }, restaurant, { availability, hireDate, timeOff }) => {
  const isAvailable = createAvailabilityCheck(availability);
  const hiredAt = getBusinessDayStart(hireDate, restaurant).getTime();
  const timeOffSpans = timeOff.map((dates) => getDatesSpan(dates, restaurant));
  const isFree = (slot) =>
    slot.start >= hiredAt &&
    slot.wallClockSpans.every(isAvailable) &&
    timeOffSpans.every((span) => getOverlap(span, slot) === 0);
  const freeSlots = slots.slice(firstSlot).filter(isFree);
  return mergeSpans(freeSlots.map(({ index }) => ({ start: index, end: index + 1 })));
};

const describeFixedHours = ({ slots, getSlot }, { workweeks }, shifts) => {
  const weekSpan = { start: slots[0].start, end: slots.at(-1).end };
  const countSlots = (span) => sum(shifts.map((shift) => getOverlap(shift, span))) / SLOT_MS;
  const [first, second] = workweeks.filter((workweek) => getOverlap(workweek, weekSpan) > 0);
  return {
    commitments: shifts.map(({ start, end }) => ({ start: getSlot(start), end: getSlot(end) })),
    scheduledSlots: countSlots(weekSpan),
    workweekBoundary: getSlot(first.end),
    firstWorkweekSlots: countSlots(first),
    secondWorkweekSlots: second ? countSlots(second) : 0,
  };
};

const buildRules = ({ restaurant, allowOvertime = true }) => {
  const { autoShiftHours, preferredShiftHours, restHours, dailyHours, weeklyHours, autoWeeklyHours } = SCHEDULE_LIMITS;
  return {
    allowOvertime,
    maxShiftSlots: autoShiftHours * SLOTS_PER_HOUR,
    preferredShiftSlots: preferredShiftHours * SLOTS_PER_HOUR,
    restSlots: restHours * SLOTS_PER_HOUR,
    regularDaySlots: (restaurant.dailyOvertime ? dailyHours : autoShiftHours) * SLOTS_PER_HOUR,
    regularWeekSlots: weeklyHours * SLOTS_PER_HOUR,
    maxWeekSlots: autoWeeklyHours * SLOTS_PER_HOUR,
  };
};

const buildProblem = (week, grid) => {
  const { restaurant, minimumCrew, employees, shifts } = week;
  const { dayBoundaries, firstSlot, getSlot } = grid;
  const demand = listDemand(grid, week.forecasts);
  const firstDemandSlot = firstSlot - (firstSlot % SLOTS_PER_HOUR);
  // findIndex gives NO_POSITION for a position that has no minimum.
  const findPositionIndex = (position) => minimumCrew.findIndex((crew) => isSamePosition(crew.position, position));
  const shiftsByEmployeeId = groupBy(shifts, (shift) => shift.employeeId);
  const payRates = employees.map((employee) => Number(employee.payRate)).filter((rate) => rate > 0);
  const averagePayRate = sum(payRates) / payRates.length;

  return {
    demand,
    dayBoundaries,
    firstSlot,
    rules: buildRules(week),
    crewMinimums: minimumCrew.map(({ count }) => demand.map((needed) => (needed >= MIN_DEMAND_FOR_CREW ? count : 0))),
    fixedShifts: shifts
      .filter((shift) => shift.nodeId === restaurant.id)
      .map((shift) => ({
        start: Math.max(firstDemandSlot, getSlot(shift.start)),
        end: getSlot(shift.end),
        position: findPositionIndex(shift.position),
      })),
    workers: employees.map((employee) => ({
      ...describeFixedHours(grid, employee, shiftsByEmployeeId.get(employee.id) ?? []),
      freeSpans: listFreeSpans(grid, restaurant, employee),
      positions: [...new Set([employee.position, ...employee.otherPositions].map(findPositionIndex))],
      relativePay: Number(employee.payRate) > 0 ? Math.min(1, employee.payRate / averagePayRate - 1) : 0,
    })),
  };
};

/**
 * Returns the shifts to add to `week`, as `{ employeeId, start, end, position }`. An open shift has a null employeeId.
 * @param {Week} week
 */
export const planWeek = (week, solverOptions) => {
  const grid = createGrid(week);
  return solveShifts(buildProblem(week, grid), solverOptions).map(({ workerIndex, start, end, position }) => {
    const employee = week.employees[workerIndex];
    return {
      employeeId: employee?.id ?? null,
      start: grid.getTimestamp(start),
      end: grid.getTimestamp(end),
      position: week.minimumCrew[position]?.position ?? employee?.position ?? "",
    };
  });
};
