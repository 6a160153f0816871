// Simulated annealing over a fixed set of candidate shifts. A candidate whose start equals its end is unused.
import { groupBy } from "../../common/collections.js";
import { getAssignmentCost, setShiftSpan } from "./assignment.js";
import { adaptCrewCost, changeCrew, changeHeadcount } from "./coverage.js";

const TEMPERATURE_STEP_COUNT = 200;

const END_OFFSETS = [-2, -1, -1, 1, 1, 2];

const pickInteger = (random, count) => Math.floor(random() * count);

const pickElement = (random, values) => values[pickInteger(random, values.length)];

const isAccepted = ({ random, temperature }, costChange) =>
  costChange <= 0 || (costChange < 12 * temperature && random() < Math.exp(-costChange / temperature));

const getAssignmentChange = (search, shift, start, end) => {
  const cost = getAssignmentCost(search, shift, start, end);
  return cost === Infinity ? cost : cost - getAssignmentCost(search, shift, shift.start, shift.end);
};

const applyCrewSpan = (coverage, shift, start, end) =>
  changeCrew(coverage, shift.position, start, shift.start) + changeCrew(coverage, shift.position, shift.end, end);

const revertCrewSpan = (coverage, shift, start, end) => {
  changeCrew(coverage, shift.position, shift.start, start);
  changeCrew(coverage, shift.position, end, shift.end);
};

/** Moves the ends of one shift. Only the slots between the old and the new ends are evaluated. */
const trySpan = (search, shift, start, end) => {
  const { coverage } = search;
  let costChange = getAssignmentChange(search, shift, start, end);
  if (costChange === Infinity) return;
  if (shift.start === shift.end) setShiftSpan(shift, start, start);

  costChange += changeHeadcount(coverage, start, shift.start) + changeHeadcount(coverage, shift.end, end);
  costChange += applyCrewSpan(coverage, shift, start, end);
  if (isAccepted(search, costChange)) {
    setShiftSpan(shift, start, end);
  } else {
    changeHeadcount(coverage, shift.start, start);
    changeHeadcount(coverage, end, shift.end);
    revertCrewSpan(coverage, shift, start, end);
  }
};

/** Divides the slots of two workers' shifts differently between them. The headcount stays the same. */
const tryExchange = (search, first, firstStart, firstEnd, second, secondStart, secondEnd) => {
  const { coverage } = search;
  let costChange = getAssignmentChange(search, second, secondStart, secondEnd);
  if (costChange < Infinity) costChange += getAssignmentChange(search, first, firstStart, firstEnd);
  if (costChange === Infinity) return;

  costChange += applyCrewSpan(coverage, first, firstStart, firstEnd);
  costChange += applyCrewSpan(coverage, second, secondStart, secondEnd);
  if (isAccepted(search, costChange)) {
    setShiftSpan(first, firstStart, firstEnd);
    setShiftSpan(second, secondStart, secondEnd);
  } else {
    revertCrewSpan(coverage, first, firstStart, firstEnd);
    revertCrewSpan(coverage, second, secondStart, secondEnd);
  }
};

/** Moves the end of `first` and the start of `second`. Only their old and new gap or overlap changes the headcount. */
const tryHandover = (search, first, firstEnd, second, secondStart) => {
  const { coverage } = search;
  let costChange = getAssignmentChange(search, second, secondStart, second.end);
  if (costChange < Infinity) costChange += getAssignmentChange(search, first, first.start, firstEnd);
  if (costChange === Infinity) return;

  costChange += changeHeadcount(coverage, first.end, second.start) + changeHeadcount(coverage, secondStart, firstEnd);
  costChange += changeCrew(coverage, first.position, first.end, firstEnd);
  costChange += changeCrew(coverage, second.position, secondStart, second.start);
  if (isAccepted(search, costChange)) {
    setShiftSpan(first, first.start, firstEnd);
    setShiftSpan(second, secondStart, second.end);
  } else {
    changeHeadcount(coverage, firstEnd, secondStart);
    changeHeadcount(coverage, second.start, first.end);
    changeCrew(coverage, first.position, firstEnd, first.end);
    changeCrew(coverage, second.position, second.start, secondStart);
  }
};

