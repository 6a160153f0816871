import sql from "sql-template-tag";

/** Lists the unvoided recipes at `nodeIds`, the recipes `recipeIds`, and every sub-recipe that they use. */
export const listRecipesWithSubRecipes = (db, { nodeIds, recipeIds }) =>
  db.queryRows(sql`
    WITH RECURSIVE reachable AS (
      SELECT id FROM recipes WHERE node_id = ANY(${nodeIds}) AND voided_at IS NULL
      UNION
      SELECT unnest(${recipeIds}::uuid[])
      UNION
      SELECT (sub_recipe_id #>> '{}')::uuid
      FROM reachable,
        jsonb_path_query((SELECT lines FROM recipes WHERE id = reachable.id), '$[*].recipeId') AS sub_recipe_id
    )
    SELECT * FROM recipes WHERE id = ANY(ARRAY(SELECT id FROM reachable)) ORDER BY name_key, id`);

export const listCatalogEntries = (db, ids) =>
  db.queryRows(sql`SELECT id, name, unit FROM catalog_entries WHERE id = ANY(${ids})`);

/** Serializes the organization's recipe writes, so that two concurrent edits cannot form a cycle. */
export const lockRecipeGraph = (db) =>
  db.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended('recipes:' || current_org_id(), 0))`);
