import { ITEM_READ_PERMISSIONS } from "#core/inventory/permissions.js";
import { supplierPatchSchema, supplierSchema } from "#core/inventory/schemas.js";
import { createCollectionRoutes } from "#server/platform/collection.js";
import { supplierService } from "./service.js";

export const routes = createCollectionRoutes({
  url: "/suppliers",
  noun: "supplier",
  service: supplierService,
  readPermission: ITEM_READ_PERMISSIONS,
  writePermission: "inventory.edit",
  schemas: { create: supplierSchema, update: supplierPatchSchema },
});
