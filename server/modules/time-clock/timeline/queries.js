import sql, { empty } from "sql-template-tag";
import { matchIds } from "#server/platform/rows.js";

// Punches travel as text, which PostgreSQL builds faster than JSON. No field holds a space or a comma.
const parsePunch = (text) => {
  const [id, nodeId, type, at, date, dayStart, timezone] = text.split(" ");
  return { id, nodeId, type, at: Number(at), date, dayStart, timezone };
};

/** Locks the user's employee, if any, and returns the columns that punching needs. */
export const lockPunchingEmployee = (db, userId) =>
  db.queryRow(sql`
    SELECT id, node_id, name, status, termination_date FROM employees WHERE user_id = ${userId} FOR NO KEY UPDATE`);

/** Selects the id of the user's employee, for selectTimeline. */
export const selectEmployeeId = (userId) => sql`(SELECT id FROM employees WHERE user_id = ${userId})`;

// The insert is sent before these ids are known, so they reach it through a setting that ends with the transaction.
// An id that someone else stores in between is not skipped, and fails the insert.
const selectExistingIds = (ids) => sql`
  set_config('trivet.existing_punch_ids', ARRAY(SELECT id FROM punches WHERE ${matchIds("id", ids)})::text, true)::uuid[]`;

const IS_NEW_ID = sql`id <> ALL((SELECT current_setting('trivet.existing_punch_ids')::uuid[])::uuid[])`;

/** Reads in one round trip all that a change to an employee's punches is checked against. */
export const selectTimeline = async (db, { employeeId, start, end, breaksStart, punchIds }) => {
  const { packedPunches, ...timeline } = await db.queryRow(sql`
    SELECT
      (SELECT string_agg(punch, ',') FROM (
        SELECT concat_ws(' ', id, node_id, type, (date_part('epoch', at) * 1000)::bigint, date, day_start, timezone)
        FROM punches
        WHERE employee_id = ${employeeId} AND at BETWEEN ${start} AND ${end} AND NOT held AND voided_at IS NULL
          AND (type IN ('in', 'out') OR at >= ${breaksStart})
        ORDER BY at, seq
      ) AS ordered_punches(punch)) AS packed_punches,
      lock_closed_periods(${start.toISOString().slice(0, 10)}) AS closed_periods,
      (SELECT coalesce(json_agg(json_build_object('nodeId', open_node_id, 'date', open_date)), '[]')
        FROM closed_workweeks
        WHERE employee_id = ${employeeId} AND week_start BETWEEN ${start} AND ${end} AND open_date IS NOT NULL
      ) AS adjustment_days
      ${punchIds ? sql`, ${selectExistingIds(punchIds)} AS existing_ids` : empty}`);
  return { punches: packedPunches?.split(",").map(parsePunch) ?? [], ...timeline };
};

const buildPunchRows = (punches) => sql`
  json_to_recordset(${JSON.stringify(punches)}) AS input(
    id uuid, "nodeId" uuid, type text, at timestamptz, date date, "dayStart" text, timezone text,
    source text, "deviceAt" timestamptz, "receivedAt" timestamptz, "clockDriftMinutes" integer, "heldReason" text,
    "editedBy" uuid, "editReason" text, versions jsonb, "voidedAt" timestamptz, "voidReason" text)`;

export const insertPunches = (db, employeeId, { punches, skipsRepeats }) =>
  db.executeDeferred(sql`
    INSERT INTO punches (employee_id, id, node_id, type, at, date, day_start, timezone, source, device_at, received_at,
      clock_drift_minutes, held_reason, edited_by, edit_reason, versions, voided_at, void_reason)
    SELECT ${employeeId}, * FROM ${buildPunchRows(punches)}
    ${skipsRepeats ? sql`WHERE ${IS_NEW_ID}` : empty}`);

export const updatePunches = (db, punches) =>
  db.queryRows(sql`
    UPDATE punches SET type = input.type, at = input.at, date = input.date, held_reason = input."heldReason",
      edited_by = input."editedBy", edit_reason = input."editReason", versions = input.versions,
      voided_at = input."voidedAt", void_reason = input."voidReason"
    FROM ${buildPunchRows(punches)} WHERE punches.id = input.id RETURNING punches.*`);
