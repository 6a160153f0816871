import { repeatPatchSchema, repeatSchema } from "#core/forms/schemas.js";
import { createCollectionRoutes } from "#server/platform/collection.js";
import { repeatService } from "./service.js";

export const routes = createCollectionRoutes({
  url: "/form-repeats",
  noun: "form repeat",
  service: repeatService,
  readPermission: "forms.assign",
  writePermission: "forms.assign",
  schemas: { create: repeatSchema, update: repeatPatchSchema },
});
