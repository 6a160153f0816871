import { FORM_PERMISSIONS } from "#core/forms/schemas.js";
import { requireAssignment } from "./assignments/access.js";

export const mediaHolders = {
  formAssignment: (context, id) => {
    context.requirePermission(FORM_PERMISSIONS);
    return requireAssignment(context, id);
  },
};
