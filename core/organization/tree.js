import { groupBy } from "../common/collections.js";

const INHERITED_SETTINGS = ["timezone", "laborTargetPct", "salesPerLaborHour"];

/**
 * Returns the nodes in depth-first order, with inherited settings filled in.
 * Each gains `path` (ids from the root to itself) and `inheritedSettings` (the keys it does not set itself).
 */
export const resolveTree = (organization, nodes) => {
  const childrenByParentId = groupBy(nodes, (node) => node.parentId);
  const resolveChildren = (parent) =>
    (childrenByParentId.get(parent.id) ?? []).flatMap((node) => {
      const inheritedSettings = INHERITED_SETTINGS.filter((key) => node[key] === null);
      const resolved = {
        ...node,
        ...Object.fromEntries(inheritedSettings.map((key) => [key, parent[key]])),
        inheritedSettings,
        path: [...parent.path, node.id],
      };
      return [resolved, ...resolveChildren(resolved)];
    });
  const defaults = { timezone: organization.timezone, laborTargetPct: "30.00", salesPerLaborHour: "60.00" };
  return resolveChildren({ id: null, path: [], ...defaults });
};
