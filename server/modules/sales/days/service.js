import { getBusinessDate } from "#core/common/time.js";
import { createCollection } from "#server/platform/collection.js";
import { createFieldProblem } from "#server/platform/problems.js";
import { buildDateFilters, findSalesDay, upsertSalesDay } from "./queries.js";

const collection = createCollection({
  table: "sales_days",
  kind: "salesDay",
  orderBy: ["date", "id"],
  descending: true,
  getLabel: (day) => day.date,
  buildFilters: buildDateFilters,
});

/** Creates the restaurant's day, or replaces it. */
const saveSalesDay = async (context, values) => {
  const restaurant = context.scope.requireRestaurant(values.nodeId);
  if (values.date > getBusinessDate(context.now, restaurant)) throw createFieldProblem("date", "in_future");
  const before = await findSalesDay(context.db, values);
  const after = await upsertSalesDay(context.db, values);
  return collection.recordChange(context, before ? "update" : "create", { before, after });
};

export const salesDayService = { ...collection, createRecord: saveSalesDay };
