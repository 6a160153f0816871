import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import IconTile from "#atoms/IconTile";
import { PERMISSIONS } from "#core/organization/permissions.js";
import RecordCard from "#molecules/RecordCard";
import RecordList from "#molecules/RecordList";
import Screen from "#shell/Screen";
import { withPermission } from "#src/shell/withPermission.jsx";
import { usePermission, useSession } from "#src/store/session.js";
import { getRoleName } from "#src/utils/roles.js";
import { useRoles } from "./api.js";

const ROLE_ICONS = {
  owner: "ribbon-outline",
  supervisor: "map-outline",
  manager: "storefront-outline",
  crew: "person-outline",
};

const RolesScreen = () => {
  const { t } = useTranslation();
  const ownRole = useSession().role;
  const query = useRoles();
  const addAction = usePermission("roles.edit") && {
    icon: "add",
    label: t("roles.add"),
    onPress: () => router.push("/hierarchy/role"),
  };
  return (
    <Screen title={t("roles.title")} width="form" scroll={false} actions={[addAction]}>
      <RecordList
        query={query}
        renderCard={(role) => (
          <RecordCard
            leading={<IconTile icon={ROLE_ICONS[role.key] ?? "key-outline"} />}
            title={getRoleName(role)}
            subtitle={t("roles.permissionCount", { granted: role.permissions.length, total: PERMISSIONS.length })}
            tags={[
              { label: t("users.count", { count: role.userCount }) },
              role.id === ownRole.id && { label: t("roles.own"), tone: "action" },
            ]}
            onPress={() => router.push({ pathname: "/hierarchy/role", params: { id: role.id } })}
          />
        )}
      />
    </Screen>
  );
};

export default withPermission(["users.edit", "roles.edit"], RolesScreen);
