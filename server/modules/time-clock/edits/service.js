import { indexBy } from "#core/common/collections.js";
import { getBusinessDate } from "#core/common/time.js";
import { createFieldProblem, createProblem, requireFound } from "#server/platform/problems.js";
import { findRow } from "#server/platform/rows.js";
import { resolveNotices, sendNotice } from "../../inbox/service.js";
import { createTimeClockProblem } from "../problems.js";
import { selectPunchesById } from "../punches/queries.js";
import { presentPunch, recordPunchChange } from "../punches/records.js";
import { requireValidChange } from "../punches/service.js";
import { loadTimeline } from "../timeline/service.js";

const MAX_EDIT_COUNT = 50;

/** Parses a time that a manager typed. Throws 422 for `path` when it is in the future. */
export const parsePastInstant = ({ now }, text, path) => {
  const instant = new Date(text);
  if (instant > now) throw createFieldProblem(path, "in_future");
  return instant;
};

const pickVersionFields = (punch) => (punch ? { type: punch.type, at: punch.at } : null);

/** Returns `after` with the caller as its editor and one more version. */
export const appendVersion = ({ caller, now }, { action, reason, before, after }) => {
  const version = { action, reason, editedAt: now, editorName: caller.displayName };
  return {
    ...after,
    editedBy: caller.userId,
    editReason: reason,
    versions: [...after.versions, { ...version, before: pickVersionFields(before), after: pickVersionFields(after) }],
  };
};

/** A punch in scope can open or close a span at another restaurant, whose hours the caller may not change. */
export const requireSpansInScope = ({ scope }, { changedSpans }) => {
  for (const span of changedSpans) scope.requireNode(span.nodeId);
};

export const notifyEmployee = async (context, { userId }, punch) => {
  if (!userId) return;
  context.publishChange("punch", { userIds: [userId] });
  await sendNotice(context, {
    kind: "punchEdited",
    params: { name: context.caller.displayName, reason: punch.editReason },
    link: `/time-clock/timesheet?date=${punch.date}`,
    nodeId: punch.nodeId,
    recordId: punch.id,
    userIds: [userId],
  });
};

/** Locks the one employee that all of `ids` belong to, and reads the punches under that lock. */
const lockPunches = async ({ db, scope }, ids) => {
  const { employeeId } = requireFound(await findRow(db, "punches", ids[0]));
  const employee = await findRow(db, "employees", employeeId, { lock: true });
  const punches = await selectPunchesById(db, ids);
  if (punches.length < new Set(ids).size) throw createProblem("not_found");
  for (const punch of punches) {
    scope.requireNode(punch.nodeId);
    if (punch.employeeId !== employeeId) throw createFieldProblem("ids", "invalid");
    if (punch.voidedAt) throw createProblem("already_voided", { current: presentPunch(punch) });
  }
  return { employee, punches };
};

/** Applies `getValues(punch)` to each of `ids`. The punches are checked and saved together. */
const changePunches = async (context, ids, { action, reason, getValues }) => {
  const { employee, punches } = await lockPunches(context, ids);
  const changedPunches = punches.map((before) =>
    appendVersion(context, { action, reason, before, after: { ...before, ...getValues(before) } }),
  );
  const timeline = await loadTimeline(context, employee, { punches: [...punches, ...changedPunches] });
  const change = timeline.checkChange(changedPunches);
  requireValidChange(change, presentPunch(punches[0]));
  requireSpansInScope(context, change);
  timeline.acceptChange(change);

  const rowsById = indexBy(await timeline.saveChanges(changedPunches));
  for (const before of punches) {
    recordPunchChange(context, employee, { action, before, after: rowsById.get(before.id), reason });
    if (before.held && action !== "update") await resolveNotices(context, { kind: "punchHeld", recordId: before.id });
  }
  await notifyEmployee(context, employee, changedPunches[0]);
  return punches.map(({ id }) => presentPunch(rowsById.get(id)));
};

/** A held punch stays held. */
export const editPunch = async (context, id, { type, at, editReason }) => {
  const getValues = (punch) => {
    if (punch.versions.length >= MAX_EDIT_COUNT) {
      throw createTimeClockProblem("too_many_punch_versions", { max: MAX_EDIT_COUNT });
    }
    if (!at) return { type: type ?? punch.type };
    return { type: type ?? punch.type, at: parsePastInstant(context, at, "at"), date: getBusinessDate(at, punch) };
  };
  return (await changePunches(context, [id], { action: "update", reason: editReason, getValues }))[0];
};

export const voidPunches = (context, { ids, reason }) =>
  changePunches(context, ids, {
    action: "void",
    reason,
    getValues: () => ({ voidedAt: context.now, voidReason: reason }),
  });

/** Makes held punches count, and accepts the times of punches flagged for clock drift. */
export const approvePunches = (context, { ids, editReason }) => {
  const getValues = (punch) => {
    const current = presentPunch(punch);
    if (current.flags.length === 0) throw createTimeClockProblem("punch_not_flagged", { current });
    return { heldReason: null };
  };
  return changePunches(context, ids, { action: "approve", reason: editReason, getValues });
};
