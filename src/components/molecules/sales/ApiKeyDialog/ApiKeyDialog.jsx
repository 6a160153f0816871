import { useTranslation } from "react-i18next";
import { apiKeySchema } from "#core/sales/schemas.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import SelectField from "#molecules/SelectField";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

const ApiKeyDialog = ({ nodeId, nodeOptions, onSave, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: apiKeySchema,
    defaultValues: { nodeId, name: "" },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  return (
    <FormDialog title={t("sales.keys.add")} form={form} submitLabel={t("sales.keys.create")} onClose={onClose}>
      <FormField form={form} name="name" label={t("name")} placeholder={t("sales.keys.nameExample")} autoFocus />
      <FormField form={form} name="nodeId" as={SelectField} label={t("sales.keys.node")} options={nodeOptions} />
    </FormDialog>
  );
};

export default ApiKeyDialog;
