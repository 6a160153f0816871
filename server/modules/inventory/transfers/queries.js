import sql, { empty } from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";
import { matchIds } from "#server/platform/rows.js";
import { matchStatus, selectUserName } from "../queries.js";

const NAME_COLUMNS = sql`
  ${selectUserName("created_by")} AS created_by_name, ${selectUserName("validated_by")} AS validated_by_name`;

// For one restaurant, the union lets each direction come in order from its own index.
const selectScopedTransfers = (nodeIds) =>
  nodeIds.length === 1
    ? sql`
      SELECT * FROM (
        SELECT *, from_node_id AS end_node_id FROM transfers UNION ALL SELECT *, to_node_id FROM transfers
      ) transfer_end WHERE end_node_id = ${nodeIds[0]}`
    : sql`SELECT * FROM transfers WHERE from_node_id = ANY(${nodeIds}) OR to_node_id = ANY(${nodeIds})`;

export const queryTransferPage = (db, nodeIds, { status, ...page }) =>
  queryPage(
    db,
    sql`SELECT *, ${NAME_COLUMNS} FROM (${selectScopedTransfers(nodeIds)}) transfer WHERE ${matchStatus(status)}`,
    {
      ...page,
      orderBy: ["createdAt", "id"],
      descending: true,
    },
  );

export const findTransfer = (db, id, { lock = false } = {}) =>
  db.queryRow(sql`SELECT *, ${NAME_COLUMNS} FROM transfers WHERE id = ${id} ${lock ? sql`FOR NO KEY UPDATE` : empty}`);

/** Creates, at restaurant `nodeId`, the missing counterparts of the sender's `itemIds`, with no stock and no cost. */
export const insertMissingItems = (db, nodeId, itemIds) =>
  db.execute(sql`
    INSERT INTO items (node_id, catalog_entry_id, name, unit, storage_area, category, pack_name, pack_size)
    SELECT ${nodeId}, catalog_entry_id, name, unit, storage_area, category, pack_name, pack_size
    FROM items WHERE id = ANY(${itemIds}) ORDER BY catalog_entry_id
    ON CONFLICT (catalog_entry_id, node_id) WHERE voided_at IS NULL DO NOTHING`);

/** Pairs each of the sender's `itemIds` with its active counterpart at restaurant `nodeId`, or with null. */
export const listCounterparts = (db, nodeId, itemIds) =>
  db.queryRows(sql`
    SELECT id AS item_id, (
      SELECT id FROM items
      WHERE catalog_entry_id = sent.catalog_entry_id AND node_id = ${nodeId} AND voided_at IS NULL
    ) AS to_item_id
    FROM items sent WHERE ${matchIds("id", itemIds)}`);
