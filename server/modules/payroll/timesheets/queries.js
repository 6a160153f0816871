import sql from "sql-template-tag";

export const selectActiveEmployees = (db, nodeIds) =>
  db.queryRows(sql`
    SELECT id, name, user_id FROM employees
    WHERE status = 'active' AND voided_at IS NULL
      AND (node_id = ANY(${nodeIds}) OR (other_node_ids <> '{}' AND other_node_ids && ${nodeIds}))`);

export const hasPunchAtNodes = async (db, employeeId, nodeIds) =>
  Boolean(
    await db.queryRow(
      sql`SELECT 1 FROM punches WHERE employee_id = ${employeeId} AND node_id = ANY(${nodeIds}) LIMIT 1`,
    ),
  );
