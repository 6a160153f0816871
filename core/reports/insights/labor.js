import Big from "big.js";
import { groupBy } from "../../common/collections.js";
import { roundAmount } from "../../common/decimal.js";
import { getBusinessDate, getWeekday } from "../../common/time.js";
import { calculatePayPieces, sumHours } from "../../payroll/pay.js";
import { isSpanRunning } from "../../time-clock/punchOrder.js";

const MIN_DAYS_PER_WEEKDAY = 2;
const MIN_STAFFING_RATIO = 1.1;
const MIN_EXCESS_HOURS = 4;
const MIN_OVERTIME_HOURS = 0.5;

// Every field has two decimals. Whole hundredths are exact in a Number, and much faster than Big over a chain's days.
const sumField = (rows, key) =>
  new Big(rows.reduce((total, row) => total + Math.round(row[key] * 100), 0)).times("0.01");

/** Returns a Map from node id to its average labor cost per hour. A restaurant with no pay rates is absent. */
export const calculateHourlyCosts = (laborDays) => {
  const paidDays = laborDays.filter((day) => Number(day.cost) > 0);
  return new Map(
    [...groupBy(paidDays, (day) => day.nodeId)].map(([nodeId, days]) => [
      nodeId,
      roundAmount(sumField(days, "cost").div(sumField(days, "hours"))),
    ]),
  );
};

const priceHours = (hours, hourlyCost) => (hourlyCost === null ? null : roundAmount(hours.times(hourlyCost)));

const compareWeekdays = (days, salesPerLaborHour) =>
  [...groupBy(days, (day) => getWeekday(day.date))]
    .filter(([, group]) => group.length >= MIN_DAYS_PER_WEEKDAY)
    .map(([weekday, group]) => ({
      weekday,
      hours: sumField(group, "hours"),
      neededHours: sumField(group, "sales").div(salesPerLaborHour).round(2),
    }));

/** `days` are `{ nodeId, date, hours, sales }`. Need is the day's actual sales divided by `salesPerLaborHour`. */
export const findOverstaffing = (days, { nodesById, hourlyCosts }) => {
  const restaurants = [...groupBy(days, (day) => day.nodeId)].map(([nodeId, nodeDays]) => {
    const { salesPerLaborHour } = nodesById.get(nodeId);
    return { nodeId, salesPerLaborHour, weekdays: compareWeekdays(nodeDays, salesPerLaborHour) };
  });
  const insights = restaurants.flatMap(({ nodeId, salesPerLaborHour, weekdays }) => {
    const overstaffed = weekdays
      .filter(({ hours, neededHours }) => hours.gt(neededHours.times(MIN_STAFFING_RATIO)))
      .map(({ weekday, hours, neededHours }) => ({
        weekday,
        hours: roundAmount(hours),
        neededHours: roundAmount(neededHours),
        excessHours: roundAmount(hours.minus(neededHours)),
      }))
      .sort((left, right) => right.excessHours - left.excessHours);
    const excessHours = sumField(overstaffed, "excessHours");
    if (excessHours.lt(MIN_EXCESS_HOURS)) return [];
    const hourlyCost = hourlyCosts.get(nodeId) ?? null;
    const params = { excessHours: roundAmount(excessHours), weekdays: overstaffed, salesPerLaborHour, hourlyCost };
    return { nodeId, amount: priceHours(excessHours, hourlyCost), params };
  });
  return { hasData: restaurants.some(({ weekdays }) => weekdays.length > 0), insights };
};

/**
 * Returns `{ nodeId, hours }` for each restaurant at which working the rest of `shifts` (in time order) would add
 * overtime to what `employee` has earned by `now`. The payroll's rules class the hours.
 */
export const projectOvertime = (employee, shifts, { rules, now }) => {
  const workedSpans = employee.spans.map((span) =>
    span.end === null && isSpanRunning(span, now) ? { ...span, end: now } : span,
  );
  const plannedSpans = shifts.map(({ nodeId, start, end }) => {
    const node = rules.nodesById.get(nodeId);
    const punches = [{ date: getBusinessDate(start, node), dayStart: node.dayStart }];
    return { nodeId, start: Math.max(start, now), end, breaks: [], punches };
  });
  const [workedPieces, projectedPieces] = [workedSpans, [...workedSpans, ...plannedSpans]].map((spans) =>
    calculatePayPieces({ nodeId: employee.nodeId, rates: [], spans }, rules),
  );
  const sumOvertime = (pieces, nodeId) => sumHours(pieces.filter((piece) => piece.nodeId === nodeId)).overtimeHours;
  return [...new Set(shifts.map((shift) => shift.nodeId))]
    .map((nodeId) => ({
      nodeId,
      hours: roundAmount(new Big(sumOvertime(projectedPieces, nodeId)).minus(sumOvertime(workedPieces, nodeId))),
    }))
    .filter(({ hours }) => Number(hours) >= MIN_OVERTIME_HOURS);
};

/**
 * `projections` are `{ nodeId, name, hours }`. The amount is the half-time premium at the restaurant's average hourly
 * cost: a person's own rate could be derived from it otherwise.
 */
export const findUpcomingOvertime = (projections, hourlyCosts) =>
  [...groupBy(projections, (projection) => projection.nodeId)].map(([nodeId, group]) => {
    const overtimeHours = sumField(group, "hours");
    const hourlyCost = hourlyCosts.get(nodeId) ?? null;
    const employees = group.map(({ name, hours }) => ({ name, hours })).sort((left, right) => right.hours - left.hours);
    const params = { overtimeHours: roundAmount(overtimeHours), hourlyCost, employees };
    return { nodeId, amount: priceHours(overtimeHours.div(2), hourlyCost), params };
  });
