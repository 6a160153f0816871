import { repeatSchema } from "#core/forms/schemas.js";
import { sendNotice } from "#server/modules/inbox/service.js";
import { parseInput } from "#server/platform/input.js";
import { createFieldProblem, createProblem, requireFound } from "#server/platform/problems.js";
import { insertRow, updateRow } from "#server/platform/rows.js";
import { requireAudienceNode } from "../assignments/service.js";
import { requireAssignees } from "../participants/service.js";
import { requireTemplateAtNode } from "../templates/service.js";
import { generateAssignments } from "./generation.js";
import { findRepeat, queryRepeatPage } from "./queries.js";

const listRepeats = ({ db, scope }, query) =>
  queryRepeatPage(db, { ...query, nodeIds: scope.listInheritedNodeIds(query.nodeId) });

const readRepeat = async ({ db, scope }, id) => {
  const repeat = requireFound(await findRepeat(db, id));
  scope.requireInheritedNode(repeat.nodeId);
  return repeat;
};

const lockRepeat = async ({ db, scope }, id) => {
  const repeat = requireFound(await findRepeat(db, id, { lock: true }));
  scope.requireNode(repeat.nodeId);
  if (repeat.voidedAt) throw createProblem("already_voided", { current: repeat });
  return repeat;
};

/** Audits `action` and returns the repeat as it now stands. */
const recordRepeatChange = async (context, action, id, { before, reason } = {}) => {
  const after = await findRepeat(context.db, id);
  const subject = { kind: "formRepeat", nodeId: after.nodeId, recordId: id, label: after.title };
  context.recordChange({ ...subject, action, reason, before, after });
  return after;
};

const requireAudience = async (context, { nodeId, assigneeIds }) => {
  const node = requireAudienceNode(context, { nodeId, assigneeIds });
  await requireAssignees(context, node, { userIds: assigneeIds, permission: "forms.fill", path: "assigneeIds" });
  return node;
};

// Assignees get one notice for the repeat, and none for each occurrence.
const notifyAssignees = (context, { id, nodeId, title }, userIds) =>
  sendNotice(context, { kind: "formAssigned", params: { title }, link: "/forms", nodeId, recordId: id, userIds });

const createRepeat = async (context, values) => {
  const { db, caller, now } = context;
  const template = await requireTemplateAtNode(context, values.templateId, await requireAudience(context, values));
  if (template.confidential) throw createFieldProblem("templateId", "review_cannot_repeat");
  const stamps = { createdBy: caller.userId, createdAt: now, generatedAt: now };
  const { id } = await insertRow(db, "form_repeats", { ...values, ...stamps });
  const repeat = await recordRepeatChange(context, "create", id);
  await generateAssignments(context, [repeat]);
  await notifyAssignees(context, repeat, repeat.assigneeIds);
  return repeat;
};

/** The change applies from each restaurant's next business date. Today's assignments follow the old rule. */
const updateRepeat = async (context, id, values) => {
  const before = await lockRepeat(context, id);
  await requireTemplateAtNode(context, before.templateId, context.scope.requireNode(before.nodeId));
  const { assigneeIds } = parseInput(repeatSchema, { ...before, ...values });
  const addedIds = assigneeIds.filter((userId) => !before.assigneeIds.includes(userId));
  await requireAudience(context, { nodeId: before.nodeId, assigneeIds: addedIds });
  await generateAssignments(context, [before]);
  await updateRow(context.db, "form_repeats", id, { ...values, editedAt: context.now });
  await notifyAssignees(context, before, addedIds);
  return recordRepeatChange(context, "update", id, { before });
};

const voidRepeat = async (context, id, { reason }) => {
  const before = await lockRepeat(context, id);
  await updateRow(context.db, "form_repeats", id, { voidedAt: context.now, voidReason: reason });
  return recordRepeatChange(context, "void", id, { before, reason });
};

export const repeatService = {
  listRecords: listRepeats,
  readRecord: readRepeat,
  createRecord: createRepeat,
  updateRecord: updateRepeat,
  voidRecord: voidRepeat,
};
