import sql from "sql-template-tag";

const selectEntries = (entries) => sql`
  SELECT * FROM json_to_recordset(${JSON.stringify(entries)})
  AS entry(name text, unit text, "nameKey" text, "unitKey" text)`;

export const insertMissingEntries = (db, entries) =>
  db.execute(sql`
    INSERT INTO catalog_entries (name, unit, name_key, unit_key)
    ${selectEntries(entries)} ORDER BY "nameKey", "unitKey" ON CONFLICT DO NOTHING`);

export const listEntriesByNameKeys = (db, nameKeys) =>
  db.queryRows(sql`SELECT * FROM catalog_entries WHERE name_key = ANY(${nameKeys})`);

export const listEntryRestaurants = (db, catalogEntryId) =>
  db.queryRows(sql`SELECT node_id FROM items WHERE catalog_entry_id = ${catalogEntryId} AND voided_at IS NULL`);
