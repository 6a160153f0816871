import { sharedItemPatchSchema, sharedItemQuerySchema, sharedItemSchema } from "#core/files/schemas.js";
import { createCollectionRoutes } from "#server/platform/collection.js";
import { sharedItemService } from "./service.js";

export const routes = createCollectionRoutes({
  url: "/shared-items",
  noun: "shared file or link",
  service: sharedItemService,
  readPermission: ["files.view", "files.edit"],
  writePermission: "files.edit",
  schemas: { query: sharedItemQuerySchema, create: sharedItemSchema, update: sharedItemPatchSchema },
});
