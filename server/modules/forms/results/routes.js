import { logQuerySchema } from "#core/forms/schemas.js";
import { readFormLog } from "./service.js";

export const routes = [
  {
    method: "GET",
    url: "/form-log",
    summary: "Read a period's answers and corrective actions, for an inspection",
    permission: "forms.assign",
    query: logQuerySchema,
    handler: (context, { query }) => readFormLog(context, query),
  },
];
