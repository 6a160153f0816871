import { useTranslation } from "react-i18next";
import { invitationSchema } from "#core/organization/schemas.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import SelectField from "#molecules/SelectField";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import { getRoleName } from "#src/utils/roles.js";

/** Edits `user`, or invites one when it has no id. `roles` are those that the caller may give. */
const UserFormDialog = ({ user, roles, nodeOptions, onSave, onClose, children }) => {
  const { t, i18n } = useTranslation();
  const { id, displayName = "", email = "", roleId, nodeId, status = "invited" } = user;
  const form = useSchemaForm({
    schema: invitationSchema,
    defaultValues: { displayName, email, roleId, nodeId, language: i18n.language },
    onSubmit: async (values) => {
      await onSave(id, values);
      onClose();
    },
  });
  return (
    <FormDialog
      title={id ? displayName : t("users.inviteTitle")}
      form={form}
      submitLabel={id ? t("save") : t("users.sendInvitation")}
      onClose={onClose}
    >
      <FormField form={form} name="displayName" label={t("name")} autoCapitalize="words" />
      <FormField
        form={form}
        name="email"
        label={t("signIn.email")}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        disabled={status !== "invited"}
      />
      <FormField
        form={form}
        name="roleId"
        as={SelectField}
        label={t("users.role")}
        options={roles.map((role) => ({ value: role.id, label: getRoleName(role) }))}
      />
      <FormField
        form={form}
        name="nodeId"
        as={SelectField}
        label={t("users.node")}
        hint={t("users.nodeHint")}
        options={nodeOptions}
      />
      {children}
    </FormDialog>
  );
};

export default UserFormDialog;
