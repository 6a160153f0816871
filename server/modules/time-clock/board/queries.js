import sql from "sql-template-tag";

/** Lists held punches and those with unreviewed clock drift, newest first. */
export const selectPunchesToReview = (db, { nodeIds, from = "-infinity", to = "infinity", limit }) =>
  db.queryRows(sql`
    SELECT id, node_id, employee_id, type, at, date, held_reason, clock_drift_minutes,
      (SELECT name FROM employees WHERE employees.id = employee_id) AS employee_name
    FROM punches
    WHERE node_id = ANY(${nodeIds}) AND date BETWEEN ${from} AND ${to}
      AND voided_at IS NULL AND (held OR (clock_drift_minutes IS NOT NULL AND edited_by IS NULL))
    ORDER BY held DESC, at DESC, seq DESC LIMIT ${limit}`);
