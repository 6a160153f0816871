import Big from "big.js";
import { groupBy } from "../common/collections.js";
import { checkAssignment } from "./warnings.js";

const TOLERANCE = "0.1";

// Half a step of the half-hour grid: no schedule can come nearer to a forecast than this.
const GRID_TOLERANCE_HOURS = "0.25";

const findObstacle = (week, employee, shift) => {
  const warnings = checkAssignment(week, employee, shift).filter((warning) => warning !== "longShift");
  if (warnings.includes("otherPosition")) return "otherPosition";
  const worksThatDay = (week.shiftsByEmployeeId.get(employee.id) ?? []).some((other) => other.date === shift.date);
  return warnings[0] ?? (worksThatDay ? "secondShift" : "free");
};

/** Counts the staff by what keeps them from the longest of `openShifts`. */
const explainOpenShifts = (week, openShifts) => {
  const staff = week.employees.filter((employee) => employee.isActive);
  if (staff.length === 0) return { reason: "noStaff" };
  const longestShift = openShifts.reduce((longest, shift) =>
    shift.end - shift.start > longest.end - longest.start ? shift : longest,
  );
  const staffByObstacle = groupBy(staff, (employee) => findObstacle(week, employee, longestShift));
  const obstacles = [...staffByObstacle].map(([code, employees]) => ({ code, count: employees.length }));
  return { reason: "openShifts", obstacles: obstacles.sort((left, right) => right.count - left.count) };
};

/** Returns `{ reason, obstacles? }` when a day has open shifts or is not within 10% of its forecast, else null. */
export const explainGap = (week, { forecast, scheduledHours, shifts }) => {
  const openShifts = shifts.filter((shift) => !shift.employeeId);
  if (openShifts.length > 0) return explainOpenShifts(week, openShifts);
  if (forecast.sales === null) return { reason: "noForecast" };

  const surplus = new Big(scheduledHours).minus(forecast.totalHours);
  if (surplus.abs().lte(new Big(forecast.totalHours).times(TOLERANCE))) return null;
  if (surplus.abs().lte(GRID_TOLERANCE_HOURS)) return { reason: "smallForecast" };
  if (surplus.lt(0)) return { reason: "understaffed" };
  const hasAutoShifts = shifts.some((shift) => shift.source === "auto");
  return { reason: hasAutoShifts && week.minimumCrew.length > 0 ? "minimumCrew" : "overstaffed" };
};
