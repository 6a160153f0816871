import { useTranslation } from "react-i18next";
import DateField from "#atoms/DateField";
import DecimalField from "#atoms/DecimalField";
import { salesDaySchema } from "#core/sales/schemas.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

const SalesDayDialog = ({ day: { nodeId, date, sales }, onSave, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: salesDaySchema,
    defaultValues: { nodeId, date, sales },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  return (
    <FormDialog title={t("sales.enter")} form={form} onClose={onClose}>
      <FormField form={form} name="date" as={DateField} label={t("date")} />
      <FormField
        form={form}
        name="sales"
        as={DecimalField}
        allowNegative
        label={t("sales.net")}
        hint={t("sales.netHint")}
        autoFocus
      />
    </FormDialog>
  );
};

export default SalesDayDialog;
