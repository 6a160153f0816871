import { useTranslation } from "react-i18next";
import { profileSchema } from "#core/organization/schemas.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

/** The mobile number only receives sign-in codes, so it is asked for only when the server `hasSms`. */
const ProfileDialog = ({ user, hasSms, onSave, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: profileSchema,
    defaultValues: { displayName: user.displayName, phone: user.phone ?? "" },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  return (
    <FormDialog title={t("settings.profile")} form={form} onClose={onClose}>
      <FormField
        form={form}
        name="displayName"
        label={t("newOrganization.displayName")}
        autoComplete="name"
        autoCapitalize="words"
      />
      {hasSms && (
        <FormField
          form={form}
          name="phone"
          label={t("settings.phone")}
          hint={t("settings.phoneHint")}
          inputMode="tel"
          autoComplete="tel"
        />
      )}
    </FormDialog>
  );
};

export default ProfileDialog;
