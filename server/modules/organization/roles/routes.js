import { listRoles } from "./queries.js";

export const routes = [
  {
    method: "GET",
    url: "/roles",
    summary: "List the roles",
    permission: ["users.edit", "roles.edit"],
    handler: async ({ db }) => ({ data: await listRoles(db), next: null }),
  },
];
