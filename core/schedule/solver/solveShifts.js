import { createRandom } from "../../common/random.js";
import { annealShifts } from "./anneal.js";
import { RELAXED_COSTS, STRICT_COSTS } from "./assignment.js";
import { createOpenShifts, createWorkerShifts } from "./candidates.js";
import { changeCrew, createCoverage, enforceDayMinimum, isNearMiss, isUnderstaffed } from "./coverage.js";

/**
 * Times are half-hour slots from the start of the week. A span is `{ start, end }`, with `end` excluded.
 * @typedef {object} ShiftProblem
 * @property {number[]} demand People needed in each hour, not rounded.
 * @property {number[]} dayBoundaries The first slot of each day, then the slot count.
 * @property {number} firstSlot No open shift starts before it.
 * @property {number[][]} crewMinimums The fewest people in each hour, per position index.
 * @property {{ start, end, position }[]} fixedShifts The restaurant's shifts that stay. They may be off the grid.
 * @property {Worker[]} workers
 * @property {{ maxShiftSlots, preferredShiftSlots, restSlots, regularDaySlots, regularWeekSlots, maxWeekSlots,
 *   allowOvertime }} rules
 *
 * @typedef {object} Worker
 * @property {object[]} freeSpans Where availability and time off allow a shift. They must not touch.
 * @property {number[]} positions Indexes into `crewMinimums`, or NO_POSITION. The main position comes first.
 * @property {object[]} [commitments] The spans of the worker's fixed shifts, at any restaurant.
 * @property {number} [scheduledSlots] Their length within the week.
 * @property {number} [workweekBoundary] The slot at which the worker's next workweek starts.
 * @property {number} [firstWorkweekSlots] Fixed slots in the workweek before that boundary.
 * @property {number} [secondWorkweekSlots] Fixed slots in the workweek after it.
 * @property {number} [relativePay] From -1 to 1, where 0 is the team's average rate.
 */

const SEED = 1;

// The move count grows with the square root of the candidate count: a large team has many equally good schedules.
const MOVE_COUNT_FACTOR = 120000;

/** Puts workers back in their main position wherever no crew minimum depends on the other one. */
const restoreMainPositions = (coverage, shifts) => {
  for (const shift of shifts) {
    const { start, end, worker } = shift;
    const isNeeded = changeCrew(coverage, shift.position, end, start) > 0;
    if (!isNeeded) shift.position = worker.positions[0];
    changeCrew(coverage, shift.position, start, end);
  }
};

/**
 * Returns the shifts to add, as `{ workerIndex, start, end, position }`. `workerIndex` is null for an open shift.
 * The seed and the move count are fixed, so the same `problem` always gives the same result.
 * @param {ShiftProblem} problem
 * @param {number} [options.effort] Scales the move count. The hard rules hold at any effort.
 */
export const solveShifts = (problem, { effort = 1 } = {}) => {
  const coverage = createCoverage(problem);
  const state = { coverage, rules: problem.rules, random: createRandom(SEED) };
  const runPass = (shifts, { costs, initialTemperature, moveShare }) => {
    const moveCount = effort * moveShare * MOVE_COUNT_FACTOR * Math.sqrt(shifts.length);
    annealShifts(state, shifts, { costs, initialTemperature, moveCount });
  };
  const listUnderstaffedDays = () => coverage.days.filter((day) => isUnderstaffed(coverage, day));
  const workerShifts = createWorkerShifts(problem, coverage);
  const firstShifts = workerShifts.filter((shift) => !shift.isSecond);

  // Pass 1 keeps every preference. With enough staff the other passes have nothing to do.
  runPass(firstShifts, { costs: STRICT_COSTS, initialTemperature: 1, moveShare: 1 });

  // Pass 2 accepts larger hourly gaps on days that are just under their tolerance.
  const nearMissDays = coverage.days.filter(isNearMiss);
  nearMissDays.forEach(enforceDayMinimum);
  const nearMissShifts = firstShifts.filter((shift) => nearMissDays.includes(shift.day));
  runPass(nearMissShifts, { costs: STRICT_COSTS, initialTemperature: 0.5, moveShare: 0.15 });

  // Pass 3 allows second shifts, short shifts, short rest and overtime.
  if (listUnderstaffedDays().length > 0) {
    runPass(workerShifts, { costs: RELAXED_COSTS, initialTemperature: 0.3, moveShare: 0.25 });
  }

  // Pass 4 leaves the workers as they are, and fits open shifts to what is still missing.
  const openShifts = listUnderstaffedDays().flatMap((day) => createOpenShifts(problem, coverage, day));
  runPass(openShifts, { costs: STRICT_COSTS, initialTemperature: 2, moveShare: 0.3 });

  const usedShifts = [...workerShifts, ...openShifts].filter((shift) => shift.start < shift.end);
  restoreMainPositions(coverage, usedShifts);
  return usedShifts.map(({ worker, start, end, position }) => ({
    workerIndex: worker.isOpen ? null : worker.index,
    start,
    end,
    position,
  }));
};
