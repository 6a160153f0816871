import sql from "sql-template-tag";

const selectSalesDays = ({ nodeIds, from, to }) =>
  sql`sales_days WHERE node_id = ANY(${nodeIds}) AND date BETWEEN ${from} AND ${to} AND voided_at IS NULL`;

/** Sums sales per restaurant (`date` is null), per bucket (`nodeId` is null) and in total (both are null). */
export const sumSales = (db, { firstBucketDate, bucketDayCount, ...period }) =>
  db.queryRows(sql`
    SELECT node_id, date, sum(sales) AS value, count(*)::int AS day_count
    FROM (
      SELECT node_id, date - (date - ${firstBucketDate}::date) % ${bucketDayCount} AS date, sales
      FROM ${selectSalesDays(period)}
    ) AS day
    GROUP BY GROUPING SETS ((node_id), (date), ())`);

/** Lists, per restaurant, the `dates` that have sales. */
export const listSalesDates = (db, period) =>
  db.queryRows(sql`SELECT node_id, json_agg(date) AS dates FROM ${selectSalesDays(period)} GROUP BY node_id`);

export const listSalesDays = (db, period) =>
  db.queryRows(sql`SELECT node_id, date, sales FROM ${selectSalesDays(period)}`);
