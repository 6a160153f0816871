import { trendQuerySchema } from "#core/reports/schemas.js";
import { replyWithCsv } from "#server/platform/routes.js";
import { exportRanking, exportTrend } from "./exports.js";
import { readTrend } from "./service.js";

const REPORT_ROUTE = { method: "GET", permission: "reports.view", query: trendQuerySchema };

export const routes = [
  {
    ...REPORT_ROUTE,
    url: "/reports/trend",
    summary: "Read one metric over time and by restaurant, against the previous period",
    handler: (context, { query }) => readTrend(context, query),
  },
  {
    ...REPORT_ROUTE,
    url: "/reports/trend.csv",
    summary: "Export one metric by day or week",
    handler: async (context, { query, reply }) =>
      replyWithCsv(reply, `${query.metric}-${query.from}-${query.to}.csv`, await exportTrend(context, query)),
  },
  {
    ...REPORT_ROUTE,
    url: "/reports/ranking.csv",
    summary: "Export every metric by restaurant, ranked by one of them",
    handler: async (context, { query, reply }) =>
      replyWithCsv(reply, `ranking-${query.from}-${query.to}.csv`, await exportRanking(context, query)),
  },
];
