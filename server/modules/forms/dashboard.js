import { FORM_PERMISSIONS } from "#core/forms/schemas.js";
import { countOpenForms } from "./assignments/service.js";

export const dashboardTile = { permission: FORM_PERMISSIONS, readTile: countOpenForms };
