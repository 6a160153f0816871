import sql, { empty } from "sql-template-tag";
import { indexBy } from "#core/common/collections.js";
import { memoize } from "#core/common/memoize.js";
import { addDays } from "#core/common/time.js";

/** The bounds on `at` hold for any zone and day start. They let the employee's index serve the date range. */
const buildEmployeeFilter = ({ employeeId, from, to }) =>
  sql`AND employee_id = ${employeeId} AND at BETWEEN ${new Date(addDays(from, -1))} AND ${new Date(addDays(to, 3))}`;

/** Lists the employees with an "in" at `nodeIds` in the date range, and the latest day start stamped on one. */
export const selectWorkers = (db, { nodeIds, from, to, employeeId }) =>
  db.queryRows(
    sql`
      SELECT id, name, node_id, user_id, latest_day_start
      FROM (
        SELECT employee_id, max(day_start COLLATE "C") AS latest_day_start FROM punches
        WHERE type = 'in' AND node_id = ANY(${nodeIds}) AND date BETWEEN ${from} AND ${to}
          ${employeeId ? buildEmployeeFilter({ employeeId, from, to }) : empty}
        GROUP BY employee_id
      ) AS worked
      JOIN employees ON id = employee_id ORDER BY name, id`,
    { prepare: false },
  );

// timestamptz_send writes microseconds since this instant as a big-endian 64-bit integer.
const POSTGRES_EPOCH_MS = Date.UTC(2000, 0, 1);
const TIMESTAMP_BYTE_COUNT = 8;

const readTimestamp = (bytes, index) =>
  POSTGRES_EPOCH_MS + Math.round(Number(bytes.readBigInt64BE(index * TIMESTAMP_BYTE_COUNT)) / 1000);

/**
 * Returns `listPunches(employeeId)`: counted punches in time order. Only an "in" has nodeId, date and dayStart.
 * A chain's fortnight is 250,000 punches, so each employee's travel as one packed row that is decoded on demand.
 */
export const selectCountedPunches = async (db, { employeeIds, start, end }) => {
  const rows = await db.queryRows(sql`
    SELECT worker_id, times, descriptions
    FROM unnest(${employeeIds}::uuid[]) AS worker_id, LATERAL (
      SELECT string_agg(timestamptz_send(at), '') AS times,
        string_agg(CASE type WHEN 'in' THEN concat_ws(',', type, node_id, date, day_start) ELSE type END, ';')
          AS descriptions
      FROM (
        SELECT at, type, node_id, date, day_start FROM punches
        WHERE employee_id = worker_id AND at BETWEEN ${start} AND ${end} AND NOT held AND voided_at IS NULL
        ORDER BY at, seq
      ) AS ordered_punches
    ) AS packed_punches`);
  const rowsByEmployeeId = indexBy(rows, (row) => row.workerId);
  const splitDescription = memoize((description) => description.split(","));

  return (employeeId) => {
    const { times, descriptions } = rowsByEmployeeId.get(employeeId);
    return (descriptions?.split(";") ?? []).map((description, index) => {
      const [type, nodeId, date, dayStart] = splitDescription(description);
      return { at: readTimestamp(times, index), type, nodeId, date, dayStart };
    });
  };
};
