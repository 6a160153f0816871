import sql from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";
import { joinConditions } from "#server/platform/rows.js";
import { buildStaffCondition } from "../roster/queries.js";

// The bounds on start_at hold in every zone, and are there for the index.
const selectRequests = ({ includeDrafts }) => sql`
  SELECT r.id, r.employee_id, e.name AS employee_name, e.node_id, e.other_node_ids, e.user_id,
    r.from_date AS "from", r.to_date AS "to", r.note, r.status, r.created_at, r.voided_at, r.void_reason, (
      SELECT count(*)::int FROM shifts s
      WHERE s.employee_id = e.id AND s.voided_at IS NULL AND (s.published OR ${includeDrafts})
        AND s.date BETWEEN r.from_date AND r.to_date
        AND s.start_at BETWEEN (r.from_date - 2)::timestamptz AND (r.to_date + 3)::timestamptz
    ) AS shift_count
  FROM time_off_requests r JOIN employees e ON e.id = r.employee_id`;

export const findRequest = (db, id, options) => db.queryRow(sql`${selectRequests(options)} WHERE r.id = ${id}`);

/** Lists the requests of the active staff of `nodeIds`, or else those of `userId`. */
export const queryRequestPage = (db, { nodeIds, userId, from, limit, after }) => {
  const conditions = joinConditions([
    sql`r.voided_at IS NULL`,
    nodeIds ? sql`${buildStaffCondition(nodeIds)} AND e.status = 'active'` : sql`e.user_id = ${userId}`,
    from && sql`r.to_date >= ${from}`,
  ]);
  const select = sql`${selectRequests({ includeDrafts: Boolean(nodeIds) })} WHERE ${conditions}`;
  return queryPage(db, select, { limit, after, orderBy: ["from", "id"] });
};

export const findOverlappingRequest = (db, { employeeId, from, to }) =>
  db.queryRow(sql`
    SELECT id FROM time_off_requests
    WHERE employee_id = ${employeeId} AND to_date >= ${from} AND from_date <= ${to}
      AND status <> 'declined' AND voided_at IS NULL
    LIMIT 1`);
