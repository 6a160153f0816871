import sql from "sql-template-tag";

export const listRoles = (db) =>
  db.queryRows(sql`SELECT * FROM roles WHERE voided_at IS NULL ORDER BY cardinality(permissions) DESC, name`);
