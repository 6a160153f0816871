import { laborQuerySchema } from "#core/payroll/schemas.js";
import { readLabor } from "./service.js";

export const routes = [
  {
    method: "GET",
    url: "/labor",
    summary: "Read one day's labor % against the target, per restaurant; the default is today",
    permission: "reports.view",
    query: laborQuerySchema,
    handler: (context, { query }) => readLabor(context, query),
  },
];
