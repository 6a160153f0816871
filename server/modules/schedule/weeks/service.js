import { getBusinessDate } from "#core/common/time.js";
import { getDatesSpan, getWeekPeriod } from "#core/schedule/localTime.js";
import { summarizeWeek } from "#core/schedule/weekSummary.js";
import { loadPayRates } from "../../people/rates/service.js";
import { listForecastDays } from "../forecasts/service.js";
import { EDIT_PERMISSION } from "../permissions.js";
import { convertToRange, loadRoster, notifyEmployees } from "../roster/service.js";
import { lockSchedule } from "../shifts/queries.js";
import { deleteBatch, publishDraftShifts, queryWeekState, upsertMinimumCrew } from "./queries.js";

export const getWeekRange = (restaurant, weekStart) =>
  convertToRange(getDatesSpan(getWeekPeriod(weekStart), restaurant));

/** Lists the restaurant's own shifts that start within the roster's dates. */
export const listRestaurantShifts = ({ restaurant, dayStarts, shifts }) =>
  shifts.filter(({ nodeId, start }) => nodeId === restaurant.id && start >= dayStarts[0] && start < dayStarts.at(-1));

/** Loads a week's roster with its forecasts, pay rates and settings. */
export const loadWeek = async (context, { nodeId, weekStart }) => {
  const restaurant = context.scope.requireRestaurant(nodeId);
  const period = getWeekPeriod(weekStart);
  const roster = await loadRoster(context, restaurant, period);
  const payRatesById = await loadPayRates(
    context,
    roster.employees.map((employee) => employee.id),
  );
  const today = getBusinessDate(context.now, restaurant);
  return {
    ...roster,
    ...(await queryWeekState(context.db, { nodeId, weekStart, today, now: context.now })),
    weekStart,
    employees: roster.employees.map((employee) => ({ ...employee, payRates: payRatesById.get(employee.id) })),
    forecasts: await listForecastDays(context, { nodeId, ...period }),
  };
};

const presentShift = ({ voidedAt, voidReason, ...shift }) => ({
  ...shift,
  start: new Date(shift.start),
  end: new Date(shift.end),
});

const readSchedulerWeek = async (context, { nodeId, weekStart }) => {
  const week = await loadWeek(context, { nodeId, weekStart });
  const summary = summarizeWeek(week, { includeCost: context.hasPermission("people.pay") });
  return {
    nodeId,
    weekStart,
    shifts: listRestaurantShifts(week).map((shift) => ({
      warnings: summary.listWarnings(shift),
      ...presentShift(shift),
    })),
    employees: week.employees.map(({ id, name, position, otherPositions, availability, timeOff, isActive }) => ({
      id,
      name,
      position,
      otherPositions,
      availability,
      timeOff,
      isActive,
      ...summary.getEmployeeHours(id),
    })),
    days: summary.days,
    totals: summary.totals,
    minimumCrew: week.minimumCrew,
    undoableKind: week.undoableKind,
    requestCount: week.requestCount,
  };
};

const readPublishedWeek = async (context, { nodeId, weekStart }) => {
  const roster = await loadRoster(context, context.scope.requireRestaurant(nodeId), getWeekPeriod(weekStart));
  const shifts = listRestaurantShifts(roster).filter((shift) => shift.published);
  const employeeIds = new Set(shifts.map((shift) => shift.employeeId));
  return {
    nodeId,
    weekStart,
    shifts: shifts.map(presentShift),
    employees: roster.employees
      .filter(({ id }) => employeeIds.has(id))
      .map(({ id, name, position }) => ({ id, name, position })),
  };
};

/** A scheduler gets drafts, warnings and figures, with cost if they may see pay. Others get published shifts only. */
export const readWeek = (context, query) =>
  context.hasPermission(EDIT_PERMISSION) ? readSchedulerWeek(context, query) : readPublishedWeek(context, query);

/** Publishes the week's drafts and tells the employees who have one. */
export const publishWeek = async (context, { nodeId, weekStart }) => {
  const restaurant = context.scope.requireRestaurant(nodeId);
  await lockSchedule(context.db);
  const shifts = await publishDraftShifts(context.db, { nodeId, range: getWeekRange(restaurant, weekStart) });
  await deleteBatch(context.db, { nodeId, weekStart });
  if (shifts.length > 0) {
    context.recordChange({
      kind: "shift",
      action: "publish",
      nodeId,
      label: weekStart,
      after: { shiftCount: shifts.length },
    });
    await notifyEmployees(
      context,
      shifts.map((shift) => shift.employeeId),
      {
        kind: "schedulePublished",
        nodeId,
        params: { restaurant: restaurant.name, date: weekStart },
      },
    );
  }
  return { ...(await readWeek(context, { nodeId, weekStart })), publishedCount: shifts.length };
};

export const saveMinimumCrew = async (context, { nodeId, minimumCrew }) => {
  const { name } = context.scope.requireRestaurant(nodeId);
  const after = { nodeId, minimumCrew: minimumCrew.filter(({ count }) => count > 0) };
  const { previousMinimumCrew } = await upsertMinimumCrew(context.db, after);
  const before = { nodeId, minimumCrew: previousMinimumCrew ?? [] };
  context.recordChange({ kind: "forecast", action: "minimumCrew", nodeId, label: name, before, after });
  return after;
};
