import { nodeQuerySchema } from "#core/common/fields.js";
import { readBoard } from "./service.js";

export const routes = [
  {
    method: "GET",
    url: "/time-clock/board",
    summary: "List who is on the clock now, and the punches that need review",
    permission: "time.edit",
    query: nodeQuerySchema,
    handler: (context, { query }) => readBoard(context, query),
  },
];
