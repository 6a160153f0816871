import sql, { empty } from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";
import { matchNodes } from "#server/platform/rows.js";
import { matchStatus, selectUserName } from "../queries.js";

const SUMMARY_COLUMNS = sql`
  id, node_id, supplier_id, status, line_count, total, json_array_length(price_rises) AS price_rise_count, note,
  delivery_date, created_by, created_at, submitted_at, mailed_at, received_at, voided_at, void_reason,
  ${selectUserName("created_by")} AS created_by_name,
  (SELECT name FROM suppliers WHERE suppliers.id = supplier_id) AS supplier_name`;

export const queryOrderPage = (db, nodeIds, { status, ...page }) =>
  queryPage(
    db,
    sql`SELECT ${SUMMARY_COLUMNS} FROM orders WHERE ${matchNodes("node_id", nodeIds)} AND ${matchStatus(status)}`,
    {
      ...page,
      orderBy: ["createdAt", "id"],
      descending: true,
    },
  );

export const findOrder = (db, id, { lock = false } = {}) =>
  db.queryRow(sql`
    SELECT ${SUMMARY_COLUMNS}, lines, price_rises,
      (SELECT email FROM suppliers WHERE suppliers.id = supplier_id) AS supplier_email
    FROM orders WHERE id = ${id} ${lock ? sql`FOR NO KEY UPDATE` : empty}`);

/** Sums, per item, the lines of the restaurant's orders that are submitted and not yet received. */
export const listQuantitiesOnOrder = (db, nodeId) =>
  db.queryRows(sql`
    SELECT line."itemId" AS item_id, sum(line.qty) AS qty
    FROM orders, json_to_recordset(lines) AS line("itemId" uuid, qty numeric)
    WHERE node_id = ${nodeId} AND status = 'submitted' AND voided_at IS NULL GROUP BY line."itemId"`);
