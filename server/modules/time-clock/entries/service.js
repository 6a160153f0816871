// Punches that a manager enters for an employee.
import { createFieldProblem, createProblem, requireFound } from "#server/platform/problems.js";
import { findRow } from "#server/platform/rows.js";
import { isEmployeeInScope } from "../../people/employees/service.js";
import { lockOwnEmployee } from "../../people/self/service.js";
import { appendVersion, notifyEmployee, parsePastInstant, requireSpansInScope } from "../edits/service.js";
import { createTimeClockProblem } from "../problems.js";
import { hasPunchAtNode } from "../punches/queries.js";
import { buildPunch, presentPunch, recordPunchChange } from "../punches/records.js";
import { requireValidChange } from "../punches/service.js";
import { insertUncheckedPunches } from "../timeline/service.js";

/** A visitor from another restaurant, such as a supervisor, can be corrected wherever they have punched. */
const lockTargetEmployee = async (context, { employeeId, nodeId }) => {
  if (!employeeId) return lockOwnEmployee(context, nodeId);
  const employee = requireFound(await findRow(context.db, "employees", employeeId, { lock: true }));
  if (!isEmployeeInScope(context, employee) && !(await hasPunchAtNode(context.db, { employeeId, nodeId }))) {
    throw createProblem("out_of_scope");
  }
  if (employee.voidedAt) throw createProblem("not_found");
  return employee;
};

/** Checks and saves `entries` (`{ id?, type, at }`) together. `checkPairing(change, punches)` may refuse them. */
const insertEntries = async (context, { nodeId, employeeId, editReason: reason }, entries, checkPairing) => {
  const restaurant = context.scope.requireRestaurant(nodeId);
  const employee = await lockTargetEmployee(context, { employeeId, nodeId });
  const punches = entries.map((entry) => {
    const after = buildPunch(context, restaurant, { ...entry, employeeId: employee.id, source: "manager" });
    return appendVersion(context, { action: "create", reason, after });
  });
  const timeline = await insertUncheckedPunches(context, employee, { punches });
  const change = timeline.checkChange(punches);
  checkPairing?.(change, punches);
  requireValidChange(change);
  requireSpansInScope(context, change);
  timeline.acceptChange(change);

  await timeline.saveChanges();
  for (const after of punches) recordPunchChange(context, employee, { action: "create", after, reason });
  await notifyEmployee(context, employee, punches[0]);
  return punches.map(presentPunch);
};

export const addPunch = async (context, { id, type, at = context.now, ...target }) => {
  context.requirePermission("time.edit");
  if (!target.editReason) throw createFieldProblem("editReason", "required");
  return (await insertEntries(context, target, [{ id, type, at: parsePastInstant(context, at, "at") }]))[0];
};

export const addBreak = async (context, { start, end, ...target }) => ({
  data: await insertEntries(context, target, [
    { type: "breakStart", at: new Date(start) },
    { type: "breakEnd", at: parsePastInstant(context, end, "end") },
  ]),
});

const buildSpanEntries = (context, { start, end, breaks = [] }, index) => {
  const entries = [
    { type: "in", at: new Date(start) },
    ...breaks.flatMap((workBreak) => [
      { type: "breakStart", at: new Date(workBreak.start) },
      { type: "breakEnd", at: new Date(workBreak.end) },
    ]),
    { type: "out", at: parsePastInstant(context, end, `spans[${index}].end`) },
  ];
  if (entries.some((entry, position) => entry.at < entries[position - 1]?.at)) {
    throw createFieldProblem(`spans[${index}].breaks`, "break_outside_span");
  }
  return entries;
};

/** Each new span must consist of new punches only, or it has paired with a punch that it overlaps. */
const requireSeparateSpans = ({ conflict, changedSpans }, punches) => {
  const isNew = (punch) => punches.includes(punch);
  const mixedSpan = changedSpans.find((span) => span.punches.some(isNew) && !span.punches.every(isNew));
  const overlappingPunch = conflict ?? mixedSpan?.punches[0];
  if (overlappingPunch) {
    throw createTimeClockProblem("worked_time_overlaps", { date: overlappingPunch.date, current: null });
  }
};

export const addWorkedTime = async (context, { spans, ...target }) => {
  const entries = spans
    .map((span, index) => buildSpanEntries(context, span, index))
    .sort(([left], [right]) => left.at - right.at)
    .flat();
  return { data: await insertEntries(context, target, entries, requireSeparateSpans) };
};
