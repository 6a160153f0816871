import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Card from "#atoms/Card";
import DateField from "#atoms/DateField";
import Grid from "#atoms/Grid";
import SwitchField from "#atoms/SwitchField";
import Text from "#atoms/Text";
import TimeField from "#atoms/TimeField";
import { deriveEnd, parseWallClock } from "#core/calendar/entryForm.js";
import FormField from "#molecules/FormField";
import { useLayout } from "#src/theme/sizes.js";

const TWO_COLUMN_MIN_WIDTH = 360;

const measureDurationMs = ({ start, startTime, end, endTime }) =>
  parseWallClock(end, endTime) - parseWallClock(start, startTime);

/** The start and end of an entry form. The end follows the start. `timezone` is named when it is given. */
const TimingFields = ({ form, timezone }) => {
  const { t } = useTranslation();
  const [allDay, type] = useWatch({ control: form.control, name: ["allDay", "type"] });
  const [durationMs, setDurationMs] = useState(() => measureDurationMs(form.getValues()));
  const { width } = useLayout();
  const isTask = type === "task";

  const storeDuration = () => setDurationMs(measureDurationMs(form.getValues()));
  const moveEnd = () => {
    const derivedValues = durationMs >= 0 ? deriveEnd(form.getValues(), durationMs) : null;
    for (const [name, value] of Object.entries(derivedValues ?? {})) form.setValue(name, value);
  };

  return (
    <Card>
      <FormField form={form} name="allDay" as={SwitchField} label={t("calendar.allDay")} />
      <Grid columns={width < TWO_COLUMN_MIN_WIDTH ? 1 : 2}>
        <FormField form={form} name="start" as={DateField} label={t("calendar.startDate")} onChange={moveEnd} />
        {!allDay && (
          <FormField form={form} name="startTime" as={TimeField} label={t("calendar.startTime")} onChange={moveEnd} />
        )}
        <FormField
          form={form}
          name="end"
          as={DateField}
          label={isTask ? t("calendar.dueDate") : t("calendar.endDate")}
          onChange={storeDuration}
        />
        {!allDay && (
          <FormField
            form={form}
            name="endTime"
            as={TimeField}
            label={isTask ? t("calendar.dueTime") : t("calendar.endTime")}
            onChange={storeDuration}
          />
        )}
      </Grid>
      {Boolean(timezone) && !allDay && (
        <Text variant="caption">{t("calendar.zoneHint", { zone: timezone.split("/").at(-1).replace(/_/g, " ") })}</Text>
      )}
    </Card>
  );
};

export default TimingFields;
