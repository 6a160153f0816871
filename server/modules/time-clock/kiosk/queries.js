import sql from "sql-template-tag";

export const selectRoster = (db, nodeId) =>
  db.queryRows(sql`
    SELECT id, name, (SELECT true FROM employee_pins WHERE employee_id = employees.id) IS NOT NULL AS has_pin
    FROM employees
    WHERE status = 'active' AND voided_at IS NULL
      AND (node_id = ${nodeId} OR (other_node_ids <> '{}' AND ${nodeId} = ANY(other_node_ids)))
    ORDER BY name, id`);