/** Gives the time from the start of `first` to the end of `second` to `first` alone, or divides it at a new slot. */
const tryMergeOrSplit = (search, first, second) => {
  const { random } = search;
  const { start, preferredLength } = first;
  const { end } = second;
  if (end - start <= preferredLength || (second.start < end && random() < 0.3)) {
    tryHandover(search, first, end, second, end);
  } else {
    // The two parts overlap where one would otherwise be too short.
    const firstEnd = start + preferredLength + pickInteger(random, Math.max(1, end - start - 2 * preferredLength + 1));
    tryHandover(search, first, firstEnd, second, Math.min(firstEnd, end - preferredLength));
  }
};

const tryPosition = (search, shift, position) => {
  const { coverage } = search;
  const { start, end } = shift;
  const costChange = changeCrew(coverage, shift.position, end, start) + changeCrew(coverage, position, start, end);
  if (isAccepted(search, costChange)) {
    shift.position = position;
  } else {
    changeCrew(coverage, position, end, start);
    changeCrew(coverage, shift.position, start, end);
  }
};

const tryNewShift = (search, shift) => {
  const { random, rules } = search;
  const { day, preferredLength } = shift;
  const start = day.start + pickInteger(random, day.end - day.start);
  const length = preferredLength + pickInteger(random, rules.maxShiftSlots - preferredLength + 1);
  shift.position = pickElement(random, shift.worker.positions);
  trySpan(search, shift, start, Math.min(start + length, shift.worker.freeUntil[start]));
};

const trySingleMove = (search, shift) => {
  const { random } = search;
  const { start, end } = shift;
  const offset = pickElement(random, END_OFFSETS);
  const choice = random();
  if (choice < 0.42) trySpan(search, shift, start + offset, end);
  else if (choice < 0.84) trySpan(search, shift, start, end + offset);
  else if (choice < 0.95) trySpan(search, shift, start + offset, end + offset);
  else if (choice < 0.97) trySpan(search, shift, start, start);
  else tryPosition(search, shift, pickElement(random, shift.worker.positions));
};

const tryPairMove = (search, first, second) => {
  const { random } = search;
  if (first.worker === second.worker) return;
  // An unused shift is treated as an empty one that follows `first`, so it can take over all or part of `first`.
  if (second.start === second.end) setShiftSpan(second, first.end, first.end);

  if (random() < 0.35) {
    tryExchange(search, first, second.start, second.end, second, first.start, first.end);
  } else if (Math.abs(first.end - second.start) < first.preferredLength) {
    tryMergeOrSplit(search, first, second);
  } else {
    tryExchange(search, first, first.start, second.end, second, second.start, first.end);
  }
};

/** A shift that runs to the end of its day hands over to one of the next day's. */
const pickPartner = (random, shift, dayShifts, nextDayShifts) =>
  pickElement(random, nextDayShifts && shift.end >= shift.day.end && random() < 0.5 ? nextDayShifts : dayShifts);

/** Improves `shifts` in place, cooling quadratically from `initialTemperature` to nearly 0. */
export const annealShifts = ({ coverage, rules, random }, shifts, { costs, moveCount, initialTemperature }) => {
  const shiftsPerDay = [...groupBy(shifts, (shift) => shift.day).values()];
  const search = { coverage, rules, random, costs, temperature: initialTemperature };
  for (let step = 0; step < TEMPERATURE_STEP_COUNT; step += 1) {
    search.temperature = initialTemperature * (1 - step / TEMPERATURE_STEP_COUNT) ** 2;
    adaptCrewCost(coverage, search.temperature);
    for (let move = 0; move < moveCount / TEMPERATURE_STEP_COUNT; move += 1) {
      const dayIndex = pickInteger(random, shiftsPerDay.length);
      const shift = pickElement(random, shiftsPerDay[dayIndex]);
      if (shift.start === shift.end) tryNewShift(search, shift);
      else if (random() < 0.5) trySingleMove(search, shift);
      else tryPairMove(search, shift, pickPartner(random, shift, shiftsPerDay[dayIndex], shiftsPerDay[dayIndex + 1]));
    }
  }
};
