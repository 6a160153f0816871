import { pageQuerySchema } from "#core/common/fields.js";
import { auditQuerySchema } from "#core/organization/schemas.js";
import { listAuditActors, listAuditEntries, readAuditEntry } from "./service.js";

export const routes = [
  {
    method: "GET",
    url: "/audit-entries",
    summary: "List audit entries, newest first",
    permission: "audit.view",
    query: auditQuerySchema,
    handler: (context, { query }) => listAuditEntries(context, query),
  },
  {
    method: "GET",
    url: "/audit-entries/:entryNumber",
    summary: "Read one audit entry with the record before and after the change",
    permission: "audit.view",
    handler: (context, { params }) => readAuditEntry(context, params.entryNumber),
  },
  {
    method: "GET",
    url: "/audit-actors",
    summary: "List the users by whom audit entries can be filtered",
    permission: "audit.view",
    query: pageQuerySchema,
    handler: (context, { query }) => listAuditActors(context, query),
  },
];
