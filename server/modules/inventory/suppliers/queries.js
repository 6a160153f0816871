import sql from "sql-template-tag";

export const listRestaurantSuppliers = (db, nodeId) =>
  db.queryRows(sql`SELECT * FROM suppliers WHERE node_id = ${nodeId} AND voided_at IS NULL ORDER BY name, id`);

export const insertSuppliers = (db, nodeId, suppliers) =>
  db.queryRows(sql`
    INSERT INTO suppliers (node_id, name, email, phone, delivery_weekdays, lead_days)
    SELECT ${nodeId}, name, email, phone, coalesce("deliveryWeekdays", '{}'), coalesce("leadDays", 1)
    FROM json_to_recordset(${JSON.stringify(suppliers)})
      AS supplier(name text, email text, phone text, "deliveryWeekdays" smallint[], "leadDays" smallint)
    RETURNING *`);

export const unlinkSupplierItems = (db, { id, nodeId }) =>
  db.execute(sql`UPDATE items SET supplier_id = NULL WHERE node_id = ${nodeId} AND supplier_id = ${id}`);
