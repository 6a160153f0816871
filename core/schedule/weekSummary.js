import { groupBy, indexBy } from "../common/collections.js";
import { calculatePercent, roundAmount, sumDecimals } from "../common/decimal.js";
import { getBusinessDate } from "../common/time.js";
import { sumGross, sumHours } from "../payroll/pay.js";
import { explainGap } from "./gaps.js";
import { getWeekPeriod } from "./localTime.js";
import { calculatePlannedPay } from "./plannedPay.js";
import { sumScheduledHours } from "./scheduledHours.js";
import { listShiftWarnings } from "./warnings.js";

const sumAmounts = (days, key) => roundAmount(sumDecimals(days.map((day) => day[key] ?? 0)));

const listWeekPieces = (week, employee) => {
  const { from, to } = getWeekPeriod(week.weekStart);
  const pieces = calculatePlannedPay(week, employee, week.shiftsByEmployeeId.get(employee.id) ?? []);
  return pieces.filter(({ date }) => from <= date && date <= to);
};

const summarizeCost = (pieces, sales) => ({
  laborCost: sumGross(pieces),
  laborPct: calculatePercent(sumGross(pieces), sales ?? 0),
  hoursWithoutRate: sumHours(pieces.filter((piece) => piece.rateCents === null)).hours,
});

const summarizeDays = (week, shifts, pieces, { includeCost }) => {
  const sumDays = (spans) => sumScheduledHours(spans, week.restaurant, getWeekPeriod(week.weekStart));
  const assignedDays = sumDays(shifts.filter((shift) => shift.employeeId));
  const openDays = sumDays(shifts.filter((shift) => !shift.employeeId));
  return week.forecasts.map((forecast, index) => {
    const { date, sales, totalHours: neededHours } = forecast;
    const scheduledHours = assignedDays[index].totalHours;
    const dayPieces = pieces.filter((piece) => piece.date === date);
    return {
      date,
      forecast,
      sales,
      neededHours,
      scheduledHours,
      openHours: openDays[index].totalHours,
      overtimeHours: sumHours(dayPieces).overtimeHours,
      hoursScheduled: assignedDays[index].hoursScheduled,
      coveragePct: calculatePercent(scheduledHours, neededHours),
      gap: explainGap(week, { forecast, scheduledHours, shifts: shifts.filter((shift) => shift.date === date) }),
      ...(includeCost && summarizeCost(dayPieces, sales)),
    };
  });
};

const summarizeTotals = (days, { includeCost }) => {
  const keys = ["sales", "neededHours", "scheduledHours", "openHours", "overtimeHours"];
  if (includeCost) keys.push("laborCost", "hoursWithoutRate");
  const totals = Object.fromEntries(keys.map((key) => [key, sumAmounts(days, key)]));
  if (!includeCost) return totals;
  // A day with no forecast has unknown sales, not zero sales, so its cost stays out of the ratio.
  const forecastDays = days.filter((day) => day.sales !== null);
  const forecastLaborCost = sumAmounts(forecastDays, "laborCost");
  return { ...totals, forecastLaborCost, laborPct: calculatePercent(forecastLaborCost, totals.sales) };
};

/**
 * Works out what a scheduler sees of `week`: the figures of each day, their totals, each employee's hours at all
 * restaurants, and the warnings of each shift.
 */
export const summarizeWeek = (week, options) => {
  const { restaurant } = week;
  const isHere = ({ nodeId }) => nodeId === restaurant.id;
  const employeesById = indexBy(week.employees);
  const piecesByEmployeeId = new Map(week.employees.map((employee) => [employee.id, listWeekPieces(week, employee)]));
  const days = summarizeDays(
    week,
    week.shifts.filter(isHere),
    [...piecesByEmployeeId.values()].flat().filter(isHere),
    options,
  );

  const getEmployeeHours = (employeeId) => {
    const pieces = piecesByEmployeeId.get(employeeId);
    const piecesByIsHere = groupBy(pieces, isHere);
    return {
      hours: sumHours(piecesByIsHere.get(true) ?? []).hours,
      hoursElsewhere: sumHours(piecesByIsHere.get(false) ?? []).hours,
      overtimeHours: sumHours(pieces).overtimeHours,
    };
  };
  const listWarnings = (shift) => {
    if (!shift.employeeId) return [];
    const otherShifts = week.shiftsByEmployeeId.get(shift.employeeId).filter((other) => other !== shift);
    // Overtime on the morning after an overnight shift is shown on that day's own shift, if there is one.
    const lastDate = getBusinessDate(shift.end - 1, restaurant);
    const dates = otherShifts.some((other) => other.date === lastDate) ? [shift.date] : [shift.date, lastDate];
    const hasOvertime = piecesByEmployeeId
      .get(shift.employeeId)
      .some((piece) => isHere(piece) && dates.includes(piece.date) && piece.overtimeCentihours > 0);
    return listShiftWarnings(restaurant, employeesById.get(shift.employeeId), shift, { otherShifts, hasOvertime });
  };
  return { days, totals: summarizeTotals(days, options), getEmployeeHours, listWarnings };
};
