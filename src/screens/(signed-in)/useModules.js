import { hasPermission } from "#core/organization/permissions.js";
import { MODULES } from "#src/shell/navigation.js";
import { useSession } from "#src/store/session.js";
import { useUnreadMessageCount } from "./(tabs)/messages/api.js";

export const useVisibleModules = () => {
  const { permissions } = useSession().role;
  return MODULES.filter(({ permission }) => !permission || hasPermission(permissions, permission));
};

/** The counts shown on tabs and drawer entries, by module name. */
export const useBadgeCounts = () => ({ messages: useUnreadMessageCount() });
