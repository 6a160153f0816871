// A shift changes hands in three steps: its employee offers it (or it is open), another claims it, a scheduler decides.
import { groupBy } from "#core/common/collections.js";
import { DAY_MS } from "#core/common/time.js";
import { convertToSpan } from "#core/schedule/spans.js";
import { checkAssignment } from "#core/schedule/warnings.js";
import { createProblem, requireFound } from "#server/platform/problems.js";
import { insertRow, updateRow } from "#server/platform/rows.js";
import { resolveNotices, sendNotice } from "../../inbox/service.js";
import { createScheduleProblem } from "../problems.js";
import * as roster from "../roster/service.js";
import { describeShift } from "../shifts/editing.js";
import { lockSchedule } from "../shifts/queries.js";
import { addRestaurantDetails } from "../shifts/service.js";
import { findShiftWithOffer, queryAvailableShifts, queryOfferedShifts } from "./queries.js";

const LISTED_DAY_COUNT = 42;
const LISTED_SHIFT_COUNT = 200;

/** Adds to each of one restaurant's `shifts` the warnings of giving it to `getEmployeeId(shift)`, if anyone. */
const addWarnings = async (context, shifts, getEmployeeId) => {
  if (shifts.length === 0) return [];
  const restaurant = context.tree.nodesById.get(shifts[0].nodeId);
  const week = await roster.loadRosterAround(context, restaurant, shifts, [...new Set(shifts.map(getEmployeeId))]);
  const listWarnings = (shift) => {
    const employee = week.employees.find(({ id }) => id === getEmployeeId(shift));
    return employee ? checkAssignment(week, employee, convertToSpan(shift)) : [];
  };
  return shifts.map((shift) => ({ ...addRestaurantDetails(context, shift), warnings: listWarnings(shift) }));
};

/** Lists the shifts that the caller could claim, or has claimed, at the restaurants where they work. */
export const listAvailableShifts = async (context) => {
  const employee = await roster.findOwnActiveEmployee(context);
  if (!employee) return [];
  const shifts = await queryAvailableShifts(context.db, {
    nodeIds: roster.listEmployeeNodeIds(employee),
    from: context.now,
    to: new Date(context.now.getTime() + LISTED_DAY_COUNT * DAY_MS),
    limit: LISTED_SHIFT_COUNT,
  });
  const claimableShifts = shifts.filter(
    ({ employeeId, claimedBy }) => employeeId !== employee.id && [null, employee.id].includes(claimedBy),
  );
  const checkedShifts = [];
  for (const nodeShifts of groupBy(claimableShifts, (shift) => shift.nodeId).values()) {
    checkedShifts.push(...(await addWarnings(context, nodeShifts, () => employee.id)));
  }
  return checkedShifts
    .filter(({ claimedBy, warnings }) => claimedBy || !warnings.includes("overlap"))
    .sort((left, right) => left.start - right.start);
};

/** Lists a restaurant's offered and claimed shifts for its scheduler, with the warnings of approving each claim. */
export const listOfferedShifts = async (context, { nodeId }) => {
  context.scope.requireRestaurant(nodeId);
  const shifts = await queryOfferedShifts(context.db, { nodeId, now: context.now, limit: LISTED_SHIFT_COUNT });
  return addWarnings(context, shifts, (shift) => shift.claimedBy);
};

const requireNotStarted = (context, shift) => {
  if (shift.start <= context.now) throw createScheduleProblem("shift_started", { current: shift });
};

/** Locks a shift at a restaurant where the caller works. Returns it with the caller's `employee` record. */
const lockShiftAsStaff = async (context, id) => {
  await lockSchedule(context.db);
  const shift = requireFound(await findShiftWithOffer(context.db, id));
  const employee = await roster.findOwnActiveEmployee(context);
  if (!employee || !roster.listEmployeeNodeIds(employee).includes(shift.nodeId)) {
    context.scope.requireNode(shift.nodeId);
    throw createScheduleProblem("not_on_staff");
  }
  requireNotStarted(context, shift);
  return { shift, employee };
};

const recordOfferChange = async (context, action, before) => {
  const after = await findShiftWithOffer(context.db, before.id);
  context.recordChange({
    kind: "shift",
    action,
    nodeId: after.nodeId,
    recordId: after.id,
    label: describeShift(before),
    before,
    after,
  });
  return after;
};

const insertOffer = (context, shift, values) =>
  insertRow(context.db, "shift_offers", {
    ...values,
    shiftId: shift.id,
    offeredBy: shift.employeeId,
    createdAt: context.now,
  });

