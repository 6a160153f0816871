import sql, { empty } from "sql-template-tag";
import { indexBy } from "#core/common/collections.js";
import { memoize } from "#core/common/memoize.js";
import { addDays } from "#core/common/time.js";

/** The bounds on `at` hold for any zone and day start. They let the employee's index serve the date range. */
const buildEmployeeFilter = ({ employeeId, from, to }) =>
  sql`AND employee_id = ${employeeId} AND at BETWEEN ${new Date(addDays(from, -1))} AND ${new Date(addDays(to, 3))}`;

/**
 * Lists the employees with an "in" or a possible pay adjustment at `nodeIds` in the date range.
 * `timezones` and `latestDayStart` are those stamped on the punches.
 */
export const selectWorkers = (db, { nodeIds, from, to, employeeId }) =>
  db.queryRows(
    sql`
      SELECT id, name, node_id, user_id, timezones, latest_day_start
      FROM (
        SELECT employee_id, json_agg(timezone) AS timezones, max(day_start COLLATE "C") AS latest_day_start
        FROM (
          SELECT employee_id, timezone, day_start FROM punches
          WHERE type = 'in' AND node_id = ANY(${nodeIds}) AND date BETWEEN ${from} AND ${to}
            ${employeeId ? buildEmployeeFilter({ employeeId, from, to }) : empty}
          UNION
          SELECT employee_id, NULL, NULL FROM closed_workweeks
          WHERE open_node_id = ANY(${nodeIds}) AND open_date BETWEEN ${from} AND ${to}
            ${employeeId ? sql`AND employee_id = ${employeeId}` : empty}
        ) AS stamps
        GROUP BY employee_id
      ) AS worked
      JOIN employees ON id = employee_id ORDER BY name, id`,
    { prepare: false },
  );

// timestamptz_send writes microseconds since this instant as a big-endian 64-bit integer.
const POSTGRES_EPOCH_MS = Date.UTC(2000, 0, 1);
const TIMESTAMP_BYTE_COUNT = 8;
const DATE_LENGTH = "YYYY-MM-DD".length;
const TYPES_BY_CODE = { o: "out", s: "breakStart", e: "breakEnd" };

const readTimestamp = (bytes, index) => {
  const offset = index * TIMESTAMP_BYTE_COUNT;
  const microseconds = bytes.readInt32BE(offset) * 2 ** 32 + bytes.readUInt32BE(offset + 4);
  return POSTGRES_EPOCH_MS + Math.round(microseconds / 1000);
};

/**
 * Returns `listPunches(employeeId)`: counted punches in time order. Only an "in" has more than `at` and `type`.
 * A chain's fortnight is 250,000 punches, so each employee's travel as one packed row that is decoded on demand.
 */
export const selectCountedPunches = async (db, { employeeIds, start, end }) => {
  const rows = await db.queryRows(sql`
    SELECT worker_id, times, type_codes, stamps
    FROM unnest(${employeeIds}::uuid[]) AS worker_id, LATERAL (
      SELECT string_agg(timestamptz_send(at), '') AS times,
        string_agg(CASE type WHEN 'in' THEN 'i' WHEN 'out' THEN 'o' WHEN 'breakStart' THEN 's' ELSE 'e' END, '')
          AS type_codes,
        string_agg(concat_ws(',', date, node_id, day_start, timezone), ';') FILTER (WHERE type = 'in') AS stamps
      FROM (
        SELECT at, type, node_id, date, day_start, timezone FROM punches
        WHERE employee_id = worker_id AND at BETWEEN ${start} AND ${end} AND NOT held AND voided_at IS NULL
        ORDER BY at, seq
      ) AS ordered_punches
    ) AS packed_punches`);
  const rowsByEmployeeId = indexBy(rows, (row) => row.workerId);
  // The clone makes flat strings. V8 compares the substrings that split returns several times slower.
  const parseRestaurant = memoize((text) => structuredClone(text.split(",")));

  return (employeeId) => {
    const { times, typeCodes, stamps } = rowsByEmployeeId.get(employeeId);
    const remainingStamps = stamps?.split(";").values();
    return (typeCodes?.split("") ?? []).map((code, index) => {
      const at = readTimestamp(times, index);
      if (code !== "i") return { at, type: TYPES_BY_CODE[code] };
      const stamp = remainingStamps.next().value;
      const [nodeId, dayStart, timezone] = parseRestaurant(stamp.slice(DATE_LENGTH + 1));
      return { at, type: "in", nodeId, date: stamp.slice(0, DATE_LENGTH), dayStart, timezone };
    });
  };
};
