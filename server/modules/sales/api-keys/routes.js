import { apiKeySchema } from "#core/sales/schemas.js";
import { createCollectionRoutes } from "#server/platform/collection.js";
import { apiKeyService, createApiKey } from "./service.js";

export const routes = [
  ...createCollectionRoutes({
    url: "/api-keys",
    noun: "API key",
    service: apiKeyService,
    readPermission: "sales.edit",
    writePermission: "sales.edit",
    schemas: {},
  }),
  {
    method: "POST",
    url: "/api-keys",
    summary: "Create a key that can only post sales for a node; its token is returned once",
    permission: "sales.edit",
    body: apiKeySchema,
    status: 201,
    idempotent: false,
    handler: (context, { body }) => createApiKey(context, body),
  },
];
