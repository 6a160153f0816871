import { pageQuerySchema } from "#core/common/fields.js";
import { listIngredients } from "./service.js";

export const routes = [
  {
    method: "GET",
    url: "/recipe-ingredients",
    summary: "List the stocked catalog entries with their unit costs",
    permission: "recipes.edit",
    query: pageQuerySchema,
    handler: (context, { query }) => listIngredients(context, query),
  },
];
