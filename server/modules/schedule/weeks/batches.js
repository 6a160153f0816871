// A batch is the set of draft shifts that one auto-schedule or one copy adds to a week. The latest can be undone.
import { groupBy, indexBy } from "#core/common/collections.js";
import { addDays, countDaysBetween, getBusinessDate, HOUR_MS } from "#core/common/time.js";
import { SCHEDULE_LIMITS } from "#core/schedule/limits.js";
import { getWeekPeriod, moveShiftToDate } from "#core/schedule/localTime.js";
import { convertToSpan } from "#core/schedule/spans.js";
import { checkAssignment } from "#core/schedule/warnings.js";
import { createId } from "#server/platform/ids.js";
import { createScheduleProblem } from "../problems.js";
import { loadRoster } from "../roster/service.js";
import { lockSchedule } from "../shifts/queries.js";
import { deleteBatch, deleteBatchShifts, deleteShifts, insertDraftShifts, upsertBatch } from "./queries.js";
import { getWeekRange, listRestaurantShifts, readWeek } from "./service.js";

const OPENING_WARNINGS = ["inactive", "overlap", "timeOff"];

const convertToDraft = (restaurant, { employeeId, start, end, position, note = "", source }) => ({
  employeeId,
  date: getBusinessDate(start, restaurant),
  start: new Date(start),
  end: new Date(end),
  position,
  note,
  source,
});

/** Returns `shifts`, with those open that their employee can no longer work. */
const openConflictingShifts = (roster, shifts) => {
  const employeesById = indexBy(roster.employees);
  const shiftsByEmployeeId = new Map(roster.shiftsByEmployeeId);
  return shifts.map((values) => {
    const shift = { ...values, id: createId(), nodeId: roster.restaurant.id };
    const employee = employeesById.get(shift.employeeId);
    const warnings = employee ? checkAssignment({ ...roster, shiftsByEmployeeId }, employee, shift) : ["inactive"];
    if (warnings.some((warning) => OPENING_WARNINGS.includes(warning))) return { ...shift, employeeId: null };
    shiftsByEmployeeId.set(employee.id, [...(shiftsByEmployeeId.get(employee.id) ?? []), shift]);
    return shift;
  });
};

/** Deletes `replacedShifts`, inserts `shifts` as drafts, and keeps what undo needs. The schedule must be locked. */
export const saveBatch = async (context, { restaurant, weekStart, kind, shifts, replacedShifts = [] }) => {
  if (shifts.length === 0 && replacedShifts.length === 0) return;
  const batch = { id: createId(), nodeId: restaurant.id, weekStart, kind };
  const convertToDrafts = (spans) => spans.map((shift) => convertToDraft(restaurant, shift));
  await deleteShifts(
    context.db,
    replacedShifts.map((shift) => shift.id),
  );
  await insertDraftShifts(context.db, { nodeId: restaurant.id, batchId: batch.id }, convertToDrafts(shifts));
  await upsertBatch(context.db, { ...batch, replacedShifts: convertToDrafts(replacedShifts) });
  context.recordChange({
    kind: "shift",
    action: kind,
    nodeId: restaurant.id,
    label: weekStart,
    before: { shiftCount: replacedShifts.length },
    after: { shiftCount: shifts.length },
  });
};

/** Removes from `shifts` one equal shift for each of `existingShifts`. */
const subtractShifts = (shifts, existingShifts) => {
  const getKey = ({ employeeId, start, end, position }) => JSON.stringify([employeeId, start, end, position]);
  const existingByKey = groupBy(existingShifts, getKey);
  return shifts.filter((shift) => !existingByKey.get(getKey(shift))?.pop());
};

/** A clock change can lengthen a copy past the limit, or swallow a short one whole. */
const moveShifts = (shifts, dayCount, restaurant) =>
  shifts
    .map((shift) => {
      const { start, end } = convertToSpan(moveShiftToDate(shift, addDays(shift.date, dayCount), restaurant));
      return {
        ...shift,
        start,
        end: Math.min(end, start + SCHEDULE_LIMITS.manualShiftHours * HOUR_MS),
        source: "manual",
      };
    })
    .filter(({ start, end }) => start < end);

/** Copies a week's shifts, at the same wall-clock times, as drafts. Copying again adds nothing. */
export const copyWeek = async (context, { nodeId, weekStart, sourceWeekStart = addDays(weekStart, -7) }) => {
  const restaurant = context.scope.requireRestaurant(nodeId);
  await lockSchedule(context.db);
  const sourceShifts = listRestaurantShifts(await loadRoster(context, restaurant, getWeekPeriod(sourceWeekStart)));
  const roster = await loadRoster(context, restaurant, getWeekPeriod(weekStart));
  const existingShifts = listRestaurantShifts(roster);

  const movedShifts = moveShifts(sourceShifts, countDaysBetween(sourceWeekStart, weekStart), restaurant);
  const missingShifts = openConflictingShifts(roster, subtractShifts(movedShifts, existingShifts));
  // An earlier copy may have left the same shifts open.
  const shifts = subtractShifts(missingShifts, subtractShifts(existingShifts, movedShifts));
  await saveBatch(context, { restaurant, weekStart, kind: "copy", shifts });
  return { ...(await readWeek(context, { nodeId, weekStart })), addedCount: shifts.length };
};

/** Deletes the latest batch's shifts, except those edited since, and restores the drafts that it replaced. */
export const undoBatch = async (context, { nodeId, weekStart }) => {
  const restaurant = context.scope.requireRestaurant(nodeId);
  await lockSchedule(context.db);
  const batch = await deleteBatch(context.db, { nodeId, weekStart });
  if (!batch)
    throw createScheduleProblem("nothing_to_undo", { current: await readWeek(context, { nodeId, weekStart }) });

  const deletedCount = await deleteBatchShifts(
    context.db,
    { nodeId, range: getWeekRange(restaurant, weekStart) },
    batch.id,
  );
  const roster = await loadRoster(context, restaurant, getWeekPeriod(weekStart));
  const shifts = openConflictingShifts(roster, batch.replacedShifts.map(convertToSpan));
  await insertDraftShifts(
    context.db,
    { nodeId, batchId: null },
    shifts.map((shift) => convertToDraft(restaurant, shift)),
  );
  context.recordChange({
    kind: "shift",
    action: "undo",
    nodeId,
    label: weekStart,
    before: { shiftCount: deletedCount },
    after: { shiftCount: shifts.length },
  });
  return readWeek(context, { nodeId, weekStart });
};
