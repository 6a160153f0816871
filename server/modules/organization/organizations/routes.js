import { newOrganizationSchema } from "#core/organization/schemas.js";
import { createOrganization } from "./service.js";

export const routes = [
  {
    method: "POST",
    url: "/organizations",
    summary: "Create an organization with its first restaurant, and become its Owner",
    access: "newcomer",
    body: newOrganizationSchema,
    status: 201,
    handler: (context, { body }) => createOrganization(context, body),
  },
];
