import { DEFAULT_ROLES } from "./permissions.js";

export const isOwnerRole = (role) => role.key === "owner";

/** Whether `role` holds a permission that `ownRole` lacks. The Owner role outranks every other role. */
export const outranksRole = (role, ownRole) =>
  (isOwnerRole(role) && !isOwnerRole(ownRole)) ||
  role.permissions.some((permission) => !ownRole.permissions.includes(permission));

/** Whether `role` is built in and was never renamed, in which case the app shows its name translated. */
export const hasDefaultName = (role) => DEFAULT_ROLES.some(({ key, name }) => key === role.key && name === role.name);
