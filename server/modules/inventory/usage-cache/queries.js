import sql from "sql-template-tag";
import { getMonthEnd, getMonthStart } from "#core/common/months.js";
import { addDays } from "#core/common/time.js";

/** Returns the whole months of the period as `[start, end)`. Without any, both are the day after `to`. */
const findWholeMonths = ({ from, to }) => {
  const start = addDays(getMonthEnd(addDays(from, -1)), 1);
  const end = getMonthStart(addDays(to, 1));
  return start < end ? { start, end } : { start: addDays(to, 1), end: addDays(to, 1) };
};

/** The month of the restaurant's first count that a queued change affects. Sales after its last count affect none. */
const selectFirstChangedMonth = (nodeId) => sql`
  SELECT date_trunc('month', min(date)::timestamp)::date AS month FROM stock_movements
  WHERE node_id = ${nodeId} AND account IN ('variance', 'opening')
    AND date >= (SELECT min(date) FROM usage_changes WHERE node_id = ${nodeId})`;

/** Lists the cached months between the month starts `from` and `to` that no queued change affects. */
export const listCachedMonths = (db, { nodeIds, from, to }) =>
  db.queryRows(sql`
    SELECT node_id, cached.month, fingerprint, version
    FROM unnest(${nodeIds}::uuid[]) AS node(id), LATERAL (${selectFirstChangedMonth(sql`node.id`)}) changed,
      usage_months cached
    WHERE node_id = node.id AND cached.month BETWEEN ${from} AND ${to}
      AND cached.month < coalesce(changed.month, 'infinity')`);

export const lockRestaurantUsage = (db, nodeId) =>
  db.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended('usage:' || ${nodeId}, 0))`);

/** Empties the restaurant's queue into its months. Their lines stay, since another request may be about to read them. */
export const applyQueuedChanges = (db, nodeId) =>
  db.execute(sql`
    WITH applied AS (DELETE FROM usage_changes WHERE node_id = ${nodeId})
    UPDATE usage_months SET fingerprint = NULL
    WHERE node_id = ${nodeId} AND month >= (${selectFirstChangedMonth(nodeId)})`);

export const deleteMonthLines = (db, { nodeId, month }) =>
  db.execute(sql`
    WITH totals AS (DELETE FROM usage_item_months WHERE node_id = ${nodeId} AND month = ${month})
    DELETE FROM usage_lines WHERE node_id = ${nodeId} AND date BETWEEN ${month} AND ${getMonthEnd(month)}`);

export const insertMonth = (db, { nodeId, month, fingerprint }, lines) =>
  db.execute(sql`
    WITH lines AS (
      INSERT INTO usage_lines
      SELECT (SELECT current_org_id()), ${nodeId}, * FROM json_to_recordset(${JSON.stringify(lines)})
        AS line("itemId" uuid, date date, "countIndex" integer, "unexplainedValue" numeric, variance numeric,
          value numeric, "expectedUse" numeric, method text, sales numeric)
      RETURNING org_id, node_id, item_id, unexplained_value
    ), totals AS (
      INSERT INTO usage_item_months
      SELECT org_id, node_id, ${month}, item_id, sum(unexplained_value) FROM lines GROUP BY org_id, node_id, item_id
    )
    INSERT INTO usage_months (node_id, month, fingerprint) VALUES (${nodeId}, ${month}, ${fingerprint})
    ON CONFLICT (node_id, month) DO UPDATE SET fingerprint = excluded.fingerprint, version = excluded.version`);

/**
 * Returns the period's `total`, `lossTotal` and `rowCount`, and in `data` the `limit` items with the largest loss.
 * Ranking reads one column, whole months from the rollup. The other figures are summed only for the items returned.
 */
export const sumCachedUsage = (db, { nodeIds, from, to, limit }) => {
  const months = findWholeMonths({ from, to });
  return db.queryRow(sql`
    WITH totals AS MATERIALIZED (
      SELECT item.* FROM unnest(${nodeIds}::uuid[]) AS node(id), LATERAL (
        SELECT item_id, sum(unexplained_value) AS amount FROM (
          SELECT item_id, unexplained_value FROM usage_lines
          WHERE node_id = node.id AND date >= ${from} AND date < ${months.start}
          UNION ALL
          SELECT item_id, unexplained_value FROM usage_item_months
          WHERE node_id = node.id AND month >= ${months.start} AND month < ${months.end}
          UNION ALL
          SELECT item_id, unexplained_value FROM usage_lines
          WHERE node_id = node.id AND date >= ${months.end} AND date <= ${to}
        ) line GROUP BY item_id
      ) item
    ), page AS (
      SELECT item_id AS "itemId", node_id AS "nodeId", catalog_entry_id AS "catalogEntryId", name, unit, figures.*,
        round(amount, 2)::text AS "unexplainedValue"
      FROM (SELECT * FROM totals ORDER BY amount, item_id LIMIT ${limit}) ranked JOIN items ON items.id = item_id,
        LATERAL (
          SELECT array_agg(method ORDER BY date, count_index) AS methods, round(sum(variance), 4)::text AS variance,
            round(sum(value), 2)::text AS value, round(sum(expected_use), 4)::text AS "expectedUse",
            round(sum(variance) + sum(expected_use), 4)::text AS unexplained,
            CASE WHEN count(sales) = count(*) THEN round(sum(sales), 2)::text END AS sales
          FROM usage_lines WHERE item_id = ranked.item_id AND date BETWEEN ${from} AND ${to}
        ) figures
      ORDER BY amount, name, item_id
    )
    SELECT round(coalesce(sum(amount), 0), 2) AS total, round(coalesce(sum(least(amount, 0)), 0), 2) AS loss_total,
      count(*)::integer AS row_count, (SELECT coalesce(json_agg(page), '[]') FROM page) AS data
    FROM totals`);
};
