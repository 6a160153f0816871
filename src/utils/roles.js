import { hasDefaultName } from "#core/organization/roles.js";
import i18n from "#src/locales/i18n.js";

/** Returns the name to show for `{ key, name }`. A built-in role is translated until it is renamed. */
export const getRoleName = (role) => (hasDefaultName(role) ? i18n.t(`roles.builtIn.${role.key}`) : role.name);

/** `part` is "label" or "hint". */
export const describePermission = (permission, part = "label") => i18n.t(`permissions.${permission}.${part}`);
