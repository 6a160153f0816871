import { useTranslation } from "react-i18next";
import { invitationSchema } from "#core/people/schemas.js";
import ChoiceField from "#molecules/ChoiceField";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

/** `roles` are those that the caller may grant. */
const InviteDialog = ({ employee, roles, onSave, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: invitationSchema,
    defaultValues: { email: employee.email, roleId: roles.find((role) => role.key === "crew")?.id ?? null },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  return (
    <FormDialog title={t("people.invite")} form={form} submitLabel={t("people.sendInvitation")} onClose={onClose}>
      <FormField
        form={form}
        name="email"
        label={t("people.email")}
        hint={t("people.inviteHint")}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        form={form}
        name="roleId"
        as={ChoiceField}
        label={t("people.role")}
        options={roles.map(({ id, name }) => ({ value: id, label: name }))}
      />
    </FormDialog>
  );
};

export default InviteDialog;
