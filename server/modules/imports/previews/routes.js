import { IMPORT_PERMISSIONS } from "#core/imports/kinds.js";
import { commitSchema } from "#core/imports/schemas.js";
import { readProgress, readUpload } from "../reading/service.js";
import { commitImport, createImport, discardImport, readImport } from "./service.js";

// The services then require the permission of the import's own kind.
const permission = Object.values(IMPORT_PERMISSIONS);

export const routes = [
  {
    method: "POST",
    url: "/imports",
    summary: "Preview an import; multipart parts: kind, nodeId, mapping (JSON, optional) and file (repeatable) or text",
    permission,
    status: 201,
    // A preview changes no record, and a stored reply would outlive it.
    idempotent: false,
    prepare: readUpload,
    handler: (context, { prepared }) => createImport(context, prepared),
  },
  {
    method: "GET",
    url: "/imports/progress",
    summary: "Read the share of the caller's current upload that has been parsed",
    permission,
    handler: readProgress,
  },
  {
    method: "GET",
    url: "/imports/:id",
    summary: "Read one of the caller's imports",
    permission,
    handler: (context, { params }) => readImport(context, params.id),
  },
  {
    method: "POST",
    url: "/imports/:id/commit",
    summary: "Write the previewed records in one transaction",
    permission,
    body: commitSchema,
    handler: (context, { params, body }) => commitImport(context, params.id, body),
  },
  {
    method: "DELETE",
    url: "/imports/:id",
    summary: "Discard one of the caller's uncommitted imports",
    permission,
    handler: (context, { params }) => discardImport(context, params.id),
  },
];
