import { useTranslation } from "react-i18next";
import DecimalField from "#atoms/DecimalField";
import { equipmentSettingsSchema } from "#core/equipment/schemas.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

const ApprovalLimitDialog = ({ settings, onSave, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: equipmentSettingsSchema,
    defaultValues: settings,
    onSubmit: (values) => onSave(values).then(onClose),
  });
  return (
    <FormDialog title={t("equipment.approval.title")} form={form} onClose={onClose}>
      <FormField
        form={form}
        name="approvalLimit"
        as={DecimalField}
        label={t("equipment.approval.limit")}
        hint={t("equipment.approval.hint")}
        autoFocus
      />
    </FormDialog>
  );
};

export default ApprovalLimitDialog;
