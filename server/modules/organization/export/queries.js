import pg from "pg";
import sql, { join, raw } from "sql-template-tag";

// Stored responses can hold messages and other users' private data. File contents are exported as files.
const EXCLUDED_TABLES = ["idempotency_keys", "media_chunks"];
const BATCH_ROW_COUNT = 2000;
// One json value can hold a whole count or a batch of an import, so batches are also sized by their text.
const BATCH_CHARACTER_COUNT = 1000000;

const quoteIdentifier = (name) => raw(pg.escapeIdentifier(name));

/** Must be the transaction's first query. Every later one then reads the same snapshot. */
export const beginSnapshot = async (db) => {
  await db.execute(sql`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY`, { prepare: false });
  await db.execute(sql`SET LOCAL timezone = 'UTC'`, { prepare: false });
};

/** Returns `{ id }` of the credential's user if they are an active Owner at the root node. */
export const findOwnerByCredential = (db, credentialId) =>
  db.queryRow(sql`
    SELECT users.id FROM credentials
    JOIN users ON users.id = credentials.user_id AND users.status = 'active'
    JOIN roles ON roles.id = users.role_id AND roles.key = 'owner'
    JOIN nodes ON nodes.id = users.node_id AND nodes.parent_id IS NULL
    WHERE credentials.id = ${credentialId}`);

/**
 * Lists `{ name, columns }` for every table that has an org_id, so a table added later is exported too.
 * Columns named `*_hash` hold secrets and are left out, as are binary data and search vectors.
 * Unlogged tables are caches of derived figures, and are left out too.
 */
export const listExportedTables = (db) =>
  db.queryRows(sql`
    SELECT table_name AS name,
      json_agg(json_build_object('name', column_name, 'type', data_type) ORDER BY ordinal_position)
        FILTER (WHERE column_name !~ '_hash$' AND data_type NOT IN ('bytea', 'tsvector')) AS columns
    FROM information_schema.columns
    JOIN information_schema.tables USING (table_schema, table_name)
    WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND table_name <> ALL(${EXCLUDED_TABLES})
      AND table_name NOT IN (SELECT relname FROM pg_class WHERE relpersistence = 'u')
    GROUP BY table_name HAVING bool_or(column_name = 'org_id') ORDER BY table_name`);

/** Leaves out the conversations that `userId` is not a member of, with their photos. */
const buildRowFilter = ({ name, columns = [] }, userId) => {
  const ownChannelIds = sql`SELECT channel_id FROM channel_members WHERE user_id = ${userId}`;
  const isReadableHolder = sql`(
    media_holders.kind <> 'message' OR EXISTS (
      SELECT FROM messages WHERE id = media_holders.record_id AND NOT deleted AND channel_id IN (${ownChannelIds})))`;
  if (name === "channels") return sql`id IN (${ownChannelIds})`;
  if (name === "media_holders") return isReadableHolder;
  if (name === "media") {
    // An upload that no record holds yet may belong to a message that is still being sent.
    return sql`(uploaded_by = ${userId} OR EXISTS (
      SELECT FROM media_holders WHERE media_id = media.id AND attached_by = media.uploaded_by AND ${isReadableHolder}))`;
  }
  return columns.some((column) => column.name === "channel_id") ? sql`channel_id IN (${ownChannelIds})` : sql`true`;
};

// to_json writes arrays as JSON and instants as ISO 8601.
const selectAsText = ({ name, type }, index) => {
  const column = quoteIdentifier(name);
  const value = /^(ARRAY|timestamp)/.test(type) ? sql`to_json(${column}) #>> '{}'` : sql`${column}::text`;
  return sql`${value} AS ${quoteIdentifier(`column${index}`)}`;
};

const calculateNextRowCount = (batch) => {
  const characterCount = batch.flat().reduce((total, cell) => total + (cell?.length ?? 0), 0);
  return Math.min(
    Math.ceil((batch.length * BATCH_CHARACTER_COUNT) / characterCount),
    batch.length * 4,
    BATCH_ROW_COUNT,
  );
};

/** Yields the table's rows in batches from a server-side cursor. A row is an array of strings and nulls. */
export async function* readTableBatches(db, table, userId) {
  const runStatement = (statement) => db.queryRows(statement, { prepare: false });
  const fetchRows = (rowCount) => runStatement(sql`FETCH ${raw(rowCount)} FROM exported_rows`);
  await runStatement(sql`
    DECLARE exported_rows NO SCROLL CURSOR FOR
    SELECT ${join(table.columns.map(selectAsText))} FROM ${quoteIdentifier(table.name)}
    WHERE ${buildRowFilter(table, userId)}`);
  let rows = await fetchRows(1);
  while (rows.length > 0) {
    const batch = rows.map(Object.values);
    yield batch;
    rows = await fetchRows(calculateNextRowCount(batch));
  }
  await runStatement(sql`CLOSE exported_rows`);
}

export const listMediaAfter = (db, { userId, afterId = "00000000-0000-0000-0000-000000000000" }) =>
  db.queryRows(sql`
    SELECT id, org_id, name, size, created_at FROM media
    WHERE id > ${afterId} AND ${buildRowFilter({ name: "media" }, userId)} ORDER BY id LIMIT ${BATCH_ROW_COUNT}`);
