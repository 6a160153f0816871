import { nodeQuerySchema } from "#core/common/fields.js";
import { readDashboard, readFirstSteps } from "./service.js";

export const routes = [
  {
    method: "GET",
    url: "/dashboard",
    summary: "Read the dashboard figures that the caller's role may see",
    access: "member",
    query: nodeQuerySchema,
    handler: (context, { query }) => readDashboard(context, query),
  },
  {
    method: "GET",
    url: "/first-steps",
    summary: "Read which set-up steps the organization has completed",
    permission: "organization.edit",
    handler: readFirstSteps,
  },
];
