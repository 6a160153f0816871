import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { isOwnerRole, outranksRole } from "#core/organization/roles.js";
import { roleSchema } from "#core/organization/schemas.js";
import EmptyState from "#molecules/EmptyState";
import FormField from "#molecules/FormField";
import InlineMessage from "#molecules/InlineMessage";
import QueryState from "#molecules/QueryState";
import ReasonDialog from "#molecules/ReasonDialog";
import SelectField from "#molecules/SelectField";
import FormScreen from "#shell/FormScreen";
import Screen from "#shell/Screen";
import PermissionsField from "#src/components/molecules/organization/PermissionsField/PermissionsField.jsx";
import { useGoBack } from "#src/hooks/useGoBack.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import { withPermission } from "#src/shell/withPermission.jsx";
import { usePermission, useSession } from "#src/store/session.js";
import { getRoleName } from "#src/utils/roles.js";
import { useRemoveRole, useRoles, useSaveRole } from "./api.js";

const NEW_ROLE = { name: "", permissions: [] };

const RoleForm = ({ role, roles, ownRole }) => {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const saveRole = useSaveRole();
  const removeRole = useRemoveRole();
  const [sourceRoleId, setSourceRoleId] = useState(null);
  const [isRemoving, setIsRemoving] = useState(false);
  const shownName = getRoleName(role);
  const form = useSchemaForm({
    schema: roleSchema,
    defaultValues: { name: shownName, permissions: role.permissions },
    onSubmit: async ({ name, permissions }) => {
      // Saving a built-in role under its translated name would rename it for every language.
      await saveRole(role.id, { name: name === shownName ? role.name : name, permissions });
      goBack();
    },
  });
  const copyPermissions = (roleId) => {
    setSourceRoleId(roleId);
    form.setValue("permissions", roles.find(({ id }) => id === roleId).permissions, { shouldDirty: true });
  };
  const sourceOptions = roles
    .filter((source) => !outranksRole(source, ownRole))
    .map((source) => ({ value: source.id, label: getRoleName(source) }));
  const removeAction = role.id &&
    !role.key && { icon: "trash-outline", label: t("remove"), onPress: () => setIsRemoving(true) };

  return (
    <FormScreen title={role.id ? shownName : t("roles.add")} form={form} actions={[removeAction]}>
      <FormField form={form} name="name" label={t("roles.name")} autoCapitalize="sentences" />
      {!role.id && (
        <SelectField
          label={t("roles.copyFrom")}
          options={sourceOptions}
          value={sourceRoleId}
          onChange={copyPermissions}
        />
      )}
      {isOwnerRole(role) && <InlineMessage text={t("errors.owner_role_fixed")} />}
      {!isOwnerRole(role) && role.userCount > 0 && (
        <InlineMessage text={t("roles.appliesTo", { count: role.userCount })} />
      )}
      <FormField
        form={form}
        name="permissions"
        as={PermissionsField}
        grantable={isOwnerRole(role) ? [] : ownRole.permissions}
      />
      {isRemoving && (
        <ReasonDialog
          title={t("roles.removeTitle", { name: shownName })}
          message={t("roles.removeMessage")}
          confirmLabel={t("remove")}
          onConfirm={(reason) => removeRole(role.id, reason).then(goBack)}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </FormScreen>
  );
};

const RoleScreen = () => {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const ownRole = useSession().role;
  const canEdit = usePermission("roles.edit");
  const query = useRoles();
  const role = id ? query.data?.find((candidate) => candidate.id === id) : query.data && NEW_ROLE;

  if (!role) {
    return (
      <Screen title={t("roles.title")}>
        <QueryState query={query}>{() => <EmptyState icon="key-outline" text={t("errors.not_found")} />}</QueryState>
      </Screen>
    );
  }
  if (canEdit && !outranksRole(role, ownRole))
    return <RoleForm key={id} role={role} roles={query.data} ownRole={ownRole} />;
  return (
    <Screen title={getRoleName(role) || t("roles.add")} width="form">
      <InlineMessage text={t("roles.readOnly")} />
      <PermissionsField value={role.permissions} grantable={[]} />
    </Screen>
  );
};

export default withPermission(["users.edit", "roles.edit"], RoleScreen);
