import sql, { empty } from "sql-template-tag";
import { addDays } from "#core/common/time.js";

/** The bounds on `at` hold for any zone and day start. They let the employee's index serve the date range. */
const buildEmployeeFilter = ({ employeeId, from, to }) =>
  sql`AND employee_id = ${employeeId} AND at BETWEEN ${new Date(addDays(from, -1))} AND ${new Date(addDays(to, 3))}`;

/** Lists the employees with a punch at `nodeIds` in the date range, and the latest day start stamped on one. */
export const selectWorkers = (db, { nodeIds, from, to, employeeId }) =>
  db.queryRows(
    sql`
      SELECT id, name, node_id, user_id, latest_day_start
      FROM (
        SELECT employee_id, max(day_start COLLATE "C") AS latest_day_start FROM punches
        WHERE node_id = ANY(${nodeIds}) AND date BETWEEN ${from} AND ${to}
          ${employeeId ? buildEmployeeFilter({ employeeId, from, to }) : empty}
        GROUP BY employee_id
      ) AS worked
      JOIN employees ON id = employee_id ORDER BY name, id`,
    { prepare: false },
  );

const decodePunch = (text) => {
  const [at, type, nodeId, date, dayStart] = text.split(",");
  return { at: Number(at), type, nodeId, date, dayStart };
};

/**
 * Returns a Map from employee id to counted punches in time order. Only an "in" has nodeId, date and dayStart.
 * One string per employee is several times faster to transfer and parse than one row per punch.
 */
export const selectCountedPunches = async (db, { employeeIds, start, end }) => {
  const rows = await db.queryRows(sql`
    SELECT worker_id, array_to_string(ARRAY(
      SELECT (date_part('epoch', at) * 1000)::bigint || ',' ||
        CASE WHEN type = 'in' THEN concat_ws(',', type, node_id, date, day_start) ELSE type END
      FROM punches
      WHERE employee_id = worker_id AND at BETWEEN ${start} AND ${end} AND NOT held AND voided_at IS NULL
      ORDER BY at, seq), ';') AS punches
    FROM unnest(${employeeIds}::uuid[]) AS worker_id`);
  return new Map(rows.map(({ workerId, punches }) => [workerId, punches ? punches.split(";").map(decodePunch) : []]));
};
