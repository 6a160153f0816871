import sql from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";
import { joinConditions } from "#server/platform/rows.js";

export const queryEmployeePage = (db, nodeIds, { status, limit, after }) => {
  const filter = joinConditions([sql`voided_at IS NULL`, status && sql`status = ${status}`]);
  // The repeated `<> '{}'` selects the partial index of the few employees who work at several restaurants.
  const select = sql`
    SELECT * FROM employees WHERE node_id = ANY(${nodeIds}) AND ${filter}
    UNION ALL
    SELECT * FROM employees
    WHERE other_node_ids <> '{}' AND other_node_ids && ${nodeIds} AND node_id <> ALL(${nodeIds}) AND ${filter}`;
  return queryPage(db, select, { orderBy: ["name", "id"], limit, after });
};

export const selectAccessDetails = (db, employeeIds) =>
  db.queryRows(sql`
    SELECT id, (SELECT status FROM users WHERE users.id = user_id) AS account_status,
      (SELECT true FROM employee_pins WHERE employee_id = employees.id) IS NOT NULL AS has_pin
    FROM employees WHERE id = ANY(${employeeIds})`);

export const findEmployeeByUserId = (db, userId) => db.queryRow(sql`SELECT * FROM employees WHERE user_id = ${userId}`);

export const findUserByEmail = (db, email) => db.queryRow(sql`SELECT id FROM users WHERE email = ${email}`);

export const lockEmployeeByUserId = (db, userId) =>
  db.queryRow(sql`SELECT * FROM employees WHERE user_id = ${userId} FOR NO KEY UPDATE`);

/** Returns undefined when a concurrent request has created the record. */
export const insertOwnEmployee = (db, { userId, name, email, nodeId, hireDate }) =>
  db.queryRow(sql`
    INSERT INTO employees (user_id, name, email, node_id, hire_date)
    VALUES (${userId}, ${name}, ${email}, ${nodeId}, ${hireDate}) ON CONFLICT (user_id) DO NOTHING RETURNING *`);

/** The advisory lock serializes two imports into one restaurant, which would otherwise both create the same people. */
export const lockRestaurantEmployees = async (db, nodeId) => {
  await db.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${`employees:${nodeId}`}, 0))`);
  return db.queryRows(
    sql`SELECT * FROM employees WHERE node_id = ${nodeId} AND voided_at IS NULL ORDER BY id FOR NO KEY UPDATE`,
  );
};

export const upsertEmployees = (db, employees) =>
  db.execute(sql`
    INSERT INTO employees (id, node_id, name, position, hire_date, email, phone, emergency_contact)
    SELECT * FROM json_to_recordset(${JSON.stringify(employees)}) AS employee(
      id uuid, "nodeId" uuid, name text, position text, "hireDate" date, email text, phone text, "emergencyContact" text)
    ON CONFLICT (id) DO UPDATE SET position = excluded.position, hire_date = excluded.hire_date, email = excluded.email,
      phone = excluded.phone, emergency_contact = excluded.emergency_contact`);

export const hasPunches = async (db, employeeId) =>
  Boolean(
    await db.queryRow(sql`SELECT 1 FROM punches WHERE employee_id = ${employeeId} AND voided_at IS NULL LIMIT 1`),
  );
