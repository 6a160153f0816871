import sql from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";
import { matchNodes } from "#server/platform/rows.js";
import { selectUserName } from "../queries.js";

const SELECT_WASTE = sql`
  SELECT waste.*, ${selectUserName("waste.created_by")} AS by_name,
    (SELECT name FROM items WHERE id = waste.item_id) AS name, (SELECT unit FROM items WHERE id = waste.item_id) AS unit
  FROM waste_entries waste`;

export const queryWastePage = (db, nodeIds, page) =>
  queryPage(db, sql`${SELECT_WASTE} WHERE ${matchNodes("node_id", nodeIds)}`, {
    ...page,
    orderBy: ["at", "id"],
    descending: true,
  });

export const findWasteEntry = (db, id) => db.queryRow(sql`${SELECT_WASTE} WHERE id = ${id}`);

/** Lists the ids of the items that occur most often among the restaurant's last 200 waste entries. */
export const listFrequentItems = (db, nodeId, limit) =>
  db.queryRows(sql`
    SELECT item_id FROM (
      SELECT item_id, at FROM waste_entries WHERE node_id = ${nodeId} AND voided_at IS NULL ORDER BY at DESC LIMIT 200
    ) recent
    GROUP BY item_id ORDER BY count(*) DESC, max(at) DESC LIMIT ${limit}`);
