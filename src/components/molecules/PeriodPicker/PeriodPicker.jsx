import { useState } from "react";
import { useTranslation } from "react-i18next";
import DateField from "#atoms/DateField";
import { periodQuerySchema } from "#core/common/fields.js";
import { getRecentPeriod } from "#core/common/time.js";
import ChipBar from "#molecules/ChipBar";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import { useFormat } from "#src/hooks/useFormat.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

const DEFAULT_DAY_COUNTS = [7, 28, 90];
const CUSTOM_INDEX = -1;

const CustomPeriodDialog = ({ period, onChange, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: periodQuerySchema,
    defaultValues: period,
    onSubmit: ({ from, to }) => {
      onChange({ from, to });
      onClose();
    },
  });
  return (
    <FormDialog title={t("period.custom")} form={form} submitLabel={t("apply")} onClose={onClose}>
      <FormField form={form} name="from" as={DateField} label={t("period.from")} />
      <FormField form={form} name="to" as={DateField} label={t("period.to")} />
    </FormDialog>
  );
};

/** Picks `{ from, to }`. `presets` are `{ label, from, to }`; the default is the last 7, 28 and 90 days to `today`. */
const PeriodPicker = ({ value, onChange, today, presets }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isCustomizing, setIsCustomizing] = useState(false);
  const periods =
    presets ??
    DEFAULT_DAY_COUNTS.map((count) => ({ label: t("period.days", { count }), ...getRecentPeriod(today, count) }));
  const selectedIndex = periods.findIndex(({ from, to }) => from === value.from && to === value.to);
  const customLabel =
    selectedIndex === CUSTOM_INDEX
      ? `${formatDate(value.from, "short")} – ${formatDate(value.to, "short")}`
      : t("period.custom");
  const options = [
    ...periods.map(({ label }, index) => ({ label, value: index })),
    { label: customLabel, value: CUSTOM_INDEX, icon: "calendar-outline" },
  ];
  const selectPeriod = (index) =>
    index === CUSTOM_INDEX ? setIsCustomizing(true) : onChange({ from: periods[index].from, to: periods[index].to });

  return (
    <>
      <ChipBar label={t("period.label")} options={options} value={selectedIndex} onChange={selectPeriod} />
      {isCustomizing && (
        <CustomPeriodDialog period={value} onChange={onChange} onClose={() => setIsCustomizing(false)} />
      )}
    </>
  );
};

export default PeriodPicker;
