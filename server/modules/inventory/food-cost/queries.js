import sql, { empty } from "sql-template-tag";

// The ledger's value at the end of a day is today's stock value less the changes after that day.
const CLOSING_VALUE = sql`,
  (SELECT coalesce(sum(value), 0) FROM items WHERE node_id = period."nodeId")
    - (SELECT coalesce(sum(net_change), 0) FROM stock_days WHERE node_id = period."nodeId" AND date > period."to")
    AS closing_value`;

// A count under half the size of the largest recent one is a spot count, which does not make the figure current.
const LAST_COUNT_TIME = sql`
  SELECT max(submitted_at) FROM (
    SELECT submitted_at, line_count * 2 >= max(line_count) OVER () AS is_full FROM (
      SELECT submitted_at, line_count FROM counts
      WHERE node_id = period."nodeId" AND status = 'submitted' AND voided_at IS NULL ORDER BY submitted_at DESC LIMIT 20
    ) recent
  ) sized WHERE is_full`;

/**
 * Sums the ledger flows and sales of each `{ nodeId, from, to }` in `periods`.
 * With `isLive`, a period starts no earlier than its restaurant's first stock record, and has no sales without one.
 */
export const sumPeriodFlows = (db, periods, { isLive, withClosingValue }) =>
  db.queryRows(sql`
    SELECT period."nodeId" AS node_id, start.date AS "from", period."to", first.date AS first_stock_date, stock.*,
      (SELECT sum(sales) FROM sales_days
        WHERE node_id = period."nodeId" AND date BETWEEN start.date AND period."to" AND voided_at IS NULL
          AND (first.date IS NOT NULL OR NOT ${isLive})) AS sales,
      (SELECT sum(loss_value) FROM transfers
        WHERE from_node_id = period."nodeId" AND status = 'completed' AND voided_at IS NULL
          AND settled_date BETWEEN start.date AND period."to") AS transfer_loss,
      (${LAST_COUNT_TIME}) AS last_count_at
      ${withClosingValue ? CLOSING_VALUE : empty}
    FROM json_to_recordset(${JSON.stringify(periods)}) AS period("nodeId" uuid, "from" date, "to" date),
      LATERAL (SELECT min(date) AS date FROM stock_days WHERE node_id = period."nodeId") first,
      LATERAL (SELECT CASE WHEN ${isLive} THEN greatest(period."from", first.date) ELSE period."from" END AS date) start,
      LATERAL (
        SELECT sum(opening) AS adjustments, sum(received) AS received, sum(net_change) AS net_change,
          sum(transfer_in) AS transfers_in, -sum(transfer_out) AS transfers_out, -sum(waste) AS waste,
          sum(variance) AS gain_loss
        FROM stock_days WHERE node_id = period."nodeId" AND date BETWEEN start.date AND period."to"
      ) stock`);

/** Sums the same flows into buckets of `bucketDayCount` days that start at `firstBucketDate`. */
export const sumBucketFlows = (db, { nodeIds, from, to, firstBucketDate, bucketDayCount, byRestaurant }) =>
  db.queryRows(sql`
    SELECT CASE WHEN ${byRestaurant} THEN node_id END AS node_id,
      date - (date - ${firstBucketDate}::date) % ${bucketDayCount} AS date,
      sum(opening) AS adjustments, sum(received) AS received, sum(net_change) AS net_change,
      sum(transfer_in) AS transfers_in, -sum(transfer_out) AS transfers_out, -sum(waste) AS waste,
      sum(variance) AS gain_loss, sum(sales) AS sales, sum(loss_value) AS transfer_loss
    FROM (SELECT * FROM stock_days WHERE node_id = ANY(${nodeIds}) AND date BETWEEN ${from} AND ${to}) stock
    FULL JOIN (
      SELECT node_id, date, sales FROM sales_days
      WHERE node_id = ANY(${nodeIds}) AND date BETWEEN ${from} AND ${to} AND voided_at IS NULL
    ) sold USING (node_id, date)
    FULL JOIN (
      SELECT from_node_id AS node_id, settled_date AS date, sum(loss_value) AS loss_value FROM transfers
      WHERE from_node_id = ANY(${nodeIds}) AND status = 'completed' AND settled_date BETWEEN ${from} AND ${to}
        AND voided_at IS NULL
      GROUP BY 1, 2
    ) lost USING (node_id, date)
    GROUP BY 1, 2 ORDER BY 2, 1`);
