import sql from "sql-template-tag";

/** Lists the catalog with the entries that `nodeIds` stock first, so that those win among entries of one name. */
export const listCatalog = (db, nodeIds) =>
  db.queryRows(sql`
    SELECT id, name, unit FROM catalog_entries
    ORDER BY id IN (SELECT catalog_entry_id FROM items WHERE node_id = ANY(${nodeIds}) AND voided_at IS NULL) DESC, id`);

export const upsertMenuItems = (db, recipes) =>
  db.execute(sql`
    INSERT INTO recipes (id, node_id, kind, name, name_key, price, lines)
    SELECT id, "nodeId", 'menuItem', name, "nameKey", price, lines
    FROM jsonb_to_recordset(${JSON.stringify(recipes)})
      AS recipe(id uuid, "nodeId" uuid, name text, "nameKey" text, price numeric, lines jsonb)
    ON CONFLICT (id) DO UPDATE SET price = excluded.price, lines = excluded.lines`);
