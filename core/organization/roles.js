import { DEFAULT_ROLES, PERMISSIONS } from "./permissions.js";

export const isOwnerRole = (role) => role.key === "owner";

/** Whether `role` holds a permission that `ownRole` lacks. The Owner role outranks every other role. */
export const outranksRole = (role, ownRole) =>
  (isOwnerRole(role) && !isOwnerRole(ownRole)) ||
  role.permissions.some((permission) => !ownRole.permissions.includes(permission));

/** Whether `role` is built in and was never renamed, in which case the app shows its name translated. */
export const hasDefaultName = (role) => DEFAULT_ROLES.some(({ key, name }) => key === role.key && name === role.name);

// A permission whose screens sit inside another permission's module is of no use without that one.
const PREREQUISITES = {
  "inventory.edit": "inventory.view",
  "inventory.count": "inventory.view",
  "inventory.waste": "inventory.view",
  "inventory.order": "inventory.view",
  "inventory.transfer": "inventory.view",
  "inventory.void": "inventory.view",
  "sales.edit": "sales.view",
  "people.edit": "people.view",
  "people.pay": "people.view",
  "schedule.edit": "schedule.view",
  "equipment.edit": "equipment.view",
  "equipment.approve": "equipment.view",
  "calendar.edit": "calendar.view",
  "files.edit": "files.view",
};

/** Adds `permission` with its prerequisite, or removes it with the permissions that depend on it. */
export const togglePermission = (permissions, permission) =>
  permissions.includes(permission)
    ? permissions.filter((other) => other !== permission && PREREQUISITES[other] !== permission)
    : PERMISSIONS.filter((other) => [...permissions, permission, PREREQUISITES[permission]].includes(other));
