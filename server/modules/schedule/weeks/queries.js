import sql from "sql-template-tag";
import { buildStaffCondition } from "../roster/queries.js";

const buildWeekCondition = ({ nodeId, range }) =>
  sql`node_id = ${nodeId} AND start_at >= ${range.from} AND start_at < ${range.to} AND voided_at IS NULL`;

/** Returns the restaurant's `minimumCrew`, the kind of batch that can be undone, and its requests to decide. */
export const queryWeekState = (db, { nodeId, weekStart, today, now }) =>
  db.queryRow(sql`
    SELECT
      coalesce((SELECT minimum_crew FROM schedule_settings WHERE node_id = ${nodeId}), '[]') AS minimum_crew,
      (SELECT kind FROM schedule_batches WHERE node_id = ${nodeId} AND week_start = ${weekStart}) AS undoable_kind,
      (SELECT count(*)::int FROM employees e JOIN time_off_requests r ON r.employee_id = e.id
        WHERE ${buildStaffCondition([nodeId])} AND e.status = 'active'
          AND r.to_date >= ${today} AND r.status = 'pending' AND r.voided_at IS NULL)
      + (SELECT count(*)::int FROM shift_offers o JOIN shifts s ON s.id = o.shift_id
        WHERE o.status = 'claimed' AND s.node_id = ${nodeId} AND s.start_at > ${now} AND s.voided_at IS NULL)
        AS request_count`);

export const upsertMinimumCrew = (db, { nodeId, minimumCrew }) =>
  db.queryRow(sql`
    INSERT INTO schedule_settings (node_id, minimum_crew) VALUES (${nodeId}, ${JSON.stringify(minimumCrew)})
    ON CONFLICT (node_id) DO UPDATE SET minimum_crew = excluded.minimum_crew
    RETURNING (SELECT minimum_crew FROM schedule_settings WHERE node_id = ${nodeId}) AS previous_minimum_crew`);

export const publishDraftShifts = (db, week) =>
  db.queryRows(sql`
    UPDATE shifts SET published = true, batch_id = NULL WHERE ${buildWeekCondition(week)} AND NOT published
    RETURNING id, employee_id`);

export const deleteShifts = (db, ids) => db.execute(sql`DELETE FROM shifts WHERE id = ANY(${ids})`);

export const deleteBatchShifts = (db, week, batchId) =>
  db.execute(sql`DELETE FROM shifts WHERE ${buildWeekCondition(week)} AND batch_id = ${batchId} AND NOT published`);

/** Inserts unpublished `shifts`, each `{ employeeId, date, start, end, position, note, source }`. */
export const insertDraftShifts = (db, { nodeId, batchId }, shifts) =>
  db.execute(sql`
    INSERT INTO shifts (node_id, batch_id, employee_id, date, start_at, end_at, position, note, source)
    SELECT ${nodeId}, ${batchId}, * FROM json_to_recordset(${JSON.stringify(shifts)})
      AS shift("employeeId" uuid, date date, start timestamptz, "end" timestamptz, position text, note text, source text)`);

export const upsertBatch = (db, { id, nodeId, weekStart, kind, replacedShifts }) =>
  db.execute(sql`
    INSERT INTO schedule_batches (id, node_id, week_start, kind, replaced_shifts)
    VALUES (${id}, ${nodeId}, ${weekStart}, ${kind}, ${JSON.stringify(replacedShifts)})
    ON CONFLICT (node_id, week_start)
    DO UPDATE SET id = excluded.id, kind = excluded.kind, replaced_shifts = excluded.replaced_shifts`);

/** Returns the deleted batch, or undefined. */
export const deleteBatch = (db, { nodeId, weekStart }) =>
  db.queryRow(sql`DELETE FROM schedule_batches WHERE node_id = ${nodeId} AND week_start = ${weekStart} RETURNING *`);
