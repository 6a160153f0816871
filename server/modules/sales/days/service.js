import { groupBy } from "#core/common/collections.js";
import { roundAmount, sumDecimals } from "#core/common/decimal.js";
import { getBusinessDate, getWeekday } from "#core/common/time.js";
import { mergeItemsSold } from "#core/sales/itemsSold.js";
import { buildWeekdayCurves, spreadAmount } from "#core/sales/spread.js";
import { createCollection } from "#server/platform/collection.js";
import { createFieldProblem } from "#server/platform/problems.js";
import { findRow } from "#server/platform/rows.js";
import * as queries from "./queries.js";

const collection = createCollection({
  table: "sales_days",
  kind: "salesDay",
  orderBy: ["date", "id"],
  descending: true,
  getLabel: (day) => day.date,
  buildFilters: queries.buildDateFilters,
});

/** Returns a Map from each of `nodeIds` to its seven weekday curves. */
const loadCurves = async ({ db, scope }, nodeIds) => {
  if (nodeIds.length === 0) return new Map();
  const recentDays = groupBy(await queries.listRecentHourlyDays(db, nodeIds), (day) => day.nodeId);
  return new Map(nodeIds.map((id) => [id, buildWeekdayCurves(scope.requireNode(id), recentDays.get(id) ?? [])]));
};

const estimateMissingHours = async (context, days) => {
  const curves = await loadCurves(context, [...new Set(days.filter((day) => !day.hourly).map((day) => day.nodeId))]);
  return days.map((day) => ({
    ...day,
    estimated: !day.hourly,
    hourly: day.hourly ?? spreadAmount(day.sales, curves.get(day.nodeId)[getWeekday(day.date)]),
  }));
};

const replaceItemsSold = async (db, days) => {
  if (days.length === 0) return;
  await queries.deleteItemsSold(db, days);
  await queries.insertItemsSold(
    db,
    days.flatMap(({ nodeId, date, items }) => mergeItemsSold(items).map((item) => ({ nodeId, date, ...item }))),
  );
};

/**
 * Creates or replaces `days`, each `{ nodeId, date, sales, hourly?, items? }`, and returns the `{ id }` of each row.
 * A day without `hourly` is spread, and a day without `items` keeps those it has. The caller audits the change.
 */
export const writeSalesDays = async (context, days) => {
  for (const nodeId of new Set(days.map((day) => day.nodeId))) context.scope.requireRestaurant(nodeId);
  const rows = await queries.upsertSalesDays(context.db, await estimateMissingHours(context, days));
  await replaceItemsSold(
    context.db,
    days.filter((day) => day.items),
  );
  return rows;
};

/** Lists `{ nodeId, date, sales }` for those of `days` that already have sales. */
export const listStoredTotals = (context, days) => queries.listStoredTotals(context.db, days);

const saveSalesDay = async (context, values) => {
  const restaurant = context.scope.requireRestaurant(values.nodeId);
  if (values.date > getBusinessDate(context.now, restaurant)) throw createFieldProblem("date", "in_future");
  if (values.hourly && !sumDecimals(values.hourly).eq(values.sales)) {
    throw createFieldProblem("sales", "hourly_sum_differs", { sum: roundAmount(sumDecimals(values.hourly)) });
  }
  const before = await queries.findSalesDay(context.db, values);
  const [{ id }] = await writeSalesDays(context, [values]);
  const after = await findRow(context.db, "sales_days", id);
  return collection.recordChange(context, before ? "update" : "create", { before, after });
};

/** New `hourly` alone sets the total to its sum. A different `sales` alone discards the stored hours. */
const updateSalesDay = async (context, id, { sales, hourly, items }) => {
  const stored = await collection.lockRow(context, id);
  const total = roundAmount(sales ?? (hourly ? sumDecimals(hourly) : stored.sales));
  const keepsHours = hourly === undefined && !stored.estimated && total === stored.sales;
  const { nodeId, date } = stored;
  return saveSalesDay(context, { nodeId, date, sales: total, hourly: keepsHours ? stored.hourly : hourly, items });
};

const readSalesDay = async (context, id) => {
  const day = await collection.readRecord(context, id);
  return { ...day, items: day.voidedAt ? [] : await queries.listDayItems(context.db, day) };
};

const voidSalesDay = async (context, id, body) => {
  const day = await collection.voidRecord(context, id, body);
  await queries.deleteItemsSold(context.db, [day]);
  return day;
};

export const salesDayService = {
  listRecords: collection.listRecords,
  readRecord: readSalesDay,
  createRecord: saveSalesDay,
  updateRecord: updateSalesDay,
  voidRecord: voidSalesDay,
};
