import { nodeQuerySchema } from "#core/common/fields.js";
import { refreshUsageCache } from "#server/modules/inventory/usage-cache/service.js";
import { listInsights } from "./service.js";
import { listRecentUsageMonths } from "./usageSummaries.js";

export const routes = [
  {
    method: "GET",
    url: "/insights",
    summary: "List what to fix first, ranked by money at stake",
    permission: "reports.view",
    query: nodeQuerySchema,
    prepare: ({ runAsCaller }) => refreshUsageCache(runAsCaller, listRecentUsageMonths),
    handler: (context, { query }) => listInsights(context, query),
  },
];
