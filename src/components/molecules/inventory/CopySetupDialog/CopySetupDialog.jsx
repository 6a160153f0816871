import { useTranslation } from "react-i18next";
import Text from "#atoms/Text";
import { itemCopySchema } from "#core/inventory/schemas.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import SelectField from "#molecules/SelectField";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

/** `restaurants` are SelectField options. `initialValues` has `fromNodeId` or `toNodeId`. */
const CopySetupDialog = ({ restaurants, initialValues, onCopy, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: itemCopySchema,
    defaultValues: { fromNodeId: null, toNodeId: null, ...initialValues },
    onSubmit: (values) => onCopy(values).then(onClose),
  });
  return (
    <FormDialog
      title={t("inventory.copy.title")}
      form={form}
      submitLabel={t("inventory.copy.submit")}
      onClose={onClose}
    >
      <Text>{t("inventory.copy.explanation")}</Text>
      <FormField
        form={form}
        name="fromNodeId"
        as={SelectField}
        label={t("inventory.copy.from")}
        options={restaurants}
      />
      <FormField form={form} name="toNodeId" as={SelectField} label={t("inventory.copy.to")} options={restaurants} />
    </FormDialog>
  );
};

export default CopySetupDialog;
