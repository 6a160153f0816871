import { deriveAssignment } from "#core/forms/assignments.js";
import { createProblem, requireFound } from "#server/platform/problems.js";
import { updateRow } from "#server/platform/rows.js";
import { findAssignment } from "./queries.js";

/** The caller's inputs to the read rule in queries.js. */
export const describeReader = (context) => ({
  userId: context.caller.userId,
  canAssign: context.hasPermission("forms.assign"),
  canReadReviews: context.hasPermission("people.reviews"),
});

/** Returns the assignment with its `fields`. Throws 404 or 403 unless the caller may read it. */
export const requireAssignment = async (context, id, options) => {
  const { isReadable, ...row } = requireFound(await findAssignment(context.db, describeReader(context), id, options));
  context.scope.requireNode(row.nodeId);
  if (!isReadable) throw createProblem("permission_denied");
  return deriveAssignment(row, context.now);
};

/** Like requireAssignment, and locks the row for a change. The subject of a shared review may only read it. */
export const lockAssignment = async (context, id) => {
  const assignment = await requireAssignment(context, id, { lock: true });
  if (assignment.isSubject && assignment.assigneeId !== context.caller.userId) throw createProblem("permission_denied");
  if (assignment.voidedAt) throw createProblem("already_voided", { current: assignment });
  return assignment;
};

// The audit trail has other readers than a review, so its entry holds no subject, score or answer.
const buildAuditPayload = ({ confidential, assigneeName, due, score, failedCount }) =>
  confidential ? { due } : { assigneeName, due, score, failedCount };

export const recordAssignmentChange = (context, action, { before, after, reason }) =>
  context.recordChange({
    kind: "formAssignment",
    action,
    nodeId: after.nodeId,
    recordId: after.id,
    label: after.title,
    reason,
    before: before && buildAuditPayload(before),
    after: buildAuditPayload(after),
  });

/** Writes `values` to the locked assignment `before`, audits `action`, and returns the new record. */
export const changeAssignment = async (context, action, before, values) => {
  await updateRow(context.db, "form_assignments", before.id, values);
  // A reassignment can end the caller's access, and its response is still the record.
  const { isReadable, ...row } = await findAssignment(context.db, describeReader(context), before.id);
  const after = deriveAssignment(row, context.now);
  recordAssignmentChange(context, action, { before, after, reason: values.voidReason });
  return after;
};
