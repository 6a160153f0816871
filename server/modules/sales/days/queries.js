import sql from "sql-template-tag";

const CURVE_DAY_COUNT = 28;

const listDayDates = (days) => days.map((day) => day.date);

export const buildDateFilters = ({ from, to }) => [from && sql`date >= ${from}`, to && sql`date <= ${to}`];

export const findSalesDay = (db, { nodeId, date }) =>
  db.queryRow(sql`
    SELECT * FROM sales_days WHERE node_id = ${nodeId} AND date = ${date} AND voided_at IS NULL FOR NO KEY UPDATE`);

export const listStoredTotals = (db, nodeId, days) =>
  db.queryRows(sql`
    SELECT date, sales FROM sales_days
    WHERE node_id = ${nodeId} AND date = ANY(${listDayDates(days)}::date[]) AND voided_at IS NULL`);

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

export const deleteItemsSold = (db, nodeId, days) =>
  db.execute(sql`DELETE FROM items_sold WHERE node_id = ${nodeId} AND date = ANY(${listDayDates(days)}::date[])`, {
    prepare: false,
  });

export const insertItemsSold = (db, nodeId, items) => {
  const listValues = (field) => items.map((item) => item[field]);
  return db.execute(sql`
    INSERT INTO items_sold (org_id, node_id, date, name, name_key, qty, sales)
    SELECT (SELECT current_org_id()), ${nodeId}::uuid, * FROM unnest(
      ${listValues("date")}::date[], ${listValues("name")}::text[], ${listValues("nameKey")}::text[],
      ${listValues("qty")}::numeric[], ${listValues("sales")}::numeric[])`);
};
