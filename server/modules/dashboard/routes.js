import { nodeQuerySchema } from "#core/common/fields.js";
import { readDashboard } from "./service.js";

export const routes = [
  {
    method: "GET",
    url: "/dashboard",
    summary: "Read the dashboard figures that the caller's role may see",
    access: "member",
    query: nodeQuerySchema,
    handler: (context, { query }) => readDashboard(context, query),
  },
];
