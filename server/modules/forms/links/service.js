import { FORM_PERMISSIONS } from "#core/forms/schemas.js";
import { createFieldProblem } from "#server/platform/problems.js";
import { findRow } from "#server/platform/rows.js";
import { requireAssignment } from "../assignments/access.js";
import { insertWasteLink } from "./queries.js";

/**
 * Returns the assignment that a ticket or waste entry may link to at `fieldKey`.
 * The stored answer need not be a failure: when a colleague's passing submission wins a race with an offline one,
 * the repair that was reported from the offline one must still be accepted.
 */
export const requireLinkableAssignment = async (context, { formAssignmentId, fieldKey }) => {
  context.requirePermission(FORM_PERMISSIONS);
  const assignment = await requireAssignment(context, formAssignmentId);
  if (assignment.confidential) throw createFieldProblem("formAssignmentId", "invalid");
  if (!assignment.fields.some((field) => field.key === fieldKey)) throw createFieldProblem("fieldKey", "unknown_field");
  return assignment;
};

/** The waste entry may still be in an outbox. It appears on the result once it exists at the same restaurant. */
export const linkWasteEntry = async (context, formAssignmentId, { fieldKey, wasteEntryId }) => {
  const { nodeId } = await requireLinkableAssignment(context, { formAssignmentId, fieldKey });
  const wasteEntry = await findRow(context.db, "waste_entries", wasteEntryId);
  if (wasteEntry) context.scope.requireNode(wasteEntry.nodeId);
  await insertWasteLink(context.db, { formAssignmentId, fieldKey, wasteEntryId });
  context.publishChange("formAssignment", { nodeId });
};
