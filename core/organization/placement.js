import { LIMITS } from "../common/limits.js";

/** Returns the number of levels in the subtree of `node`, itself included. */
export const measureSubtreeHeight = (nodes, node) =>
  nodes
    .filter(({ path }) => path.includes(node.id))
    .reduce((height, { path }) => Math.max(height, path.length - node.path.length + 1), 1);

/**
 * Returns the field error code that forbids placing a subtree under `parent`, or undefined when it is allowed.
 * A new node has no `nodeId` and a `height` of 1.
 */
export const findPlacementError = (parent, { nodeId, height = 1 } = {}) => {
  if (parent.path.includes(nodeId)) return "parent_is_descendant";
  if (parent.type === "restaurant") return "parent_is_restaurant";
  if (parent.voidedAt) return "node_archived";
  if (parent.path.length + height > LIMITS.treeDepth) return "tree_too_deep";
  return undefined;
};

/** Lists the members of `nodes` that can become the new parent of `node`. */
export const listMoveTargets = (nodes, node) => {
  const subtree = { nodeId: node.id, height: measureSubtreeHeight(nodes, node) };
  return nodes.filter((parent) => parent.id !== node.parentId && !findPlacementError(parent, subtree));
};
