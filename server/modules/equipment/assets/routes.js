import { pageQuerySchema, voidSchema } from "#core/common/fields.js";
import { assetPatchSchema, assetQuerySchema, assetSchema } from "#core/equipment/schemas.js";
import { createCollectionRoutes } from "#server/platform/collection.js";
import { assetService, listAssetNames, restoreAsset, retireAsset } from "./service.js";

export const routes = [
  ...createCollectionRoutes({
    url: "/assets",
    noun: "asset",
    service: assetService,
    readPermission: "equipment.view",
    writePermission: "equipment.edit",
    schemas: { query: assetQuerySchema, create: assetSchema, update: assetPatchSchema },
  }),
  {
    method: "POST",
    url: "/assets/:id/retire",
    summary: "Retire an asset and keep its history",
    permission: "equipment.edit",
    body: voidSchema,
    handler: (context, { params, body }) => retireAsset(context, params.id, body),
  },
  {
    method: "POST",
    url: "/assets/:id/restore",
    summary: "Return a retired asset to service",
    permission: "equipment.edit",
    handler: (context, { params }) => restoreAsset(context, params.id),
  },
  {
    method: "GET",
    url: "/asset-names",
    summary: "List asset names, for reporting a repair",
    permission: ["equipment.view", "forms.fill"],
    query: pageQuerySchema,
    handler: (context, { query }) => listAssetNames(context, query),
  },
];
