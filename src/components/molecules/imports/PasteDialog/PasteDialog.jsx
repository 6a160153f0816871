import { useTranslation } from "react-i18next";
import { pastedCellsSchema } from "#core/imports/schemas.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import { styles } from "./styles.js";

const PasteDialog = ({ text = "", onSubmit, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: pastedCellsSchema,
    defaultValues: { text },
    onSubmit: (values) => {
      onSubmit(values.text);
      onClose();
    },
  });
  return (
    <FormDialog title={t("imports.paste")} form={form} submitLabel={t("imports.showPreview")} onClose={onClose}>
      <FormField
        form={form}
        name="text"
        label={t("imports.pasteLabel")}
        hint={t("imports.pasteHint")}
        multiline
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        inputStyle={styles.input}
      />
    </FormDialog>
  );
};

export default PasteDialog;
