import sql from "sql-template-tag";

const CURVE_DAY_COUNT = 28;

const selectDayKeys = (days) =>
  sql`SELECT * FROM unnest(${days.map((day) => day.nodeId)}::uuid[], ${days.map((day) => day.date)}::date[])`;

export const buildDateFilters = ({ from, to }) => [from && sql`date >= ${from}`, to && sql`date <= ${to}`];

export const findSalesDay = (db, { nodeId, date }) =>
  db.queryRow(sql`
    SELECT * FROM sales_days WHERE node_id = ${nodeId} AND date = ${date} AND voided_at IS NULL FOR NO KEY UPDATE`);

/** Lists the stored totals of `days`, each `{ nodeId, date }`. */
export const listStoredTotals = (db, days) =>
  db.queryRows(sql`
    SELECT node_id, date, sales FROM sales_days
    WHERE voided_at IS NULL AND (node_id, date) IN (${selectDayKeys(days)})`);

/** Lists the restaurant's latest days whose hours were recorded and not estimated. */
export const listRecentHourlyDays = (db, nodeId) =>
  db.queryRows(sql`
    SELECT date, hourly FROM sales_days WHERE node_id = ${nodeId} AND voided_at IS NULL AND NOT estimated
    ORDER BY date DESC LIMIT ${CURVE_DAY_COUNT}`);

/** Returns the `{ id }` of each written row. */
export const upsertSalesDays = (db, days) =>
  db.queryRows(sql`
    INSERT INTO sales_days (id, node_id, date, sales, hourly, estimated)
    SELECT coalesce(id, gen_random_uuid()), "nodeId", date, sales, hourly, estimated
    FROM json_to_recordset(${JSON.stringify(days.map((day) => ({ ...day, items: undefined })))})
      AS day(id uuid, "nodeId" uuid, date date, sales numeric, hourly numeric[], estimated boolean)
    ORDER BY "nodeId", date
    ON CONFLICT (node_id, date) WHERE voided_at IS NULL
    DO UPDATE SET sales = excluded.sales, hourly = excluded.hourly, estimated = excluded.estimated
    RETURNING id`);

export const listDayItems = (db, { nodeId, date }) =>
  db.queryRows(sql`
    SELECT name, qty, sales FROM items_sold WHERE node_id = ${nodeId} AND date = ${date}
    ORDER BY sales DESC, name_key`);

export const deleteItemsSold = (db, days) =>
  db.execute(sql`DELETE FROM items_sold WHERE (node_id, date) IN (${selectDayKeys(days)})`, { prepare: false });

export const insertItemsSold = (db, items) =>
  db.execute(sql`
    INSERT INTO items_sold (org_id, node_id, date, name, name_key, qty, sales)
    SELECT (SELECT current_org_id()), * FROM json_to_recordset(${JSON.stringify(items)})
      AS item("nodeId" uuid, date date, name text, "nameKey" text, qty numeric, sales numeric)`);
