import { createFieldProblem, requireFound } from "#server/platform/problems.js";
import { findRow } from "#server/platform/rows.js";
import { listActiveEmployees, listPermittedUsers } from "./queries.js";

/** Lists `{ id, name, nodeId }` for the users whose scope covers `node` and who hold `permission`. */
export const listAssignees = (context, node, permission) =>
  listPermittedUsers(context.db, { permission, nodeIds: node.path });

/** Throws unless listAssignees includes each of `userIds`: 404 for an unknown user, otherwise 422 at `path`. */
export const requireAssignees = async (context, node, { userIds, permission, path = "assigneeId" }) => {
  if (userIds.length === 0) return;
  const users = await listPermittedUsers(context.db, { permission, nodeIds: node.path, userIds });
  const invalidId = userIds.find((id) => !users.some((user) => user.id === id));
  if (!invalidId) return;
  requireFound(await findRow(context.db, "users", invalidId));
  throw createFieldProblem(path, "assignee_not_eligible");
};

/** A confidential template requires an employee of `node` as its subject. Any other template takes none. */
export const requireSubject = async (context, { template, node, subjectId }) => {
  if (!subjectId && !template.confidential) return;
  if (!subjectId) throw createFieldProblem("subjectId", "required");
  if (!template.confidential) throw createFieldProblem("subjectId", "invalid");
  const employee = requireFound(await findRow(context.db, "employees", subjectId));
  if (!employee.voidedAt && [employee.nodeId, ...employee.otherNodeIds].includes(node.id)) return;
  context.scope.requireNode(employee.nodeId);
  throw createFieldProblem("subjectId", "subject_not_eligible");
};

export const listParticipants = async (context, { nodeId }) => {
  const node = context.scope.requireNode(nodeId);
  return {
    assignees: await listAssignees(context, node, "forms.fill"),
    subjects: await listActiveEmployees(context.db, node.id),
  };
};
