// The workers' side of the objective, in the cost unit of coverage.js. A broken hard rule costs Infinity.

const PROHIBITIVE_COST = 1000;

/** No preference may be broken. */
export const STRICT_COSTS = {
  overtimeSlot: PROHIBITIVE_COST,
  secondShift: PROHIBITIVE_COST,
  missingRestSlot: PROHIBITIVE_COST,
  missingShiftSlot: PROHIBITIVE_COST,
};

/** Each costs more than the hourly gap it would fill, so a preference is broken only for a real shortage. */
export const RELAXED_COSTS = {
  overtimeSlot: 1.2,
  secondShift: 2.5,
  missingRestSlot: 1.3,
  missingShiftSlot: 1.5,
};

// Preferences that are small beside the hourly gaps: fewer shifts, days off, an even spread, lower pay.
const SHIFT_COST = 0.1;
const SIXTH_SHIFT_COST = 0.08;
const SEVENTH_SHIFT_COST = 0.55;
const SQUARED_SLOTS_COST = 0.0003;
const RELATIVE_PAY_COST = 0.03;

// There are more ways to cover a day with many shifts than with few, so a hot search would drift to too many.
const SHIFT_COST_PER_TEMPERATURE = 3;

/** Returns how many of `addedSlots` lie above `limit` when `usedSlots` come before them. */
const countSlotsOverLimit = (usedSlots, addedSlots, limit) =>
  usedSlots + addedSlots <= limit ? 0 : Math.min(addedSlots, usedSlots + addedSlots - limit);

const countFirstWorkweekSlots = ({ workweekBoundary }, start, end) =>
  end <= workweekBoundary ? end - start : Math.max(0, workweekBoundary - start);

/** Counts the slots of [start, end) that would lie above the weekly `limit` if they replaced `shift`. */
const countSlotsOverWeeklyLimit = (shift, start, end, limit) => {
  const { worker } = shift;
  const replacedFirst = countFirstWorkweekSlots(worker, shift.start, shift.end);
  const replacedSecond = shift.end - shift.start - replacedFirst;
  const addedFirst = countFirstWorkweekSlots(worker, start, end);
  return (
    countSlotsOverLimit(worker.firstWorkweekSlots - replacedFirst, addedFirst, limit) +
    countSlotsOverLimit(worker.secondWorkweekSlots - replacedSecond, end - start - addedFirst, limit)
  );
};

/** Returns what it costs for `shift` to span [start, end), given its worker's other shifts. An empty span costs 0. */
export const getAssignmentCost = ({ rules, costs, temperature }, shift, start, end) => {
  const { worker, day } = shift;
  const length = end - start;
  if (length === 0) return 0;
  if (length < 0 || length > rules.maxShiftSlots || start < day.start || start >= day.end) return Infinity;
  if (end > worker.freeUntil[start]) return Infinity;

  let cost = SHIFT_COST + SHIFT_COST_PER_TEMPERATURE * temperature;
  cost += costs.missingShiftSlot * Math.max(0, shift.preferredLength - length);
  if (worker.isOpen) return cost;

  let otherDaySlots = 0;
  for (const other of shift.neighbors) {
    if (other.start === other.end) continue;
    const restSlots = Math.max(other.start - end, start - other.end);
    // Shifts that touch would be one shift, and could exceed maxShiftSlots.
    if (restSlots <= 0) return Infinity;
    if (other.day === day) otherDaySlots += other.end - other.start;
    else cost += costs.missingRestSlot * Math.max(0, rules.restSlots - restSlots);
  }
  if (otherDaySlots + length > rules.maxShiftSlots) return Infinity;
  if (shift.isSecond) cost += costs.secondShift;

  const overtimeSlots =
    countSlotsOverWeeklyLimit(shift, start, end, rules.regularWeekSlots) +
    countSlotsOverLimit(otherDaySlots, length, rules.regularDaySlots);
  if (overtimeSlots > 0) {
    if (!rules.allowOvertime || countSlotsOverWeeklyLimit(shift, start, end, rules.maxWeekSlots) > 0) return Infinity;
    cost += costs.overtimeSlot * overtimeSlots;
  }

  const otherShiftCount = worker.shiftCount - Math.sign(shift.end - shift.start);
  if (otherShiftCount >= 5) cost += otherShiftCount === 5 ? SIXTH_SHIFT_COST : SEVENTH_SHIFT_COST;

  const otherSlots = worker.scheduledSlots - (shift.end - shift.start);
  const spreadCost = SQUARED_SLOTS_COST * length * (2 * otherSlots + length);
  return cost + spreadCost + RELATIVE_PAY_COST * worker.relativePay * length;
};

/** Sets the span of `shift` and updates its worker's totals. */
export const setShiftSpan = (shift, start, end) => {
  const { worker } = shift;
  const lengthChange = end - start - (shift.end - shift.start);
  const firstWorkweekChange =
    countFirstWorkweekSlots(worker, start, end) - countFirstWorkweekSlots(worker, shift.start, shift.end);
  worker.shiftCount += Math.sign(end - start) - Math.sign(shift.end - shift.start);
  worker.scheduledSlots += lengthChange;
  worker.firstWorkweekSlots += firstWorkweekChange;
  worker.secondWorkweekSlots += lengthChange - firstWorkweekChange;
  shift.start = start;
  shift.end = end;
};
