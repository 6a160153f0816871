import sql from "sql-template-tag";
import { DAY_MS, HOUR_MS } from "#core/common/time.js";
import { SCHEDULE_LIMITS } from "#core/schedule/limits.js";
import { PAGE_NODE_ID, queryPage } from "#server/platform/paging.js";
import { insertRow, joinConditions, updateRow } from "#server/platform/rows.js";

export const SHIFT_COLUMNS = sql`
  s.id, s.node_id, s.employee_id, (SELECT name FROM employees WHERE id = s.employee_id) AS employee_name, s.date,
  s.start_at AS start, s.end_at AS "end", s.position, s.note, s.published, s.source, s.voided_at, s.void_reason`;

export const SELECT_SHIFTS = sql`SELECT ${SHIFT_COLUMNS} FROM shifts s`;

const selectEmployeeId = (userId) => sql`(SELECT id FROM employees WHERE user_id = ${userId})`;

/** Matches the unvoided shifts `s` that overlap [from, to). The lower bound on start_at is there for the index. */
export const buildOverlapCondition = ({ from, to }) => {
  const earliestStart = new Date(new Date(from) - SCHEDULE_LIMITS.manualShiftHours * HOUR_MS);
  return sql`s.voided_at IS NULL AND s.start_at > ${earliestStart} AND s.start_at < ${to} AND s.end_at > ${from}`;
};

/** Serializes the organization's schedule writes until commit, because an overlap can span restaurants. */
export const lockSchedule = (db) =>
  db.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended('schedule ' || current_org_id(), 0))`);

export const findShift = (db, id) => db.queryRow(sql`${SELECT_SHIFTS} WHERE s.id = ${id}`);

const convertToColumns = ({ start, end, ...values }) => ({ ...values, startAt: start, endAt: end });

export const insertShift = async (db, values) =>
  findShift(db, (await insertRow(db, "shifts", convertToColumns(values))).id);

export const updateShift = async (db, id, values) => {
  await updateRow(db, "shifts", id, convertToColumns(values));
  return findShift(db, id);
};

/** The bounds on start_at hold in every zone, and let the index serve a range of business dates. */
export const queryShiftPage = (db, { nodeIds, isPublishedOnly, employeeId, from, to, limit, after }) => {
  const conditions = joinConditions([
    sql`s.node_id = ${PAGE_NODE_ID} AND s.voided_at IS NULL`,
    isPublishedOnly && sql`s.published`,
    employeeId && sql`s.employee_id = ${employeeId}`,
    from && sql`s.date >= ${from} AND s.start_at > ${new Date(Date.parse(from) - DAY_MS)}`,
    to && sql`s.date <= ${to} AND s.start_at < ${new Date(Date.parse(to) + 3 * DAY_MS)}`,
  ]);
  return queryPage(db, sql`${SELECT_SHIFTS} WHERE ${conditions}`, {
    limit,
    after,
    orderBy: ["start", "id"],
    perNodeIds: nodeIds,
  });
};

export const queryPublishedShifts = (db, { nodeIds, userId, employeeId, from, to }) =>
  db.queryRows(sql`
    ${SELECT_SHIFTS}
    WHERE s.published AND s.employee_id IS NOT NULL AND ${joinConditions([
      buildOverlapCondition({ from, to }),
      nodeIds && sql`s.node_id = ANY(${nodeIds})`,
      userId && sql`s.employee_id = ${selectEmployeeId(userId)}`,
      employeeId && sql`s.employee_id = ${employeeId}`,
    ])}
    ORDER BY s.start_at, s.id`);

/** Lists the user's published shifts that have not ended, each with its pending offer. */
export const queryOwnNextShifts = (db, { userId, now, limit }) =>
  db.queryRows(sql`
    SELECT ${SHIFT_COLUMNS}, true AS is_own, o.id AS offer_id, o.status AS offer_status
    FROM shifts s LEFT JOIN shift_offers o ON o.shift_id = s.id AND o.status IN ('offered', 'claimed')
    WHERE s.employee_id = ${selectEmployeeId(userId)} AND s.published AND ${buildOverlapCondition({ from: now, to: "infinity" })}
    ORDER BY s.start_at LIMIT ${limit}`);

export const queryTeamNextShifts = (db, { nodeIds, userId, now, limit }) =>
  db.queryRows(sql`
    SELECT ${SHIFT_COLUMNS}, s.employee_id IS NOT DISTINCT FROM ${selectEmployeeId(userId)} AS is_own
    FROM unnest(${nodeIds}::uuid[]) AS node(id), LATERAL (
      SELECT * FROM shifts
      WHERE node_id = node.id AND start_at >= ${now} AND voided_at IS NULL AND published AND employee_id IS NOT NULL
      ORDER BY start_at, id LIMIT ${limit}
    ) s
    ORDER BY s.start_at, s.id LIMIT ${limit}`);

/** Returns one row per restaurant, with its assigned shifts as `[start, end]` timestamps. */
export const queryShiftSpans = (db, { nodeIds, range, isPublishedOnly }) =>
  db.queryRows(sql`
    SELECT s.node_id,
      json_agg(ARRAY[(date_part('epoch', s.start_at) * 1000)::bigint, (date_part('epoch', s.end_at) * 1000)::bigint]) AS spans
    FROM shifts s
    WHERE s.node_id = ANY(${nodeIds}) AND s.employee_id IS NOT NULL AND ${joinConditions([
      buildOverlapCondition(range),
      isPublishedOnly && sql`s.published`,
    ])}
    GROUP BY s.node_id`);

export const deleteShift = (db, id) => db.execute(sql`DELETE FROM shifts WHERE id = ${id}`);

/** Returns the offer that it cancelled, or undefined. */
export const cancelPendingOffer = (db, shiftId) =>
  db.queryRow(sql`
    UPDATE shift_offers SET status = 'cancelled' WHERE shift_id = ${shiftId} AND status IN ('offered', 'claimed')
    RETURNING id, claimed_by`);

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
