import { nodeQuerySchema } from "#core/common/fields.js";
import { listInsights } from "./service.js";

export const routes = [
  {
    method: "GET",
    url: "/insights",
    summary: "List what to fix first, ranked by money at stake",
    permission: "reports.view",
    query: nodeQuerySchema,
    handler: (context, { query }) => listInsights(context, query),
  },
];
