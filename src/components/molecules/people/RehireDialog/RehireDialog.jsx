import { useTranslation } from "react-i18next";
import DateField from "#atoms/DateField";
import Text from "#atoms/Text";
import { rehireSchema } from "#core/people/schemas.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

const RehireDialog = ({ employee, today, onSave, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: rehireSchema,
    defaultValues: { hireDate: today },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  return (
    <FormDialog
      title={t("people.rehireNamed", { name: employee.name })}
      form={form}
      submitLabel={t("people.rehire")}
      onClose={onClose}
    >
      <Text>{t("people.rehireExplanation")}</Text>
      <FormField form={form} name="hireDate" as={DateField} label={t("people.hireDate")} />
    </FormDialog>
  );
};

export default RehireDialog;
