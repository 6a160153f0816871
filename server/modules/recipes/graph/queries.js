import sql from "sql-template-tag";
import { matchIds } from "#server/platform/rows.js";

/** Lists the unvoided recipes at `nodeIds`, the recipes `recipeIds`, and every sub-recipe that they use. */
export const listRecipesWithSubRecipes = (db, { nodeIds, recipeIds }) =>
  db.queryRows(sql`
    WITH RECURSIVE reachable AS (
      SELECT id FROM recipes WHERE ${matchIds("node_id", nodeIds)} AND voided_at IS NULL
      UNION
      SELECT id FROM recipes WHERE ${matchIds("id", recipeIds)}
      UNION
      -- Without the array, the planner expects 1,000 sub-recipes each and allocates a hash table to match.
      SELECT unnest(ARRAY(
        SELECT (jsonb_path_query(lines, '$[*].recipeId') #>> '{}')::uuid FROM recipes WHERE id = reachable.id))
      FROM reachable
    )
    SELECT * FROM recipes WHERE id = ANY(ARRAY(SELECT id FROM reachable)) ORDER BY name_key, id`);

/**
 * Returns, for those of `nodeIds` that have recipes, a `version` that changes with any of them or of their sub-recipes.
 * It is a hash of their ids and row versions (xmin).
 */
export const listRecipeVersions = (db, nodeIds) =>
  db.queryRows(sql`
    WITH RECURSIVE reachable AS (
      SELECT node_id, id, xmin::text::bigint AS version, jsonb_path_query_array(lines, '$[*].recipeId') AS sub_recipe_ids
      FROM recipes WHERE node_id = ANY(${nodeIds}) AND voided_at IS NULL
      UNION
      SELECT reachable.node_id, recipes.id, xmin::text::bigint, jsonb_path_query_array(lines, '$[*].recipeId')
      FROM reachable, jsonb_array_elements_text(sub_recipe_ids) AS sub_recipe_id, recipes
      WHERE recipes.id = sub_recipe_id::uuid
    )
    SELECT node_id, sum(hashtext(id::text || version)) AS version FROM reachable GROUP BY node_id`);

export const listCatalogEntries = (db, ids) =>
  db.queryRows(sql`SELECT id, name, unit FROM catalog_entries WHERE id = ANY(${ids})`);

/** Serializes the organization's recipe writes, so that two concurrent edits cannot form a cycle. */
export const lockRecipeGraph = (db) =>
  db.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended('recipes:' || current_org_id(), 0))`);
