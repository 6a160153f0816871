import sql from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";

/** Pages the items sold, by sales, that are not on their restaurant's menu. `menus` are `{ nodeId, nameKeys }`. */
export const queryUnmatchedPage = (db, menus, { from, to, limit, after }) => {
  const select = sql`
    SELECT sold.name_key, min(sold.name) AS name, sum(sold.qty) AS qty, sum(sold.sales) AS sales
    FROM json_to_recordset(${JSON.stringify(menus)}) AS menu("nodeId" uuid, "nameKeys" text[]),
      LATERAL (
        SELECT name_key, min(name) AS name, sum(qty) AS qty, sum(sales) AS sales FROM items_sold
        WHERE node_id = menu."nodeId" AND date BETWEEN ${from} AND ${to} GROUP BY name_key
      ) AS sold
    WHERE sold.name_key <> ALL(menu."nameKeys")
    GROUP BY sold.name_key`;
  return queryPage(db, select, { orderBy: ["sales", "nameKey"], descending: true, limit, after });
};
