import { FORM_PERMISSIONS, templatePatchSchema, templateSchema } from "#core/forms/schemas.js";
import { createCollectionRoutes } from "#server/platform/collection.js";
import { templateService } from "./service.js";

export const routes = createCollectionRoutes({
  url: "/form-templates",
  noun: "form template",
  service: templateService,
  readPermission: FORM_PERMISSIONS,
  writePermission: "forms.edit",
  schemas: { create: templateSchema, update: templatePatchSchema },
});
