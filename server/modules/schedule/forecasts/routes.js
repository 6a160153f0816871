import { forecastOverrideSchema, forecastQuerySchema } from "#core/schedule/schemas.js";
import { EDIT_PERMISSION } from "../permissions.js";
import { listForecastDays, overrideForecast } from "./service.js";

export const routes = [
  {
    method: "GET",
    url: "/forecasts",
    summary: "List the labor hours needed per restaurant, date and clock hour",
    permission: [EDIT_PERMISSION, "reports.view"],
    query: forecastQuerySchema,
    handler: async (context, { query }) => ({ data: await listForecastDays(context, query) }),
  },
  {
    method: "POST",
    url: "/forecasts/override",
    summary: "Set or remove the expected sales of one date",
    permission: EDIT_PERMISSION,
    body: forecastOverrideSchema,
    handler: (context, { body }) => overrideForecast(context, body),
  },
];
