import { useTranslation } from "react-i18next";
import EmptyState from "#molecules/EmptyState";
import Screen from "#shell/Screen";
import { usePermission } from "#src/store/session.js";

/** Guards a screen that needs more than its module's permission. Its hooks do not run without `permission`. */
export const withPermission = (permission, GuardedScreen) => {
  const PermissionGuard = () => {
    const { t } = useTranslation();
    if (usePermission(permission)) return <GuardedScreen />;
    return (
      <Screen title={t("noAccess")}>
        <EmptyState icon="lock-closed-outline" text={t("errors.permission_denied")} />
      </Screen>
    );
  };
  return PermissionGuard;
};
