import sql from "sql-template-tag";

/** Returns the id of the user's employee record, created if missing. The row stays locked, which orders punches. */
export const upsertOwnEmployee = (db, { userId, name, nodeId, hireDate }) =>
  db.queryRow(sql`
    INSERT INTO employees (user_id, name, node_id, hire_date) VALUES (${userId}, ${name}, ${nodeId}, ${hireDate})
    ON CONFLICT (user_id) DO UPDATE SET user_id = excluded.user_id RETURNING id`);

export const findLastPunch = (db, { userId, until }) =>
  db.queryRow(sql`
    SELECT * FROM punches
    WHERE employee_id = (SELECT id FROM employees WHERE user_id = ${userId}) AND at <= ${until} AND NOT held
    ORDER BY at DESC, seq DESC LIMIT 1`);

export const listPunchesSince = (db, { userId, since }) =>
  db.queryRows(sql`
    SELECT * FROM punches WHERE employee_id = (SELECT id FROM employees WHERE user_id = ${userId}) AND at >= ${since}
    ORDER BY at, seq`);
