import { isDeepStrictEqual } from "node:util";
import { findPayRate } from "#core/people/payRates.js";
import { SCHEDULE_LIMITS } from "#core/schedule/limits.js";
import { createScheduleProblem } from "../problems.js";
import { lockSchedule } from "../shifts/queries.js";
import { saveBatch } from "./batches.js";
import { listRestaurantShifts, loadWeek, readWeek } from "./service.js";
import { solveInWorker } from "./solverPool.js";

const requireSolvableSize = ({ employees, forecasts, minimumCrew }) => {
  const peakDemand = Math.max(...forecasts.flatMap((forecast) => forecast.hoursNeeded));
  const crewSize = minimumCrew.reduce((total, { count }) => total + count, 0);
  const { solverEmployees: maxEmployeeCount, solverHourlyDemand: maxHourlyDemand } = SCHEDULE_LIMITS;
  if (employees.length > maxEmployeeCount || Math.max(peakDemand, crewSize) > maxHourlyDemand) {
    throw createScheduleProblem("schedule_too_large", { maxEmployeeCount, maxHourlyDemand });
  }
};

/** Returns the solver's `input`, and the earlier auto-scheduled drafts that its result replaces. */
const loadSolverInput = async (context, { nodeId, weekStart, allowOvertime }, notBefore) => {
  const week = await loadWeek(context, { nodeId, weekStart });
  const { id, timezone, dayStart, dailyOvertime } = week.restaurant;
  const replacedShifts = new Set(
    listRestaurantShifts(week).filter(
      (shift) => shift.source === "auto" && !shift.published && shift.start >= notBefore,
    ),
  );
  const input = {
    restaurant: { id, timezone, dayStart, dailyOvertime },
    weekStart,
    allowOvertime,
    notBefore,
    minimumCrew: week.minimumCrew,
    forecasts: week.forecasts.map(({ hoursNeeded }) => ({ hoursNeeded })),
    shifts: week.shifts.filter((shift) => !replacedShifts.has(shift)),
    employees: week.employees
      .filter((employee) => employee.isActive)
      .map((employee) => ({ ...employee, payRate: findPayRate(employee.payRates, { date: weekStart, nodeId }) })),
  };
  requireSolvableSize(input);
  return { input, replacedShifts: [...replacedShifts] };
};

/** Reads the week and solves it. No database connection is held while the solver runs. */
export const solveWeek = async ({ runAsCaller, body }) => {
  const { input } = await runAsCaller((context) =>
    loadSolverInput(context, body, body.skipPast ? context.now.getTime() : -Infinity),
  );
  return { input, shifts: await solveInWorker(input) };
};

/** Saves a solveWeek result as drafts, unless anything that the hard rules depend on changed meanwhile. */
export const saveSolvedWeek = async (context, body, solution) => {
  await lockSchedule(context.db);
  const { input, replacedShifts } = await loadSolverInput(context, body, solution.input.notBefore);
  const hasChanged = ["restaurant", "employees", "shifts"].some(
    (key) => !isDeepStrictEqual(input[key], solution.input[key]),
  );
  if (hasChanged) throw createScheduleProblem("schedule_changed", { current: await readWeek(context, body) });

  const shifts = solution.shifts.map((shift) => ({ ...shift, source: "auto" }));
  await saveBatch(context, {
    restaurant: input.restaurant,
    weekStart: body.weekStart,
    kind: "auto",
    shifts,
    replacedShifts,
  });
  return { ...(await readWeek(context, body)), addedCount: shifts.length };
};
