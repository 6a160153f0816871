import sql from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";
import { joinConditions, matchNodes } from "#server/platform/rows.js";

export const selectPunchesById = (db, ids) =>
  db.queryRows(sql`SELECT * FROM punches WHERE id = ANY(${ids}) ORDER BY at, seq`);

export const selectOwnPunches = (db, { userId, since }) =>
  db.queryRows(sql`
    SELECT * FROM punches
    WHERE employee_id = (SELECT id FROM employees WHERE user_id = ${userId}) AND at >= ${since} AND voided_at IS NULL
    ORDER BY at, seq`);

/** Includes held and voided punches. */
export const selectEmployeePunches = (db, { employeeId, start, end }) =>
  db.queryRows(sql`
    SELECT * FROM punches WHERE employee_id = ${employeeId} AND at BETWEEN ${start} AND ${end} ORDER BY at, seq`);

/** Returns the ids among `ids` of the "in" punches that no "out" closes. */
export const selectOpenPunchIds = async (db, ids) => {
  const rows = await db.queryRows(sql`
    SELECT id FROM punches punch WHERE id = ANY(${ids}) AND 'out' IS DISTINCT FROM (
      SELECT type FROM punches later
      WHERE later.employee_id = punch.employee_id AND (later.at, later.seq) > (punch.at, punch.seq)
        AND later.type IN ('in', 'out') AND NOT later.held AND later.voided_at IS NULL
      ORDER BY later.at, later.type DESC LIMIT 1)`);
  return rows.map((row) => row.id);
};

/** Newest first. Over several restaurants the punches are grouped by restaurant, which is the order of the index. */
export const queryPunchPage = (db, { nodeIds, employeeId, from, to, limit, after }) => {
  const conditions = joinConditions([
    matchNodes("node_id", nodeIds),
    employeeId && sql`employee_id = ${employeeId}`,
    from && sql`date >= ${from}`,
    to && sql`date <= ${to}`,
  ]);
  const nodeOrder = nodeIds.length === 1 ? ["date"] : ["nodeId", "date"];
  return queryPage(db, sql`SELECT * FROM punches WHERE voided_at IS NULL AND ${conditions}`, {
    orderBy: [...(employeeId ? [] : nodeOrder), "at", "seq"],
    descending: true,
    limit,
    after,
  });
};

export const hasPunchAtNode = async (db, { employeeId, nodeId }) =>
  Boolean(
    await db.queryRow(sql`SELECT 1 FROM punches WHERE employee_id = ${employeeId} AND node_id = ${nodeId} LIMIT 1`),
  );
