import { equipmentSettingsSchema } from "#core/equipment/schemas.js";
import { readSettings, updateSettings } from "./service.js";

export const routes = [
  {
    method: "GET",
    url: "/equipment-settings",
    summary: "Read the organization's repair approval limit",
    permission: "equipment.view",
    handler: readSettings,
  },
  {
    method: "PATCH",
    url: "/equipment-settings",
    summary: "Set or clear the organization's repair approval limit",
    permission: "organization.edit",
    body: equipmentSettingsSchema,
    handler: (context, { body }) => updateSettings(context, body),
  },
];
