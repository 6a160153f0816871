export const EDIT_PERMISSION = "schedule.edit";

export const VIEW_PERMISSIONS = ["schedule.view", EDIT_PERMISSION];
