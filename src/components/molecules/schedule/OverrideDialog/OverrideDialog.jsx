import { useTranslation } from "react-i18next";
import DecimalField from "#atoms/DecimalField";
import Text from "#atoms/Text";
import { forecastOverrideSchema } from "#core/schedule/schemas.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import { useFormat } from "#src/hooks/useFormat.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

const OverrideDialog = ({ forecast: { nodeId, date, sales, override }, onSave, onClose }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const form = useSchemaForm({
    schema: forecastOverrideSchema,
    defaultValues: { nodeId, date, sales, note: override?.note ?? "" },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  return (
    <FormDialog title={t("schedule.forecast.override")} form={form} onClose={onClose}>
      <Text variant="title">{formatDate(date, "long")}</Text>
      <FormField
        form={form}
        name="sales"
        as={DecimalField}
        label={t("schedule.forecast.expectedSales")}
        hint={t("schedule.forecast.overrideHint")}
        autoFocus
      />
      <FormField form={form} name="note" label={t("note")} />
    </FormDialog>
  );
};

export default OverrideDialog;
