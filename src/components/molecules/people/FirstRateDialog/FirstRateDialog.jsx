import { useTranslation } from "react-i18next";
import DecimalField from "#atoms/DecimalField";
import { payRateSchema } from "#core/people/schemas.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

/** Sets the rate of an employee who has none. It needs no date, because a first rate covers all earlier work. */
const FirstRateDialog = ({ name, onSave, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: payRateSchema.pick(["rate"]),
    defaultValues: { rate: null },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  return (
    <FormDialog title={name} form={form} onClose={onClose}>
      <FormField
        form={form}
        name="rate"
        as={DecimalField}
        label={t("people.payRate")}
        suffix={t("people.perHour")}
        hint={t("people.firstRateHint")}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
};

export default FirstRateDialog;
