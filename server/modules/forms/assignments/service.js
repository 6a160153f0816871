import { LIMITS } from "#core/common/limits.js";
import { addDays, getBusinessDate, resolveLocalTime } from "#core/common/time.js";
import { deriveAssignment, getAssignmentStatus } from "#core/forms/assignments.js";
import { FORM_LIMITS } from "#core/forms/limits.js";
import { resolveNotices, sendNotice } from "#server/modules/inbox/service.js";
import { createFieldProblem, createProblem } from "#server/platform/problems.js";
import { listLinkedRecords } from "../links/queries.js";
import { requireAssignees, requireSubject } from "../participants/service.js";
import { listVersions } from "../templates/queries.js";
import { requireTemplateAtNode } from "../templates/service.js";
import {
  changeAssignment,
  describeReader,
  lockAssignment,
  recordAssignmentChange,
  requireAssignment,
} from "./access.js";
import { countOpenAssignments, insertAssignments, listOwnOpenAssignments, queryAssignmentPage } from "./queries.js";

/** The columns that an assignment copies from the template's current version. */
export const pickTemplateColumns = ({ id, version, title, confidential }) => ({
  templateId: id,
  templateVersion: version,
  title,
  confidential,
});

export const listActiveRestaurants = (context, nodeId) =>
  context.scope.listRestaurants(nodeId).filter((restaurant) => !restaurant.voidedAt);

const listAssignments = async (context, query) => {
  const { db, now, scope } = context;
  const nodeIds = scope.listNodeIds(query.nodeId);
  const page = await queryAssignmentPage(db, describeReader(context), { ...query, nodeIds, now });
  return { ...page, data: page.data.map((row) => deriveAssignment(row, now)) };
};

const readAssignment = async (context, id) => ({
  ...(await requireAssignment(context, id)),
  ...(await listLinkedRecords(context.db, id)),
});

const notifyAssignee = async (context, { id, nodeId, title, assigneeId }) => {
  if (!assigneeId) return;
  const notice = { kind: "formAssigned", params: { title }, link: `/forms/fill?id=${id}` };
  await sendNotice(context, { ...notice, nodeId, recordId: id, userIds: [assigneeId] });
};

/** Validates and inserts `rows` (`{ id?, nodeId, assigneeId, due }`). `assigneePath` names the request's field. */
const assignTemplate = async (context, { templateId, node, subjectId, rows, assigneePath }) => {
  const template = await requireTemplateAtNode(context, templateId, node);
  const userIds = rows.map((row) => row.assigneeId).filter(Boolean);
  if (template.confidential && userIds.length === 0) throw createFieldProblem(assigneePath, "reviewer_required");
  await requireAssignees(context, node, { userIds, permission: "forms.fill", path: assigneePath });
  await requireSubject(context, { template, node, subjectId });

  const sharedColumns = { ...pickTemplateColumns(template), subjectId, assignedBy: context.caller.userId };
  const insertedRows = await insertAssignments(
    context.db,
    rows.map((row) => ({ ...row, ...sharedColumns })),
  );
  const assignments = insertedRows.map((row) => deriveAssignment(row, context.now));
  for (const assignment of assignments) {
    recordAssignmentChange(context, "create", { after: assignment });
    await notifyAssignee(context, assignment);
  }
  return assignments;
};

const createAssignment = async (context, { templateId, subjectId, ...row }) => {
  const node = context.scope.requireRestaurant(row.nodeId);
  return (await assignTemplate(context, { templateId, node, subjectId, rows: [row], assigneePath: "assigneeId" }))[0];
};

/** Returns the node of a batch or repeat. Named assignees require a restaurant. */
export const requireAudienceNode = ({ scope }, { nodeId, assigneeIds }) =>
  assigneeIds.length > 0 ? scope.requireRestaurant(nodeId) : scope.requireNode(nodeId);

/** Creates one assignment per assignee, or, without assignees, one for anyone at each restaurant under `nodeId`. */
export const createAssignmentBatch = async (context, { templateId, nodeId, assigneeIds, subjectId, date, time }) => {
  const node = requireAudienceNode(context, { nodeId, assigneeIds });
  const rows = listActiveRestaurants(context, nodeId).flatMap(({ id, timezone }) => {
    const row = { nodeId: id, due: resolveLocalTime(date, time, timezone) };
    return assigneeIds.length > 0 ? [...new Set(assigneeIds)].map((assigneeId) => ({ ...row, assigneeId })) : [row];
  });
  if (rows.length === 0) throw createProblem("restaurant_required");
  return { data: await assignTemplate(context, { templateId, node, subjectId, rows, assigneePath: "assigneeIds" }) };
};

const updateAssignment = async (context, id, values) => {
  const before = await lockAssignment(context, id);
  if (before.submittedAt) throw createProblem("record_locked", { current: before });
  if (values.assigneeId === undefined || values.assigneeId === before.assigneeId) {
    return changeAssignment(context, "update", before, values);
  }

  if (before.confidential && !values.assigneeId) throw createFieldProblem("assigneeId", "reviewer_required");
  const userIds = values.assigneeId ? [values.assigneeId] : [];
  await requireAssignees(context, context.scope.requireNode(before.nodeId), { userIds, permission: "forms.fill" });
  const after = await changeAssignment(context, "update", before, { ...values, assignedBy: context.caller.userId });
  await resolveNotices(context, { kind: "formAssigned", recordId: id });
  await notifyAssignee(context, after);
  return after;
};

const voidAssignment = async (context, id, { reason }) => {
  const before = await lockAssignment(context, id);
  await resolveNotices(context, { kind: before.submittedAt ? "formFailed" : "formAssigned", recordId: id });
  return changeAssignment(context, "void", before, { voidedAt: context.now, voidReason: reason });
};

/** Returns the newest open assignments with their template versions: all that a device needs to answer offline. */
export const readWorklist = async (context, { nodeId }) => {
  const page = await listAssignments(context, { nodeId, status: "open", limit: FORM_LIMITS.worklistSize });
  return { data: page.data, truncated: page.next !== null, versions: await listVersions(context.db, page.data) };
};

export const countOpenForms = (context, { nodeId }) =>
  countOpenAssignments(context.db, describeReader(context), {
    nodeIds: context.scope.listNodeIds(nodeId),
    now: context.now,
  });

/**
 * Lists `{ id, nodeId, title, due, date, status, link }` for the open forms that the caller may fill in and that are
 * due on the business dates `from` through `to`. Empty without the "forms.fill" permission.
 */
export const listDueForms = async (context, { nodeId, from, to }) => {
  const nodeIds = context.scope.listNodeIds(nodeId);
  if (!context.hasPermission("forms.fill")) return [];
  // This UTC range covers `from` through `to` for every time zone and day start.
  const range = { start: new Date(addDays(from, -1)), end: new Date(addDays(to, 3)) };
  const filter = { ...range, nodeIds, userId: context.caller.userId, limit: LIMITS.lineCount };
  return (await listOwnOpenAssignments(context.db, filter))
    .map((row) => ({
      ...row,
      date: getBusinessDate(row.due, context.tree.nodesById.get(row.nodeId)),
      status: getAssignmentStatus(row, context.now),
      link: `/forms/fill?id=${row.id}`,
    }))
    .filter(({ date }) => date >= from && date <= to);
};

export const assignmentService = {
  listRecords: listAssignments,
  readRecord: readAssignment,
  createRecord: createAssignment,
  updateRecord: updateAssignment,
  voidRecord: voidAssignment,
};
