import { roundAmount, sumDecimals } from "#core/common/decimal.js";
import { getBusinessDate, getWeekday } from "#core/common/time.js";
import { mergeItemsSold } from "#core/sales/itemsSold.js";
import { buildWeekdayCurves, spreadAmount } from "#core/sales/spread.js";
import { createCollection } from "#server/platform/collection.js";
import { createFieldProblem } from "#server/platform/problems.js";
import { findRow, updateRow } from "#server/platform/rows.js";
import * as queries from "./queries.js";

const collection = createCollection({
  table: "sales_days",
  kind: "salesDay",
  orderBy: ["date", "id"],
  descending: true,
  getLabel: (day) => day.date,
  buildFilters: queries.buildDateFilters,
});

const estimateMissingHours = async (db, restaurant, days) => {
  const needsCurves = days.some((day) => !day.hourly);
  const curves = needsCurves && buildWeekdayCurves(restaurant, await queries.listRecentHourlyDays(db, restaurant.id));
  return days.map((day) => ({
    ...day,
    estimated: !day.hourly,
    hourly: day.hourly ?? spreadAmount(day.sales, curves[getWeekday(day.date)]),
  }));
};

const replaceItemsSold = async (db, nodeId, days) => {
  const daysWithItems = days.filter((day) => day.items);
  if (daysWithItems.length === 0) return;
  const rows = daysWithItems.flatMap(({ date, items }) => mergeItemsSold(items).map((item) => ({ ...item, date })));
  await queries.deleteItemsSold(db, nodeId, daysWithItems);
  await queries.insertItemsSold(db, nodeId, rows);
};

/**
 * Creates or replaces `days`, each `{ nodeId, date, sales, hourly?, items? }`, and returns the `{ id }` of each row.
 * A day without `hourly` is spread, and a day without `items` keeps those it has. The caller audits the change.
 */
const writeSalesDays = async (context, restaurant, days) => {
  const rows = await queries.upsertSalesDays(context.db, await estimateMissingHours(context.db, restaurant, days));
  await replaceItemsSold(context.db, restaurant.id, days);
  return rows;
};

/** Lists `{ date, sales }` for those of `days` that already have sales. */
export const listStoredTotals = (context, nodeId, days) => queries.listStoredTotals(context.db, nodeId, days);

const mapSalesByDate = (days) => Object.fromEntries(days.map((day) => [day.date, day.sales]));

/** Creates or replaces many `days` of one restaurant under one audit entry. Returns `{ createdCount, updatedCount }`. */
export const importSalesDays = async (context, nodeId, days) => {
  const restaurant = context.scope.requireRestaurant(nodeId);
  const replacedDays = await listStoredTotals(context, nodeId, days);
  await writeSalesDays(context, restaurant, days);
  const change = { before: mapSalesByDate(replacedDays), after: mapSalesByDate(days) };
  context.recordChange({ kind: "salesDay", action: "import", nodeId, label: restaurant.name, ...change });
  return { createdCount: days.length - replacedDays.length, updatedCount: replacedDays.length };
};

/** `previousItems` is given for a correction, whose audit entry then lists the items sold before and after it. */
const saveSalesDay = async (context, values, previousItems) => {
  const restaurant = context.scope.requireRestaurant(values.nodeId);
  if (values.date > getBusinessDate(context.now, restaurant)) throw createFieldProblem("date", "in_future");
  if (values.hourly && !sumDecimals(values.hourly).eq(values.sales)) {
    throw createFieldProblem("sales", "hourly_sum_differs", { sum: roundAmount(sumDecimals(values.hourly)) });
  }
  const before = await queries.findSalesDay(context.db, values);
  const [{ id }] = await writeSalesDays(context, restaurant, [values]);
  const after = await findRow(context.db, "sales_days", id);
  return collection.recordChange(context, before ? "update" : "create", {
    before: before && { ...before, items: previousItems },
    after: { ...after, items: previousItems && (await queries.listDayItems(context.db, after)) },
  });
};

/** New `hourly` alone sets the total to its sum. A different `sales` alone discards the stored hours. */
const updateSalesDay = async (context, id, { sales, hourly, items }) => {
  const stored = await collection.lockRow(context, id);
  const total = roundAmount(sales ?? (hourly ? sumDecimals(hourly) : stored.sales));
  const keepsHours = hourly === undefined && !stored.estimated && total === stored.sales;
  const { nodeId, date } = stored;
  const values = { nodeId, date, sales: total, hourly: keepsHours ? stored.hourly : hourly, items };
  return saveSalesDay(context, values, items && (await queries.listDayItems(context.db, stored)));
};

const readSalesDay = async (context, id) => {
  const day = await collection.readRecord(context, id);
  return { ...day, items: day.voidedAt ? [] : await queries.listDayItems(context.db, day) };
};

/** The day's items sold are removed, so that no reader has to filter them, and kept in the audit entry. */
const voidSalesDay = async (context, id, { reason }) => {
  const { db, now } = context;
  const stored = await collection.lockRow(context, id);
  const before = { ...stored, items: await queries.listDayItems(db, stored) };
  await queries.deleteItemsSold(db, stored.nodeId, [stored]);
  const after = await updateRow(db, "sales_days", id, { voidedAt: now, voidReason: reason });
  return collection.recordChange(context, "void", { before, after, reason });
};

export const salesDayService = {
  listRecords: collection.listRecords,
  readRecord: readSalesDay,
  createRecord: saveSalesDay,
  updateRecord: updateSalesDay,
  voidRecord: voidSalesDay,
};
