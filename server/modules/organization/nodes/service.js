import { findPlacementError, measureSubtreeHeight } from "#core/organization/placement.js";
import { createFieldProblem, createProblem } from "#server/platform/problems.js";
import { insertRow, updateRow } from "#server/platform/rows.js";
import { lockAccess } from "../access/service.js";
import { createOrganizationProblem } from "../problems.js";
import { countPendingTransfers, countUsersByNode, listAssignedUsers } from "./queries.js";

const MAX_NODE_COUNT = 2000;

const requireParent = ({ scope }, parentId, subtree) => {
  const parent = scope.requireNode(parentId);
  const errorCode = findPlacementError(parent, subtree);
  if (errorCode) throw createFieldProblem("parentId", errorCode);
  return parent;
};

const requireMoveTarget = (context, node, parentId) =>
  requireParent(context, parentId, { nodeId: node.id, height: measureSubtreeHeight(context.tree.nodes, node) });

const lockActiveNode = async (context, nodeId) => {
  await lockAccess(context);
  const node = context.scope.requireNode(nodeId);
  if (node.voidedAt) throw createProblem("already_voided", { current: node });
  return node;
};

/** Reloads the tree, audits the change and returns the node with its inherited settings. */
const recordNodeChange = async (context, nodeId, entry) => {
  await context.loadScope();
  const after = context.scope.requireNode(nodeId);
  context.recordChange({ kind: "node", nodeId, recordId: nodeId, label: after.name, after, ...entry });
  context.publishAccessChange();
  return after;
};

/** Returns a page of nodes in depth-first order. The cursor is the id of the previous page's last node. */
export const listNodes = ({ scope }, { nodeId, archived, limit, after }) => {
  const nodes = scope.listNodes(nodeId);
  const cursorIndex = nodes.findIndex((node) => node.id === after);
  if (after && cursorIndex === -1) throw createFieldProblem("after", "invalid");
  const remaining = nodes.slice(cursorIndex + 1).filter((node) => Boolean(node.voidedAt) === archived);
  const data = remaining.slice(0, limit);
  return { data, next: remaining.length > limit ? data.at(-1).id : null };
};

/** Returns `{ counts }`: the number of active and invited users by node id. Nodes without any are left out. */
export const readUserCounts = async ({ db, scope }) => {
  const rows = await countUsersByNode(db, scope.listNodeIds());
  return { counts: Object.fromEntries(rows.map(({ nodeId, userCount }) => [nodeId, userCount])) };
};

export const createNode = async (context, values) => {
  await lockAccess(context);
  requireParent(context, values.parentId);
  if (context.tree.nodes.length >= MAX_NODE_COUNT) {
    throw createOrganizationProblem("node_limit_reached", { max: MAX_NODE_COUNT });
  }
  const { id } = await insertRow(context.db, "nodes", values);
  return recordNodeChange(context, id, { action: "create" });
};

const moveNode = async (context, before, values) => {
  const parent = requireMoveTarget(context, before, values.parentId);
  // A restaurant stays where it is on the map, so a zone that it inherited becomes its own.
  const timezone = parent.timezone === before.timezone ? undefined : before.timezone;
  await updateRow(context.db, "nodes", before.id, { timezone, ...values });
  return recordNodeChange(context, before.id, { action: "move", before });
};

export const updateNode = async (context, nodeId, values) => {
  const before = await lockActiveNode(context, nodeId);
  const isChanged = (key) => Boolean(values[key]) && values[key] !== before[key];
  if (!before.parentId && (values.parentId || values.timezone || isChanged("name"))) {
    throw createOrganizationProblem("root_node_fixed");
  }
  if (isChanged("parentId")) return moveNode(context, before, values);
  await updateRow(context.db, "nodes", nodeId, values);
  return recordNodeChange(context, nodeId, { action: "update", before });
};

/** Returns the users who would gain and lose access to the node if it moved under `parentId`. */
export const previewMove = async (context, nodeId, { parentId }) => {
  const node = context.scope.requireNode(nodeId);
  const newAncestorIds = requireMoveTarget(context, node, parentId).path;
  const oldAncestorIds = node.path.slice(0, -1);
  const gainedIds = newAncestorIds.filter((id) => !oldAncestorIds.includes(id));
  const lostIds = oldAncestorIds.filter((id) => !newAncestorIds.includes(id));
  return {
    gaining: await listAssignedUsers(context.db, gainedIds),
    losing: await listAssignedUsers(context.db, lostIds),
  };
};

/** Hides a node that nothing depends on any more. Its records stay in reports and exports. */
export const archiveNode = async (context, nodeId, { reason }) => {
  const before = await lockActiveNode(context, nodeId);
  if (!before.parentId) throw createOrganizationProblem("root_node_fixed");
  const dependentCounts = {
    node_has_children: context.tree.nodes.filter((node) => node.parentId === nodeId && !node.voidedAt).length,
    node_has_users: (await listAssignedUsers(context.db, [nodeId])).length,
    node_has_transfers: await countPendingTransfers(context.db, nodeId),
  };
  for (const [problemCode, count] of Object.entries(dependentCounts)) {
    if (count > 0) throw createOrganizationProblem(problemCode, { current: before, count });
  }
  await updateRow(context.db, "nodes", nodeId, { voidedAt: context.now, voidReason: reason });
  return recordNodeChange(context, nodeId, { action: "void", before, reason });
};

export const restoreNode = async (context, nodeId) => {
  await lockAccess(context);
  const before = context.scope.requireNode(nodeId);
  if (!before.voidedAt) throw createOrganizationProblem("node_not_archived", { current: before });
  requireParent(context, before.parentId);
  await updateRow(context.db, "nodes", nodeId, { voidedAt: null, voidReason: null });
  return recordNodeChange(context, nodeId, { action: "restore", before });
};
