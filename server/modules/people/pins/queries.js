import sql from "sql-template-tag";

export const upsertPinHash = (db, employeeId, pinHash) =>
  db.execute(sql`
    INSERT INTO employee_pins (employee_id, pin_hash) VALUES (${employeeId}, ${pinHash})
    ON CONFLICT (employee_id) DO UPDATE SET pin_hash = excluded.pin_hash`);

export const findPinHash = async (db, employeeId) =>
  (await db.queryRow(sql`SELECT pin_hash FROM employee_pins WHERE employee_id = ${employeeId}`))?.pinHash;

export const deleteAttemptCounters = (db, keys) =>
  db.execute(sql`DELETE FROM attempt_counters WHERE key = ANY(${keys})`);
