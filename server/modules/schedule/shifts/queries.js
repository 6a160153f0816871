import sql from "sql-template-tag";
import { HOUR_MS } from "#core/common/time.js";
import { SCHEDULE_LIMITS } from "#core/schedule/limits.js";
import { joinConditions } from "#server/platform/rows.js";

const SELECT_SHIFTS = sql`
  SELECT s.id, s.node_id, s.employee_id, e.name AS employee_name, s.date, s.start_at AS start, s.end_at AS "end",
    s.position, s.note, s.published, s.source, s.voided_at, s.void_reason
  FROM shifts s LEFT JOIN employees e ON e.id = s.employee_id`;

/** Matches the unvoided shifts `s` that overlap [from, to). The lower bound on start_at is there for the index. */
export const buildOverlapCondition = ({ from, to }) => {
  const earliestStart = new Date(new Date(from) - SCHEDULE_LIMITS.manualShiftHours * HOUR_MS);
  return sql`s.voided_at IS NULL AND s.start_at > ${earliestStart} AND s.start_at < ${to} AND s.end_at > ${from}`;
};

/** Serializes the organization's schedule writes until commit, because an overlap can span restaurants. */
export const lockSchedule = (db) =>
  db.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended('schedule ' || current_org_id(), 0))`);

export const queryPublishedShifts = (db, { nodeIds, userId, employeeId, from, to }) =>
  db.queryRows(sql`
    ${SELECT_SHIFTS}
    WHERE s.published AND s.employee_id IS NOT NULL AND ${joinConditions([
      buildOverlapCondition({ from, to }),
      nodeIds && sql`s.node_id = ANY(${nodeIds})`,
      userId && sql`e.user_id = ${userId}`,
      employeeId && sql`s.employee_id = ${employeeId}`,
    ])}
    ORDER BY s.start_at, s.id`);

/** Returns the id and node of each shift that it made open. Offers by the employee end, and their claims lapse. */
export const unassignFutureShifts = (db, { employeeId, now }) =>
  db.queryRows(sql`
    WITH released_offers AS (
      UPDATE shift_offers
      SET status = CASE WHEN offered_by <> ${employeeId} THEN 'offered' ELSE 'cancelled' END, claimed_by = NULL
      WHERE status IN ('offered', 'claimed') AND ${employeeId} IN (offered_by, claimed_by)
    )
    UPDATE shifts SET employee_id = NULL
    WHERE employee_id = ${employeeId} AND start_at > ${now} AND voided_at IS NULL
    RETURNING id, node_id`);
