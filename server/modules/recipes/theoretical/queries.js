import sql from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";

/** Pages the items sold, by sales, that are not among `nameKeysByNodeId[nodeId]` of the restaurant that sold them. */
export const queryUnmatchedPage = (db, nameKeysByNodeId, { from, to, limit, after }) => {
  const select = sql`
    SELECT sold.name_key, min(sold.name) AS name, sum(sold.qty) AS qty, sum(sold.sales) AS sales
    FROM jsonb_each(${JSON.stringify(nameKeysByNodeId)}) AS menu,
      LATERAL (
        SELECT name_key, min(name) AS name, sum(qty) AS qty, sum(sales) AS sales FROM items_sold
        WHERE node_id = menu.key::uuid AND date BETWEEN ${from} AND ${to} GROUP BY name_key
      ) AS sold
    WHERE NOT menu.value ? sold.name_key
    GROUP BY sold.name_key`;
  return queryPage(db, select, { orderBy: ["sales", "nameKey"], descending: true, limit, after });
};
