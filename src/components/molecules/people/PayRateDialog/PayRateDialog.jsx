import { useTranslation } from "react-i18next";
import DateField from "#atoms/DateField";
import DecimalField from "#atoms/DecimalField";
import { payRateSchema } from "#core/people/schemas.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import SelectField from "#molecules/SelectField";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

const ALL_RESTAURANTS = "all";

const formSchema = payRateSchema.shape({
  nodeId: payRateSchema.fields.nodeId.transform((value) => (value === ALL_RESTAURANTS ? null : value)),
});

const PayRateDialog = ({ today, restaurantOptions, onSave, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { rate: null, effectiveDate: today, nodeId: ALL_RESTAURANTS },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  return (
    <FormDialog title={t("people.addRate")} form={form} onClose={onClose}>
      <FormField
        form={form}
        name="rate"
        as={DecimalField}
        label={t("people.payRate")}
        suffix={t("people.perHour")}
        autoFocus
      />
      <FormField
        form={form}
        name="effectiveDate"
        as={DateField}
        label={t("people.effectiveDate")}
        hint={t("people.effectiveDateHint")}
      />
      {restaurantOptions.length > 1 && (
        <FormField
          form={form}
          name="nodeId"
          as={SelectField}
          label={t("people.appliesAt")}
          hint={t("people.appliesAtHint")}
          options={[{ value: ALL_RESTAURANTS, label: t("people.allRestaurants") }, ...restaurantOptions]}
        />
      )}
    </FormDialog>
  );
};

export default PayRateDialog;
