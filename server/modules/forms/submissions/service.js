import { LIMITS } from "#core/common/limits.js";
import { getBusinessDate } from "#core/common/time.js";
import { gradeSubmission, listAnswerMediaUrls, listRequiredPhotoFields } from "#core/forms/answers.js";
import { deriveAssignment, isAssignedTo } from "#core/forms/assignments.js";
import { resolveNotices, sendNotice } from "#server/modules/inbox/service.js";
import { attachMedia, listOwnUploads } from "#server/modules/media/service.js";
import { createFieldProblem, createProblem } from "#server/platform/problems.js";
import { findRow } from "#server/platform/rows.js";
import { changeAssignment, lockAssignment, recordAssignmentChange } from "../assignments/access.js";
import { insertAssignments } from "../assignments/queries.js";
import { pickTemplateColumns } from "../assignments/service.js";
import { requireSubject } from "../participants/service.js";
import { createFormProblem } from "../problems.js";
import { listVersions } from "../templates/queries.js";
import { requireTemplateAtNode } from "../templates/service.js";
import { storeSubmission } from "./queries.js";

const requireUploadedPhotos = async (context, fields, answers) => {
  const photoFields = listRequiredPhotoFields(fields);
  if (photoFields.length === 0) return;
  const uploads = await listOwnUploads(context, listAnswerMediaUrls(photoFields, answers));
  const pendingField = photoFields.find(({ key }) => !uploads.some((upload) => upload.url === answers[key]));
  if (pendingField) throw createFieldProblem(`answers.${pendingField.key}`, "upload_pending");
};

const sendResultNotice = (context, { id, nodeId, title }, { kind, params, userIds }) =>
  sendNotice(context, {
    kind,
    params: { title, ...params },
    link: `/forms/results/${id}`,
    nodeId,
    recordId: id,
    userIds,
  });

/**
 * Grades `submission` against the version of the open `assignment`, and stores the result.
 * The returned record omits `fields`, which would otherwise be stored again with each idempotency key.
 */
const completeAssignment = async (context, { fields, ...assignment }, { at, ...submission }) => {
  const { db, caller, now, scope } = context;
  const { id } = assignment;
  const { result, errors } = gradeSubmission(fields, submission);
  if (errors) throw createProblem("invalid_input", { errors });
  await requireUploadedPhotos(context, fields, result.answers);

  const deviceTime = new Date(at ?? now);
  const clockFlagged = deviceTime - now > LIMITS.clockToleranceMs;
  const submittedAt = clockFlagged ? now : deviceTime;
  const date = getBusinessDate(submittedAt, scope.requireNode(assignment.nodeId));
  const values = { submittedBy: caller.userId, submittedAt, receivedAt: now, clockFlagged, date, ...result };
  const { failedCount, sortAt } = await storeSubmission(db, id, values);
  await attachMedia(context, listAnswerMediaUrls(fields, result.answers), { kind: "formAssignment", recordId: id });

  if (assignment.assigneeId && !assignment.selfStarted) {
    await resolveNotices(context, { kind: "formAssigned", recordId: id });
  }
  if (failedCount > 0 && !assignment.confidential) {
    const params = { name: caller.displayName, count: failedCount };
    await sendResultNotice(context, assignment, { kind: "formFailed", params });
  }
  const derivedColumns = { failedCount, sortAt, submittedByName: caller.displayName };
  const after = deriveAssignment({ ...assignment, ...values, ...derivedColumns }, now);
  recordAssignmentChange(context, "submit", { after });
  return after;
};

export const submitAssignment = async (context, id, submission) => {
  const assignment = await lockAssignment(context, id);
  if (assignment.submittedAt) throw createProblem("record_locked", { current: assignment });
  if (!isAssignedTo(assignment, context.caller.userId)) throw createFormProblem("form_not_assignee");
  return completeAssignment(context, assignment, submission);
};

/** Submits a form that nobody assigned. An old or voided version is accepted, since it may have been answered offline. */
export const submitSelfStartedForm = async (context, templateId, body) => {
  const { db, caller, now } = context;
  const { id, nodeId, subjectId, templateVersion, ...submission } = body;
  const node = context.scope.requireRestaurant(nodeId);
  const template = await requireTemplateAtNode(context, templateId, node, { allowVoided: true });
  if (template.confidential) context.requirePermission("forms.assign");
  await requireSubject(context, { template, node, subjectId });
  const [version] = await listVersions(db, [{ templateId, templateVersion: templateVersion ?? template.version }]);
  if (!version) throw createFieldProblem("templateVersion", "invalid");

  const people = { assigneeId: caller.userId, assignedBy: caller.userId, subjectId };
  const [assignment] = await insertAssignments(db, [
    { id, nodeId, ...pickTemplateColumns({ ...template, ...version }), ...people, selfStarted: true, due: now },
  ]);
  return completeAssignment(context, { ...assignment, fields: version.fields }, submission);
};

/** Clears `needsAction`. The answers and the score stay as submitted. */
export const followUpAssignment = async (context, id, { note }) => {
  const before = await lockAssignment(context, id);
  if (!before.needsAction) throw createFormProblem("form_needs_no_action", { current: before });
  await resolveNotices(context, { kind: "formFailed", recordId: id });
  const values = { followedUpBy: context.caller.userId, followedUpAt: context.now, followUpNote: note };
  return changeAssignment(context, "followUp", before, values);
};

/** Lets the subject of a submitted review read it. */
export const shareAssignment = async (context, id) => {
  const before = await lockAssignment(context, id);
  if (!before.confidential || before.sharedAt) throw createFormProblem("form_not_shareable", { current: before });
  if (!before.submittedAt) throw createFormProblem("form_not_submitted", { current: before });
  const { userId } = await findRow(context.db, "employees", before.subjectId);
  if (userId) await sendResultNotice(context, before, { kind: "reviewShared", userIds: [userId] });
  return changeAssignment(context, "share", before, { sharedAt: context.now });
};
