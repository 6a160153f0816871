import { useTranslation } from "react-i18next";
import { deviceNameSchema } from "#core/display/pairing.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

const DeviceNameDialog = ({ name, onSave, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: deviceNameSchema,
    defaultValues: { name },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  return (
    <FormDialog title={t("display.pairing.rename", { name })} form={form} onClose={onClose}>
      <FormField form={form} name="name" label={t("name")} autoFocus selectTextOnFocus onSubmitEditing={form.submit} />
    </FormDialog>
  );
};

export default DeviceNameDialog;
