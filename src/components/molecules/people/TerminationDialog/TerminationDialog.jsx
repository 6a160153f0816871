import { useTranslation } from "react-i18next";
import DateField from "#atoms/DateField";
import Text from "#atoms/Text";
import { terminationSchema } from "#core/people/schemas.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

const TerminationDialog = ({ employee, today, onSave, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: terminationSchema,
    defaultValues: { terminationDate: today, reason: "" },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  return (
    <FormDialog
      title={t("people.terminateNamed", { name: employee.name })}
      form={form}
      submitLabel={t("people.terminate")}
      destructive
      onClose={onClose}
    >
      <Text>{t("people.terminateExplanation")}</Text>
      <FormField form={form} name="terminationDate" as={DateField} label={t("people.lastDay")} />
      <FormField form={form} name="reason" label={t("people.optionalReason")} />
    </FormDialog>
  );
};

export default TerminationDialog;
