import sql from "sql-template-tag";

export const buildDateFilters = ({ from, to }) => [from && sql`date >= ${from}`, to && sql`date <= ${to}`];

export const findSalesDay = (db, { nodeId, date }) =>
  db.queryRow(sql`SELECT * FROM sales_days WHERE node_id = ${nodeId} AND date = ${date} AND voided_at IS NULL`);

export const upsertSalesDay = (db, { id, nodeId, date, sales, hourly }) =>
  db.queryRow(sql`
    INSERT INTO sales_days (id, node_id, date, sales, hourly)
    VALUES (coalesce(${id}, gen_random_uuid()), ${nodeId}, ${date}, ${sales}, ${hourly})
    ON CONFLICT (node_id, date) WHERE voided_at IS NULL
    DO UPDATE SET sales = excluded.sales, hourly = excluded.hourly
    RETURNING *`);
