import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Card from "#atoms/Card";
import DateField from "#atoms/DateField";
import Grid from "#atoms/Grid";
import { REPEAT_CHOICES } from "#core/calendar/entryForm.js";
import { getWeekday } from "#core/common/time.js";
import ChoiceField from "#molecules/ChoiceField";
import FormField from "#molecules/FormField";
import { useFormat } from "#src/hooks/useFormat.js";

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const RepeatFields = ({ form }) => {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  const [start, { frequency, interval, weekdays }] = useWatch({ control: form.control, name: ["start", "repeat"] });
  const startWeekday = getWeekday(start);
  const frequencyOptions = REPEAT_CHOICES.map((value) => ({ value, label: t(`calendar.frequencies.${value}`) }));
  const weekdayOptions = WEEKDAYS_FROM_MONDAY.map((value) => ({ value, label: formatWeekday(value, "ddd") }));
  const setWeekdays = (chosen) =>
    form.setValue(
      "repeat.weekdays",
      WEEKDAYS_FROM_MONDAY.filter((weekday) => weekday !== startWeekday && chosen.includes(weekday)),
      { shouldDirty: true },
    );

  return (
    <Card>
      <FormField
        form={form}
        name="repeat.frequency"
        as={ChoiceField}
        label={t("calendar.repeat")}
        options={frequencyOptions}
      />
      {frequency === "weekly" && (
        <ChoiceField
          multiple
          label={t("calendar.weekdays")}
          hint={t("calendar.weekdaysHint")}
          options={weekdayOptions}
          value={[startWeekday, ...weekdays]}
          onChange={setWeekdays}
        />
      )}
      {frequency !== "never" && (
        <Grid columns={2}>
          <FormField
            form={form}
            name="repeat.interval"
            label={t("calendar.interval")}
            suffix={t(`calendar.intervalUnits.${frequency}`, { count: Number(interval) || 0 })}
            keyboardType="number-pad"
            selectTextOnFocus
          />
          <FormField form={form} name="repeat.until" as={DateField} label={t("calendar.until")} />
        </Grid>
      )}
    </Card>
  );
};

export default RepeatFields;
