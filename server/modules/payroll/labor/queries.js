import sql from "sql-template-tag";

const buildRevisionSelect = (filter) =>
  sql`SELECT node_id, date, sum(revision) AS revision FROM timesheet_revisions WHERE ${filter} GROUP BY node_id, date`;

/** Lists each day's current revision beside its cached figures. Either side can be missing. */
export const selectCachedDays = (db, { nodeIds, from, to }) => {
  const filter = sql`node_id = ANY(${nodeIds}) AND date BETWEEN ${from} AND ${to}`;
  return db.queryRows(sql`
    SELECT node_id, date, revision, fingerprint, hours, overtime_hours, cost
    FROM (${buildRevisionSelect(filter)}) AS revisions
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

/** The comparison must match buildFingerprint in fingerprints.js for a settled day. */
export const selectExpiredDays = (db, { nodeIds, from, to }, settingsHash) => {
  const filter = sql`node_id = ANY(${nodeIds}) AND date BETWEEN ${from} AND ${to}`;
  const statement = sql`
    SELECT node_id, date
    FROM unnest(${nodeIds}::uuid[]) AS node_id
    CROSS JOIN (SELECT ${from}::date + generate_series(0, ${to}::date - ${from}::date) AS date) AS dates
    LEFT JOIN (${buildRevisionSelect(filter)}) AS revisions USING (node_id, date)
    LEFT JOIN (SELECT * FROM labor_day_cache WHERE ${filter}) AS cache USING (node_id, date)
    WHERE fingerprint IS DISTINCT FROM ${settingsHash}::text || ',' || coalesce(revision::text, '0')`;
  return db.queryRows(statement, { prepare: false });
};

/** Selects the days with hours or an adjustment among `calculatedDays` and the rest of the range's cache entries. */
export const buildLaborDaysSelect = ({ nodeIds, from, to }, calculatedDays) => sql`
  SELECT node_id, date, coalesce(calculated.hours, cache.hours) AS hours, coalesce(calculated.cost, cache.cost) AS cost
  FROM (SELECT * FROM labor_day_cache WHERE node_id = ANY(${nodeIds}) AND date BETWEEN ${from} AND ${to}) AS cache
  FULL JOIN (
    SELECT "nodeId" AS node_id, date, hours, cost
    FROM json_to_recordset(${JSON.stringify(calculatedDays)}) AS day("nodeId" uuid, date date, hours numeric, cost numeric)
  ) AS calculated USING (node_id, date)
  WHERE coalesce(calculated.hours, cache.hours) > 0 OR coalesce(calculated.cost, cache.cost) <> 0`;
