import sql from "sql-template-tag";

// JSON parses several times faster than a numeric array.
export const querySalesDays = (db, nodeIds, { from, to }) =>
  db.queryRows(sql`
    SELECT node_id, date, sales, estimated, to_json(hourly) AS hourly FROM sales_days
    WHERE node_id = ANY(${nodeIds}) AND date BETWEEN ${from} AND ${to} AND voided_at IS NULL`);

export const queryOverrides = (db, nodeIds, { from, to }) =>
  db.queryRows(sql`
    SELECT node_id, date, sales, note FROM forecast_overrides
    WHERE node_id = ANY(${nodeIds}) AND date BETWEEN ${from} AND ${to}`);

export const upsertOverride = (db, { nodeId, date, sales, note }) =>
  db.execute(sql`
    INSERT INTO forecast_overrides (node_id, date, sales, note) VALUES (${nodeId}, ${date}, ${sales}, ${note})
    ON CONFLICT (node_id, date) DO UPDATE SET sales = excluded.sales, note = excluded.note`);

export const deleteOverride = (db, { nodeId, date }) =>
  db.execute(sql`DELETE FROM forecast_overrides WHERE node_id = ${nodeId} AND date = ${date}`);
