import { LIMITS } from "#core/common/limits.js";
import { createFieldProblem } from "#server/platform/problems.js";
import { insertRow, updateRow } from "#server/platform/rows.js";

export const listNodes = ({ scope }, { nodeId }) => ({
  data: scope.listNodes(nodeId).filter((node) => !node.voidedAt),
  next: null,
});

export const updateNode = async (context, id, values) => {
  const before = context.scope.requireNode(id);
  const parent = context.scope.requireNode(values.parentId);
  if (parent.type === "restaurant" || parent.path.includes(id)) throw createFieldProblem("parentId", "invalid");
  const after = await updateRow(context.db, "nodes", id, values);
  context.recordChange({ kind: "node", action: "move", nodeId: id, recordId: id, label: after.name, before, after });
  context.publishAccessChange();
  await context.loadScope();
  return context.scope.requireNode(id);
};

export const createNode = async (context, values) => {
  const parent = context.scope.requireNode(values.parentId);
  if (parent.type === "restaurant" || parent.voidedAt || parent.path.length >= LIMITS.treeDepth) {
    throw createFieldProblem("parentId", "invalid");
  }
  const node = await insertRow(context.db, "nodes", values);
  const subject = { kind: "node", nodeId: node.id, recordId: node.id, label: node.name };
  context.recordChange({ ...subject, action: "create", after: node });
  context.publishAccessChange();
  await context.loadScope();
  return context.scope.requireNode(node.id);
};
