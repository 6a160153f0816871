import sql from "sql-template-tag";

const selectSalesDays = ({ nodeIds, from, to }) =>
  sql`sales_days WHERE node_id = ANY(${nodeIds}) AND date BETWEEN ${from} AND ${to} AND voided_at IS NULL`;

const GROUP_BY_RESTAURANT_AND_BUCKET = sql`GROUP BY GROUPING SETS ((node_id), (bucket_date), ())`;

const selectBucketDate = ({ bucket, buckets }) =>
  sql`date - (date - ${buckets[0].date}::date) % ${bucket === "week" ? 7 : 1} AS bucket_date`;

export const sumSales = (db, query) =>
  db.queryRows(sql`
    SELECT node_id, bucket_date AS date, sum(sales) AS value, count(*)::int AS day_count
    FROM (SELECT node_id, ${selectBucketDate(query)}, sales FROM ${selectSalesDays(query)}) AS day
    ${GROUP_BY_RESTAURANT_AND_BUCKET}`);

/** `cost` and `hours` are those of the restaurant-days that have sales, and `excludedCost` that of the others. */
export const sumLabor = (db, selectLaborDays, query) => {
  const statement = sql`
    SELECT node_id, bucket_date AS date, sum(cost) FILTER (WHERE has_sales) AS cost,
      sum(hours) FILTER (WHERE has_sales) AS hours, sum(cost) FILTER (WHERE NOT has_sales) AS excluded_cost
    FROM (
      SELECT node_id, ${selectBucketDate(query)}, hours, cost, sales IS NOT NULL AS has_sales
      FROM (${selectLaborDays}) AS labor
      LEFT JOIN (SELECT node_id, date, sales FROM ${selectSalesDays(query)}) AS sold USING (node_id, date)
    ) AS day
    ${GROUP_BY_RESTAURANT_AND_BUCKET}`;
  return db.queryRows(statement, { prepare: false });
};

export const listSalesDays = (db, period) =>
  db.queryRows(sql`SELECT node_id, date, sales FROM ${selectSalesDays(period)}`);
