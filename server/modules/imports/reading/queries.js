import sql from "sql-template-tag";

const REMEMBERED_MAPPING_COUNT = 50;

/** Lists the node's most recently used mappings, oldest first. */
export const listRememberedMappings = async (db, { nodeId, kind }) => {
  const rows = await db.queryRows(sql`
    SELECT signature, mapping FROM import_mappings WHERE node_id = ${nodeId} AND kind = ${kind}
    ORDER BY used_at DESC LIMIT ${REMEMBERED_MAPPING_COUNT}`);
  return rows.reverse();
};

export const findProgress = (db, userId) =>
  db.queryRow(sql`SELECT progress FROM import_progress WHERE user_id = ${userId}`);

export const upsertProgress = (db, userId, progress) =>
  db.execute(sql`
    INSERT INTO import_progress (user_id, progress) VALUES (${userId}, ${progress})
    ON CONFLICT (user_id) DO UPDATE SET progress = excluded.progress`);
