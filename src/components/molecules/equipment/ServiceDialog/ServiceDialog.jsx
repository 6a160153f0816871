import { useTranslation } from "react-i18next";
import DateField from "#atoms/DateField";
import DecimalField from "#atoms/DecimalField";
import { serviceRecordSchema } from "#core/equipment/schemas.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import InlineMessage from "#molecules/InlineMessage";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

const ServiceDialog = ({ asset, today, onSave, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: serviceRecordSchema,
    defaultValues: { assetId: asset.id, date: today, cost: null, note: "" },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  return (
    <FormDialog title={t("equipment.service.log")} form={form} onClose={onClose}>
      {Boolean(asset.maintenanceNotes) && <InlineMessage text={asset.maintenanceNotes} />}
      <FormField form={form} name="date" as={DateField} label={t("date")} />
      <FormField
        form={form}
        name="cost"
        as={DecimalField}
        label={t("equipment.cost")}
        hint={t("equipment.service.costHint")}
      />
      <FormField form={form} name="note" label={t("equipment.workDone")} multiline />
    </FormDialog>
  );
};

export default ServiceDialog;
