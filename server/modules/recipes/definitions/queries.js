import sql, { empty } from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";

/** Leaves out a menu item that another of the same name replaces further down `path`. */
export const queryRecipeIdPage = (db, { nodeIds, path, kind, limit, after }) => {
  const select = sql`
    SELECT id, name_key FROM (
      SELECT id, name_key, kind, depth, max(depth) OVER (PARTITION BY kind, name_key) AS max_depth
      FROM recipes, array_position(${path}::uuid[], node_id) AS depth
      WHERE node_id = ANY(${nodeIds}) AND voided_at IS NULL ${kind ? sql`AND kind = ${kind}` : empty}
    ) AS recipe
    WHERE kind = 'prep' OR depth IS NULL OR depth = max_depth`;
  return queryPage(db, select, { orderBy: ["nameKey", "id"], limit, after });
};
