import { useTranslation } from "react-i18next";
import { followUpSchema } from "#core/forms/schemas.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

const FollowUpDialog = ({ onSave, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: followUpSchema,
    defaultValues: { note: "" },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  return (
    <FormDialog title={t("forms.result.followUp")} form={form} onClose={onClose}>
      <FormField form={form} name="note" label={t("note")} hint={t("forms.result.followUpHint")} multiline autoFocus />
    </FormDialog>
  );
};

export default FollowUpDialog;
