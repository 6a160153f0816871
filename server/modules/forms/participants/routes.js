import { nodeQuerySchema } from "#core/common/fields.js";
import { listParticipants } from "./service.js";

export const routes = [
  {
    method: "GET",
    url: "/form-participants",
    summary: "List the names of a restaurant's possible assignees and review subjects",
    permission: "forms.assign",
    query: nodeQuerySchema,
    handler: (context, { query }) => listParticipants(context, query),
  },
];
