import sql from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";

const selectFolderRows = (nodeIds) => sql`
  SELECT node_id, folder, 1 AS item_count FROM shared_items WHERE node_id = ANY(${nodeIds}) AND voided_at IS NULL
  UNION ALL
  SELECT node_id, folder, 0 FROM shared_folders WHERE node_id = ANY(${nodeIds})`;

const matchSubtree = (folder) => sql`starts_with(folder || '/', ${`${folder}/`})`;

export const queryFolderPage = (db, { nodeIds, inheritedNodeIds, limit, after }) => {
  const select = sql`
    SELECT folder, sum(item_count)::integer AS item_count, bool_or(node_id = ANY(${inheritedNodeIds})) AS is_inherited
    FROM (${selectFolderRows(nodeIds)}) AS folder_row WHERE folder <> '' GROUP BY folder`;
  return queryPage(db, select, { orderBy: ["folder"], limit, after });
};

/** Returns `{ itemCount, maxLength }` for `folder` and its subfolders, or undefined when it does not exist. */
export const measureSubtree = (db, { nodeIds, folder }) =>
  db.queryRow(sql`
    SELECT sum(item_count)::integer AS item_count, max(length(folder)) AS max_length
    FROM (${selectFolderRows(nodeIds)}) AS folder_row WHERE ${matchSubtree(folder)} HAVING count(*) > 0`);

export const insertFolder = (db, { nodeId, folder }) =>
  db.execute(sql`INSERT INTO shared_folders (node_id, folder) VALUES (${nodeId}, ${folder}) ON CONFLICT DO NOTHING`);

export const deleteSubtree = (db, { nodeIds, folder }) =>
  db.queryRows(sql`
    DELETE FROM shared_folders WHERE node_id = ANY(${nodeIds}) AND ${matchSubtree(folder)} RETURNING node_id, folder`);

export const moveSubtree = async (db, { nodeIds, folder, destination }) => {
  const movedFolder = sql`${destination}::text || substr(folder, length(${folder}::text) + 1)`;
  await db.execute(sql`
    UPDATE shared_items SET folder = ${movedFolder}
    WHERE node_id = ANY(${nodeIds}) AND voided_at IS NULL AND ${matchSubtree(folder)}`);
  // Deleting and inserting merges into a destination that already exists.
  const rows = await deleteSubtree(db, { nodeIds, folder });
  await db.execute(sql`
    INSERT INTO shared_folders (node_id, folder)
    SELECT "nodeId", ${movedFolder} FROM json_to_recordset(${JSON.stringify(rows)}) AS moved("nodeId" uuid, folder text)
    ON CONFLICT DO NOTHING`);
};
