import { newOrganizationSchema, organizationSettingsSchema } from "#core/organization/schemas.js";
import { createOrganization, updateOrganization } from "./service.js";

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
  {
    method: "GET",
    url: "/organization",
    summary: "Read the organization's settings",
    access: "member",
    handler: (context) => context.organization,
  },
  {
    method: "PATCH",
    url: "/organization",
    summary: "Update the organization's name, zone, currency, workweek or break rule",
    permission: "organization.edit",
    body: organizationSettingsSchema,
    handler: (context, { body }) => updateOrganization(context, body),
  },
];
