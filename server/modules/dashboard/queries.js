import sql from "sql-template-tag";

export const findCompletedSteps = (db, nodeIds) =>
  db.queryRow(sql`
    SELECT
      EXISTS (SELECT FROM items WHERE node_id = ANY(${nodeIds})) AS items,
      EXISTS (SELECT FROM sales_days WHERE node_id = ANY(${nodeIds}) AND voided_at IS NULL) AS sales,
      EXISTS (SELECT FROM counts WHERE node_id = ANY(${nodeIds}) AND status = 'submitted') AS count,
      EXISTS (SELECT FROM employees WHERE node_id = ANY(${nodeIds}) AND position <> '') AS people,
      EXISTS (SELECT FROM users WHERE node_id = ANY(${nodeIds}) OFFSET 1) AS users,
      EXISTS (SELECT FROM form_templates WHERE node_id = ANY(${nodeIds})) AS forms`);
