import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import DateField from "#atoms/DateField";
import DecimalField from "#atoms/DecimalField";
import { buildEntryValues, buildSalesDay } from "#core/sales/hours.js";
import { salesEntrySchema } from "#core/sales/schemas.js";
import ChoiceField from "#molecules/ChoiceField";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import InlineMessage from "#molecules/InlineMessage";
import { useFormat } from "#src/hooks/useFormat.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import HourlySalesFields from "../HourlySalesFields/HourlySalesFields.jsx";

/** Enters a day as a total or by hour. Without `onChangeDate` the date is fixed. */
const SalesDayDialog = ({ day, restaurant, replacedDay, onChangeDate, onSave, onClose }) => {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat(restaurant);
  const form = useSchemaForm({
    schema: salesEntrySchema,
    defaultValues: buildEntryValues(day),
    onSubmit: (values) => onSave(buildSalesDay(values)).then(onClose),
  });
  const isHourly = useWatch({ control: form.control, name: "isHourly" });
  const modes = [
    { value: false, label: t("sales.dayTotal") },
    { value: true, label: t("sales.byHour") },
  ];

  return (
    <FormDialog title={onChangeDate ? t("sales.enter") : formatDate(day.date, "long")} form={form} onClose={onClose}>
      {onChangeDate && <FormField form={form} name="date" as={DateField} label={t("date")} onChange={onChangeDate} />}
      {replacedDay && (
        <InlineMessage tone="warning" text={t("sales.replaces", { amount: formatMoney(replacedDay.sales) })} />
      )}
      <FormField form={form} name="isHourly" as={ChoiceField} label={t("sales.enterAs")} options={modes} />
      {isHourly ? (
        <HourlySalesFields form={form} restaurant={restaurant} />
      ) : (
        <FormField
          form={form}
          name="sales"
          as={DecimalField}
          allowNegative
          label={t("sales.net")}
          hint={t("sales.netHint")}
          autoFocus
          onSubmitEditing={form.submit}
        />
      )}
    </FormDialog>
  );
};

export default SalesDayDialog;
