import { useTranslation } from "react-i18next";
import { View } from "react-native";
import CheckboxField from "#atoms/CheckboxField";
import Column from "#atoms/Column";
import Field from "#atoms/Field";
import IconButton from "#atoms/IconButton";
import Row from "#atoms/Row";
import SwitchField from "#atoms/SwitchField";
import Text from "#atoms/Text";
import TimeField from "#atoms/TimeField";
import { timeField } from "#core/common/fields.js";
import { MAX_AVAILABILITY_WINDOWS } from "#core/people/schemas.js";
import { useFormat } from "#src/hooks/useFormat.js";
import { styles } from "./styles.js";

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const buildWindow = (weekday) => ({ weekday, start: "08:00", end: "23:00" });

const requiredTimeField = timeField.required();

const WindowRow = ({ window, dayName, onChange, onRemove }) => {
  const { t } = useTranslation();
  const labels = {
    start: t("people.availability.from", { day: dayName }),
    end: t("people.availability.until", { day: dayName }),
  };
  return (
    <Row align="flex-start" gap={6}>
      {["start", "end"].map((key) => (
        <TimeField
          key={key}
          hideLabel
          label={labels[key]}
          value={window[key]}
          error={requiredTimeField.isValidSync(window[key]) ? undefined : t("fieldErrors.invalid_time")}
          onChange={(time) => onChange({ ...window, [key]: time })}
          style={styles.grow}
        />
      ))}
      {onRemove && (
        <IconButton icon="close" label={t("people.availability.remove", { day: dayName })} onPress={onRemove} />
      )}
    </Row>
  );
};

/** Edits `[{ weekday, start, end }]`. An empty list means always available, so the last day cannot be unticked. */
const AvailabilityField = ({ value = [], onChange, label, error }) => {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  const addWindow = (weekday) => onChange([...value, buildWindow(weekday)]);
  const removeWindows = (removed) => onChange(value.filter((window) => !removed.includes(window)));

  const renderDay = (weekday) => {
    const dayName = formatWeekday(weekday);
    const windows = value.filter((window) => window.weekday === weekday);
    return (
      <Column key={weekday} gap={6} style={styles.day}>
        <Row>
          <View style={styles.grow}>
            <CheckboxField
              label={dayName}
              value={windows.length > 0}
              disabled={windows.length === value.length}
              onChange={(isAvailable) => (isAvailable ? addWindow(weekday) : removeWindows(windows))}
            />
          </View>
          {windows.length === 0 ? (
            <Text variant="caption">{t("people.availability.unavailable")}</Text>
          ) : (
            <IconButton
              icon="add"
              label={t("people.availability.add", { day: dayName })}
              disabled={windows.length >= MAX_AVAILABILITY_WINDOWS / WEEKDAYS.length}
              onPress={() => addWindow(weekday)}
            />
          )}
        </Row>
        {windows.map((window, index) => (
          <WindowRow
            key={index}
            window={window}
            dayName={dayName}
            onChange={(changed) => onChange(value.map((other) => (other === window ? changed : other)))}
            onRemove={windows.length > 1 && (() => removeWindows([window]))}
          />
        ))}
      </Column>
    );
  };

  return (
    <Field label={label} hideLabel={!label} error={error} hint={value.length > 0 && t("people.availability.hint")}>
      <SwitchField
        label={t("people.availability.always")}
        hint={t("people.availability.alwaysHint")}
        value={value.length === 0}
        onChange={(isAlways) => onChange(isAlways ? [] : WEEKDAYS.map(buildWindow))}
      />
      {value.length > 0 && WEEKDAYS.map(renderDay)}
    </Field>
  );
};

export default AvailabilityField;
