import { rolePatchSchema, roleSchema } from "#core/organization/schemas.js";
import { createCollectionRoutes } from "#server/platform/collection.js";
import { createRole, listRoles, readRole, updateRole, voidRole } from "./service.js";

export const routes = createCollectionRoutes({
  url: "/roles",
  noun: "role",
  service: {
    listRecords: listRoles,
    readRecord: readRole,
    createRecord: createRole,
    updateRecord: updateRole,
    voidRecord: voidRole,
  },
  readPermission: ["users.edit", "roles.edit"],
  writePermission: "roles.edit",
  schemas: { create: roleSchema, update: rolePatchSchema },
});
