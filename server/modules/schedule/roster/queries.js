import sql from "sql-template-tag";
import { buildOverlapCondition, SELECT_SHIFTS } from "../shifts/queries.js";

/** Matches the employees `e` who work at any of `nodeIds`. The `<>` test selects a partial index. */
export const buildStaffCondition = (nodeIds) =>
  sql`(e.node_id = ANY(${nodeIds}) OR (e.other_node_ids <> '{}' AND e.other_node_ids && ${nodeIds}))`;

const IS_EMPLOYED = sql`e.status = 'active' AND e.voided_at IS NULL`;

/** Lists `onlyEmployeeIds`, or else the restaurant's staff and anyone else with a shift there in `range`. */
export const queryRosterEmployees = (db, { nodeId, onlyEmployeeIds, range, dates }) => {
  const isActive = sql`(${IS_EMPLOYED} AND ${buildStaffCondition([nodeId])})`;
  const selectIds = onlyEmployeeIds
    ? sql`SELECT unnest(${onlyEmployeeIds}::uuid[])`
    : sql`SELECT e.id FROM employees e WHERE ${isActive}
          UNION SELECT s.employee_id FROM shifts s WHERE s.node_id = ${nodeId} AND ${buildOverlapCondition(range)}`;
  return db.queryRows(sql`
    SELECT e.id, e.node_id, e.other_node_ids, e.user_id, e.name, e.position, e.other_positions, e.hire_date,
      e.availability, ${isActive} AS is_active, (
        SELECT coalesce(json_agg(json_build_object('from', from_date, 'to', to_date) ORDER BY from_date, id), '[]')
        FROM time_off_requests
        WHERE employee_id = e.id AND to_date >= ${dates.from} AND from_date <= ${dates.to}
          AND status = 'approved' AND voided_at IS NULL
      ) AS time_off
    FROM employees e WHERE e.id = ANY(ARRAY(${selectIds})) ORDER BY e.name, e.id`);
};

/** Lists the shifts of `employeeIds` at any restaurant in `employeeRange`, and the open ones of `nodeId` in `range`. */
export const queryRosterShifts = (db, { nodeId, range, employeeIds, employeeRange }) =>
  db.queryRows(sql`
    ${SELECT_SHIFTS} WHERE s.employee_id = ANY(${employeeIds}) AND ${buildOverlapCondition(employeeRange)}
    UNION ALL
    ${SELECT_SHIFTS} WHERE s.node_id = ${nodeId} AND s.employee_id IS NULL AND ${buildOverlapCondition(range)}
    ORDER BY start, "end", id`);

export const queryUserIds = async (db, employeeIds) => {
  const rows = await db.queryRows(
    sql`SELECT user_id FROM employees WHERE id = ANY(${employeeIds}) AND user_id IS NOT NULL`,
  );
  return rows.map((row) => row.userId);
};
