import sql, { empty } from "sql-template-tag";
import { addDays } from "#core/common/time.js";
import { AUTOMATIC_POINTS, ON_TIME_WINDOW } from "#core/display/points.js";
import { queryPage } from "#server/platform/paging.js";
import { matchNodes } from "#server/platform/rows.js";

export const buildEntryFilters = ({ employeeId, period }) => [
  employeeId && sql`employee_id = ${employeeId}`,
  period && sql`period = ${period}`,
];

const buildRosterRows = (nodeIds) => sql`
  UNION ALL SELECT id, 0 FROM employees WHERE node_id = ANY(${nodeIds})
  UNION ALL SELECT id, 0 FROM employees WHERE other_node_ids <> '{}' AND other_node_ids && ${nodeIds}`;

/** Ranks the active employees by their points in `period`. Equal scores share a rank. */
export const queryLeaderboardPage = (db, { nodeIds, period, includesZeroScores, limit, after }) =>
  queryPage(
    db,
    sql`
      SELECT total.employee_id, employee.name, employee.position, employee.user_id, ${period}::text AS period,
        total.score, rank() OVER (ORDER BY total.score DESC)::int AS rank
      FROM (
        SELECT employee_id, sum(points)::int AS score FROM (
          SELECT employee_id, points FROM point_entries
          WHERE ${matchNodes("node_id", nodeIds)} AND period = ${period} AND voided_at IS NULL
          ${includesZeroScores ? buildRosterRows(nodeIds) : empty}
        ) AS entry GROUP BY employee_id
      ) AS total,
      LATERAL (SELECT * FROM employees WHERE id = total.employee_id LIMIT 1) AS employee
      WHERE employee.status = 'active' AND employee.voided_at IS NULL`,
    { orderBy: ["rank", "name", "employeeId"], limit, after },
  );

// Under row-level security only plain columns can bound an index scan, so OFFSET 0 keeps the window from being inlined.
const buildPublishedShifts = ({ nodeId, since, until }) => sql`
  SELECT shift.id, shift.node_id, shift.employee_id, employee.user_id, shift.date, shift.start_at,
    shift.start_at - make_interval(mins => ${ON_TIME_WINDOW.earlyMinutes}) AS window_start,
    shift.start_at + make_interval(mins => ${ON_TIME_WINDOW.graceMinutes}) AS window_end
  FROM shifts shift JOIN employees employee ON employee.id = shift.employee_id
  WHERE shift.node_id = ${nodeId} AND shift.start_at BETWEEN ${since} AND ${until}
    AND shift.published AND shift.voided_at IS NULL
  OFFSET 0`;

// A punch that its own employee entered or edited as a manager would be a self-award.
const buildOnTimeShifts = (range) => sql`
  SELECT 'punch' AS source, shift.id AS source_id, shift.employee_id, shift.date, shift.start_at AS at, '' AS reason,
    ${AUTOMATIC_POINTS.punch}::int AS points
  FROM (${buildPublishedShifts(range)}) AS shift,
  LATERAL (
    SELECT FROM punches punch
    WHERE punch.employee_id = shift.employee_id AND punch.at BETWEEN shift.window_start AND shift.window_end
      AND punch.node_id = shift.node_id AND punch.type = 'in' AND NOT punch.held AND punch.voided_at IS NULL
      AND (punch.edited_by = shift.user_id) IS NOT TRUE
    LIMIT 1
  ) AS punch`;

// The answers are deliberately ignored. A form that its submitter started, or assigned once, would be a self-award.
// The condition on `date` only bounds the index scan.
const buildOnTimeForms = ({ nodeId, since, until }) => sql`
  SELECT 'form', form.id, employee.id, form.date, form.submitted_at, form.title, ${AUTOMATIC_POINTS.form}::int
  FROM form_assignments form JOIN employees employee ON employee.user_id = form.submitted_by
  WHERE form.node_id = ${nodeId} AND form.date >= ${addDays(since.toISOString(), -2)}
    AND form.submitted_at BETWEEN ${since} AND ${until} AND form.submitted_at <= form.due
    AND NOT form.confidential AND NOT form.self_started AND form.voided_at IS NULL
    AND (form.repeat_id IS NOT NULL OR form.assigned_by IS DISTINCT FROM form.submitted_by)`;

/**
 * Makes a restaurant's automatic entries between `since` and `until` match what its shifts, punches and forms earn.
 * Only entries from `reversibleSince` are reversed. Returns the number of entries posted or reversed.
 */
export const reconcileAutomaticEntries = async (db, { reversibleSince, now, ...range }) => {
  const { changeCount } = await db.queryRow(sql`
    WITH earned AS (${buildOnTimeShifts(range)} UNION ALL ${buildOnTimeForms(range)}),
    posted AS (
      SELECT id, source_id, employee_id, at FROM point_entries
      WHERE node_id = ${range.nodeId} AND at >= ${range.since} AND source <> 'award' AND voided_at IS NULL
    ),
    difference AS MATERIALIZED (
      SELECT earned.*, posted.id AS entry_id, posted.at AS entry_at
      FROM earned FULL JOIN posted ON posted.source_id = earned.source_id AND posted.employee_id = earned.employee_id
      WHERE earned.source_id IS NULL OR posted.id IS NULL
    ),
    reversed AS (
      UPDATE point_entries SET voided_at = ${now}
      WHERE voided_at IS NULL AND id = ANY(ARRAY(SELECT entry_id FROM difference WHERE entry_at >= ${reversibleSince}))
      RETURNING id
    ),
    inserted AS (
      INSERT INTO point_entries (node_id, employee_id, period, points, source, source_id, reason, at)
      SELECT ${range.nodeId}, employee_id, to_char(date, 'YYYY-MM'), points, source, source_id, reason,
        date_trunc('milliseconds', at)
      FROM difference WHERE entry_id IS NULL
      ON CONFLICT DO NOTHING RETURNING id
    )
    SELECT ((SELECT count(*) FROM reversed) + (SELECT count(*) FROM inserted))::int AS change_count`);
  return changeCount;
};
