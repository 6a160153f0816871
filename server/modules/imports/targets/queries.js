import sql from "sql-template-tag";

export const listItemIdentities = (db, nodeId) =>
  db.queryRows(sql`SELECT name, unit, unit_cost FROM items WHERE node_id = ${nodeId} AND voided_at IS NULL`);

export const listEmployeeIdentities = (db, nodeId) =>
  db.queryRows(sql`SELECT name, email FROM employees WHERE node_id = ${nodeId} AND voided_at IS NULL`);

export const listAssetIdentities = (db, nodeId) =>
  db.queryRows(sql`SELECT name, serial_number FROM assets WHERE node_id = ${nodeId} AND voided_at IS NULL`);
