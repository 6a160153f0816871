import { PERMISSION_GROUPS } from "../organization/permissions.js";

/** Every inventory task starts from the item list, so any inventory permission reads it. */
export const ITEM_READ_PERMISSIONS = PERMISSION_GROUPS.inventory;

export const REPORT_PERMISSIONS = ["inventory.view", "reports.view"];
