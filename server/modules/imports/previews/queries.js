import sql from "sql-template-tag";

export const insertBatch = (db, { importId, index, nodeId, records }) =>
  db.execute(sql`
    INSERT INTO import_batches (import_id, index, node_id, records)
    VALUES (${importId}, ${index}, ${nodeId}, ${JSON.stringify(records)})`);

export const listBatchIndexes = async (db, importId) => {
  const rows = await db.queryRows(sql`SELECT index FROM import_batches WHERE import_id = ${importId} ORDER BY index`);
  return rows.map((row) => row.index);
};

/** Deletes one batch and returns its `{ nodeId, records }`. */
export const takeBatch = (db, importId, index) =>
  db.queryRow(sql`
    DELETE FROM import_batches WHERE import_id = ${importId} AND index = ${index} RETURNING node_id, records`);

export const upsertMappings = (db, { nodeId, kind, corrections }, now) =>
  db.execute(sql`
    INSERT INTO import_mappings (node_id, kind, signature, mapping, used_at)
    SELECT DISTINCT ON (signature) ${nodeId}::uuid, ${kind}, signature, mapping, ${now}::timestamptz
    FROM json_to_recordset(${JSON.stringify(corrections)}) AS entry(signature text, mapping json)
    ON CONFLICT (node_id, kind, md5(signature)) DO UPDATE SET mapping = excluded.mapping, used_at = excluded.used_at`);

export const deleteImport = (db, id) => db.execute(sql`DELETE FROM imports WHERE id = ${id}`);

export const deleteImportsBefore = (db, instant) => db.execute(sql`DELETE FROM imports WHERE created_at < ${instant}`);
