import { pageQuerySchema, periodQuerySchema } from "#core/common/fields.js";
import { getTheoreticalFoodCost, listUnmatchedItems } from "./service.js";

export const routes = [
  {
    method: "GET",
    url: "/reports/theoretical-food-cost",
    summary: "Report the cost of recipes times items sold, and the share of sales that recipes cover",
    permission: "reports.view",
    query: periodQuerySchema,
    handler: (context, { query }) => getTheoreticalFoodCost(context, query),
  },
  {
    method: "GET",
    url: "/reports/sold-without-recipe",
    summary: "List the items sold that have no recipe, largest sales first",
    permission: ["reports.view", "sales.view"],
    query: periodQuerySchema.concat(pageQuerySchema),
    handler: (context, { query }) => listUnmatchedItems(context, query),
  },
];