const updateOffer = (context, shift, values) => updateRow(context.db, "shift_offers", shift.offerId, values);

/** Ends the claim on `shift`. An offered shift goes back on offer. */
const releaseClaim = (context, shift, status) =>
  updateOffer(context, shift, shift.employeeId ? { status: "offered", claimedBy: null } : { status });

const notifyAboutShift = (context, shift, employeeId, outcome) =>
  roster.notifyEmployees(context, [employeeId], {
    kind: "scheduleDecision",
    recordId: shift.id,
    params: { context: outcome, date: shift.date, name: shift.claimedByName },
  });

export const offerShift = async (context, id) => {
  const { shift, employee } = await lockShiftAsStaff(context, id);
  if (shift.employeeId !== employee.id) throw createProblem("permission_denied");
  if (shift.offerId) throw createScheduleProblem("shift_already_offered", { current: shift });
  await insertOffer(context, shift, { status: "offered" });
  return recordOfferChange(context, "offer", shift);
};

export const claimShift = async (context, id) => {
  const { shift, employee } = await lockShiftAsStaff(context, id);
  const isOfferedByAnother = shift.offerId && shift.employeeId !== employee.id;
  if (shift.employeeId && !isOfferedByAnother) throw createScheduleProblem("shift_not_offered", { current: shift });
  if (shift.claimedBy) throw createScheduleProblem("shift_already_offered", { current: shift });
  const check = await roster.checkShift(context, { ...shift, employeeId: employee.id });
  roster.requireNoOverlap(check);

  const claim = { status: "claimed", claimedBy: employee.id };
  const offer = shift.offerId ? await updateOffer(context, shift, claim) : await insertOffer(context, shift, claim);
  await sendNotice(context, {
    kind: "scheduleRequest",
    nodeId: shift.nodeId,
    recordId: offer.id,
    link: "/schedule/requests",
    params: { context: "pickup", name: employee.name, date: shift.date },
  });
  return { ...(await recordOfferChange(context, "claim", shift)), warnings: check.warnings };
};

/** Withdraws the caller's offer of the shift, or their claim on it. */
export const withdrawOffer = async (context, id) => {
  const { shift, employee } = await lockShiftAsStaff(context, id);
  if (!shift.offerId) throw createScheduleProblem("schedule_request_settled", { current: shift });
  if (shift.claimedBy === employee.id) {
    await releaseClaim(context, shift, "cancelled");
  } else if (shift.employeeId === employee.id) {
    await updateOffer(context, shift, { status: "cancelled" });
    await notifyAboutShift(context, shift, shift.claimedBy, "pickupCancelled");
  } else {
    throw createProblem("permission_denied");
  }
  await resolveNotices(context, { kind: "scheduleRequest", recordId: shift.offerId });
  return recordOfferChange(context, "withdraw", shift);
};

/** `claimedBy` is the claimant whom the scheduler saw, so that a decision cannot fall on a later claim. */
const lockClaim = async (context, id, { claimedBy }) => {
  await lockSchedule(context.db);
  const shift = requireFound(await findShiftWithOffer(context.db, id));
  context.scope.requireNode(shift.nodeId);
  if (shift.claimedBy !== claimedBy) throw createScheduleProblem("schedule_request_settled", { current: shift });
  await resolveNotices(context, { kind: "scheduleRequest", recordId: shift.offerId });
  return shift;
};

/** Gives the shift to its claimant, after checking them again. */
export const approveClaim = async (context, id, values) => {
  const shift = await lockClaim(context, id, values);
  requireNotStarted(context, shift);
  const check = await roster.checkShift(context, { ...shift, employeeId: shift.claimedBy });
  if (!check.employee.isActive) throw createScheduleProblem("not_on_staff");
  roster.requireNoOverlap(check);

  await updateRow(context.db, "shifts", id, { employeeId: shift.claimedBy });
  await updateOffer(context, shift, { status: "approved" });
  await notifyAboutShift(context, shift, shift.claimedBy, "pickupApproved");
  await notifyAboutShift(context, shift, shift.employeeId, "offerTaken");
  return { ...(await recordOfferChange(context, "approveClaim", shift)), warnings: check.warnings };
};

export const declineClaim = async (context, id, values) => {
  const shift = await lockClaim(context, id, values);
  await releaseClaim(context, shift, "declined");
  await notifyAboutShift(context, shift, shift.claimedBy, "pickupDeclined");
  return recordOfferChange(context, "declineClaim", shift);
};
