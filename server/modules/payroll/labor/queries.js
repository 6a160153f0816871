import sql from "sql-template-tag";

/** Lists each day's current revision beside its cached figures. Either side can be missing. */
export const selectCachedDays = (db, { nodeIds, from, to }) => {
  const filter = sql`node_id = ANY(${nodeIds}) AND date BETWEEN ${from} AND ${to}`;
  return db.queryRows(sql`
    SELECT node_id, date, revision, fingerprint, hours, overtime_hours, cost
    FROM (SELECT * FROM timesheet_revisions WHERE ${filter}) AS revisions
    FULL JOIN (SELECT * FROM labor_day_cache WHERE ${filter}) AS cache USING (node_id, date)`);
};

/** Writes nothing while another transaction is filling the organization's cache, so that readers never wait. */
export const upsertCachedDays = (db, days) =>
  db.execute(sql`
    INSERT INTO labor_day_cache (node_id, date, fingerprint, hours, overtime_hours, cost)
    SELECT * FROM json_to_recordset(${JSON.stringify(days)})
      AS day("nodeId" uuid, date date, fingerprint text, hours numeric, "overtimeHours" numeric, cost numeric)
    WHERE (SELECT pg_try_advisory_xact_lock(hashtextextended('labor_day_cache:' || current_org_id(), 0)))
    ON CONFLICT (node_id, date) DO UPDATE SET fingerprint = excluded.fingerprint, hours = excluded.hours,
      overtime_hours = excluded.overtime_hours, cost = excluded.cost`);

/** `days` are `{ nodeId, date }`. */
export const selectSalesDays = (db, days) =>
  db.queryRows(sql`
    SELECT node_id, date, sales, hourly
    FROM unnest(${days.map((day) => day.nodeId)}::uuid[], ${days.map((day) => day.date)}::date[]) AS day(node_id, date)
    JOIN sales_days USING (node_id, date) WHERE voided_at IS NULL`);
