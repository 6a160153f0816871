import {
  countLinesSchema,
  countQuerySchema,
  countSchema,
  countSyncSchema,
  countVoidSchema,
} from "#core/inventory/schemas.js";
import { createCollectionRoutes } from "#server/platform/collection.js";
import { countService, deleteCountDraft, submitCount, syncCount } from "./service.js";

const permission = "inventory.count";

export const routes = [
  ...createCollectionRoutes({
    url: "/counts",
    noun: "count",
    service: countService,
    readPermission: ["inventory.view", permission],
    writePermission: permission,
    schemas: { query: countQuerySchema, create: countSchema, update: countLinesSchema },
  }).filter((route) => route.url !== "/counts/:id/void"),
  {
    method: "POST",
    url: "/counts/:id/void",
    summary: "Void one count. With copyToDraft, its lines become the new draft draftId",
    permission: "inventory.void",
    body: countVoidSchema,
    handler: (context, { params, body }) => countService.voidRecord(context, params.id, body),
  },
  {
    method: "POST",
    url: "/counts/:id/submit",
    summary: "Submit a draft count, which sets on-hand quantities and locks it",
    permission,
    body: countLinesSchema,
    handler: (context, { params, body }) => submitCount(context, params.id, body),
  },
  {
    method: "POST",
    url: "/counts/sync",
    summary: "Create or merge into a draft count, and optionally submit it",
    permission,
    body: countSyncSchema,
    handler: (context, { body }) => syncCount(context, body),
  },
  {
    method: "DELETE",
    url: "/counts/:id",
    summary: "Delete one's own draft count",
    permission,
    handler: (context, { params }) => deleteCountDraft(context, params.id),
  },
];
