import { exportLinkQuerySchema } from "#core/organization/schemas.js";
import { createExportLink, openExportLink } from "./service.js";

export const routes = [
  {
    method: "POST",
    url: "/organization/export-link",
    summary: "Create a short-lived link to an archive of all the organization's data (Owners only)",
    permission: "organization.edit",
    idempotent: false,
    handler: createExportLink,
  },
  {
    method: "GET",
    url: "/organization/export",
    summary: "Download the organization's data through a short-lived link",
    access: "public",
    query: exportLinkQuerySchema,
    handler: async (context, { query, reply }) => {
      const archive = await openExportLink(context, query);
      const fileName = `trivet-${context.now.toISOString().slice(0, 10)}.tar.gz`;
      reply
        .type("application/gzip")
        .header("cache-control", "no-store")
        .header("content-disposition", `attachment; filename="${fileName}"`);
      return archive;
    },
  },
];
