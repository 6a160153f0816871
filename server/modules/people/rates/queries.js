import sql from "sql-template-tag";

export const selectPayRates = (db, employeeIds) =>
  db.queryRows(sql`
    SELECT id, employee_id, node_id, effective_date, rate FROM pay_rates
    WHERE employee_id = ANY(${employeeIds}) ORDER BY effective_date, node_id NULLS FIRST`);

/** Replaces any rate with the same employee, date and restaurant. */
export const upsertPayRates = (db, rates) =>
  db.execute(sql`
    INSERT INTO pay_rates (employee_id, node_id, effective_date, rate)
    SELECT * FROM json_to_recordset(${JSON.stringify(rates)})
      AS rate("employeeId" uuid, "nodeId" uuid, "effectiveDate" date, rate numeric)
    ON CONFLICT (employee_id, effective_date, coalesce(node_id, employee_id)) DO UPDATE SET rate = excluded.rate`);

export const deletePayRate = (db, id) => db.execute(sql`DELETE FROM pay_rates WHERE id = ${id}`);

/** Lists the employees' punched days that lie in a closed period, with that period's range. */
export const selectClosedWorkDays = (db, employeeIds) =>
  db.queryRows(sql`
    SELECT DISTINCT punch.employee_id, punch.node_id, punch.date, period."from", period."to"
    FROM payroll_periods period
    JOIN punches punch ON punch.date BETWEEN period."from" AND period."to" AND punch.node_id = ANY(period.restaurant_ids)
    WHERE period.voided_at IS NULL AND punch.employee_id = ANY(${employeeIds})
      AND NOT punch.held AND punch.voided_at IS NULL`);
