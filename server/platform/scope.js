import { LRUCache } from "lru-cache";
import sql from "sql-template-tag";
import { indexBy } from "#core/common/collections.js";
import { resolveTree } from "#core/organization/tree.js";
import { createProblem, requireFound } from "./problems.js";

// Keyed by tree_version, which every request reads from the database, so an entry is never stale.
const treeCache = new LRUCache({ maxSize: 20000, sizeCalculation: (tree) => tree.nodes.length + 1 });

/** Returns `{ organization, nodes, nodesById }` for the transaction's organization. Treat it as read-only. */
export const loadTree = async (db, expectedVersion) => {
  if (treeCache.has(expectedVersion)) return treeCache.get(expectedVersion);
  const { treeVersion, ...organization } = await db.queryRow(
    sql`SELECT * FROM organizations WHERE id = current_org_id()`,
  );
  const nodes = resolveTree(organization, await db.queryRows(sql`SELECT * FROM nodes ORDER BY name, id`));
  const tree = { organization, nodes, nodesById: indexBy(nodes) };
  treeCache.set(treeVersion, tree);
  return tree;
};

/** The one place that decides which nodes a caller assigned to `homeNodeId` may reach. */
export const createScope = ({ nodes, nodesById }, homeNodeId) => {
  const hasNode = (nodeId) => nodesById.get(nodeId)?.path.includes(homeNodeId) ?? false;

  const requireNode = (nodeId = homeNodeId) => {
    const node = requireFound(nodesById.get(nodeId));
    if (!hasNode(nodeId)) throw createProblem("out_of_scope");
    return node;
  };

  const listNodes = (nodeId) => {
    const top = requireNode(nodeId);
    return top.type === "restaurant" ? [top] : nodes.filter((node) => node.path.includes(top.id));
  };

  const listNodeIds = (nodeId) => listNodes(nodeId).map((node) => node.id);

  return {
    hasNode,
    /** Returns the node. Throws 404 when it is unknown and 403 when it is out of scope. */
    requireNode,
    /** Lists `nodeId` (default: the caller's node) and its descendants, archived ones included. */
    listNodes,
    listNodeIds,
    listRestaurants: (nodeId) => listNodes(nodeId).filter((node) => node.type === "restaurant"),
    /** Like requireNode, and throws 422 unless the node is a restaurant that is not archived. */
    requireRestaurant: (nodeId) => {
      const node = requireNode(nodeId);
      if (node.type !== "restaurant" || node.voidedAt) throw createProblem("restaurant_required");
      return node;
    },
    /** Adds the ancestors, for records that are readable from below (files, calendar entries, templates). */
    listInheritedNodeIds: (nodeId) => [...requireNode(nodeId).path.slice(0, -1), ...listNodeIds(nodeId)],
    requireInheritedNode: (nodeId) =>
      nodesById.get(homeNodeId).path.includes(nodeId) ? nodesById.get(nodeId) : requireNode(nodeId),
  };
};
