import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Column from "#atoms/Column";
import DateField from "#atoms/DateField";
import DecimalField from "#atoms/DecimalField";
import Grid from "#atoms/Grid";
import IconButton from "#atoms/IconButton";
import Row from "#atoms/Row";
import TimeField from "#atoms/TimeField";
import { FORM_LIMITS } from "#core/forms/limits.js";
import ChoiceField from "#molecules/ChoiceField";
import FormField from "#molecules/FormField";
import { useFormat } from "#src/hooks/useFormat.js";

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const RepeatTimes = ({ form }) => {
  const { t } = useTranslation();
  const times = useWatch({ control: form.control, name: "times" });
  const setTimes = (nextTimes) => {
    form.clearErrors("times");
    form.setValue("times", nextTimes, { shouldDirty: true });
  };
  return (
    <>
      {times.map((time, index) => (
        <Row key={index} align="flex-end">
          <Column grow>
            <TimeField
              label={index === 0 ? t("forms.assign.time") : t("forms.assign.otherTime", { number: index + 1 })}
              value={time}
              error={form.formState.errors.times?.[index]?.message}
              onChange={(value) => setTimes(times.map((other, otherIndex) => (otherIndex === index ? value : other)))}
            />
          </Column>
          {times.length > 1 && (
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t("forms.assign.removeTime", { number: index + 1 })}
              onPress={() => setTimes(times.filter((_other, otherIndex) => otherIndex !== index))}
            />
          )}
        </Row>
      ))}
      {times.length < FORM_LIMITS.timesPerDay && (
        <Button
          variant="plain"
          icon="add"
          label={t("forms.assign.addTime")}
          onPress={() => setTimes([...times, null])}
        />
      )}
    </>
  );
};

/** When a form is due. `frequencies` are the choices, of "once", "daily", "weekly" and "monthly". */
const ScheduleFields = ({ form, frequencies }) => {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  const frequency = useWatch({ control: form.control, name: "frequency" });
  return (
    <>
      {frequencies.length > 1 && (
        <FormField
          form={form}
          name="frequency"
          as={ChoiceField}
          label={t("forms.assign.frequency")}
          options={frequencies.map((value) => ({ value, label: t(`forms.frequencies.${value}`) }))}
        />
      )}
      {frequency === "weekly" && (
        <FormField
          form={form}
          name="weekdays"
          as={ChoiceField}
          multiple
          label={t("forms.assign.weekdays")}
          options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value, "ddd") }))}
        />
      )}
      {frequency === "monthly" && (
        <FormField
          form={form}
          name="monthDay"
          as={DecimalField}
          keyboardType="number-pad"
          label={t("forms.assign.monthDay")}
          hint={t("forms.assign.monthDayHint")}
        />
      )}
      {frequency === "once" ? (
        <Grid>
          <FormField form={form} name="date" as={DateField} label={t("forms.assign.date")} />
          <FormField form={form} name="time" as={TimeField} label={t("forms.assign.time")} />
        </Grid>
      ) : (
        <RepeatTimes form={form} />
      )}
    </>
  );
};

export default ScheduleFields;
