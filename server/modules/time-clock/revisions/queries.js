import sql from "sql-template-tag";
import { MAX_SPAN_DAYS } from "#core/time-clock/punchOrder.js";

/** Builds the statement that increments the revision of each (node_id, date) row of `selectDays`, in an unlocked slot. */
const buildRevisionUpsert = (selectDays) => sql`
  INSERT INTO timesheet_revisions AS existing (node_id, date, slot)
  SELECT node_id, date, coalesce(
    (SELECT slot FROM timesheet_revisions WHERE node_id = day.node_id AND date = day.date
      LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED),
    gen_random_uuid())
  FROM (SELECT DISTINCT node_id, date FROM (${selectDays}) AS input(node_id, date)) AS day
  ON CONFLICT (node_id, date, slot) DO UPDATE SET revision = existing.revision + 1`;

/** `days` are `{ nodeId, date }`. JSON hides their number, so PostgreSQL reuses one plan. */
export const incrementDayRevisions = (db, days) =>
  db.executeDeferred(
    buildRevisionUpsert(sql`SELECT * FROM json_to_recordset(${JSON.stringify(days)}) AS day("nodeId" uuid, date date)`),
  );

export const incrementRangeRevisions = (db, { from, to }) =>
  db.execute(
    buildRevisionUpsert(sql`
      SELECT id AS node_id, ${from}::date + generate_series(0, ${to}::date - ${from}::date) AS date
      FROM nodes WHERE type = 'restaurant'`),
  );

export const incrementEmployeeRevisions = (db, employeeIds) =>
  db.execute(
    buildRevisionUpsert(sql`
      SELECT node_id, date + generate_series(0, ${MAX_SPAN_DAYS}::int) AS date
      FROM punches WHERE employee_id = ANY(${employeeIds}) AND type = 'in'`),
  );
