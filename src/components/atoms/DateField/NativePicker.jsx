import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform } from "react-native";
import moment from "moment";
import Column from "#atoms/Column";
import IconButton from "#atoms/IconButton";
import TextField from "#atoms/TextField";
import { formatTypedValue, parseTypedValue, VALUE_PATTERNS } from "./typedValues.js";

/** A date or time that can be typed, or chosen with the platform's picker. */
const NativePicker = ({ mode, value, onChange, style, ...props }) => {
  const { t, i18n } = useTranslation();
  const [typedText, setTypedText] = useState(null);
  const [isOpen, setIsOpen] = useState(false);
  const current = moment(value, VALUE_PATTERNS[mode], true);

  const pickerProps = {
    mode,
    value: (current.isValid() ? current : moment()).toDate(),
    onChange: (event, date) => event.type === "set" && onChange(moment(date).format(VALUE_PATTERNS[mode])),
  };
  const togglePicker = () => {
    Keyboard.dismiss();
    setTypedText(null);
    if (Platform.OS === "android") DateTimePickerAndroid.open(pickerProps);
    else setIsOpen(!isOpen);
  };

  return (
    <Column gap={4} style={style}>
      <TextField
        value={typedText ?? formatTypedValue(value, mode, i18n.language)}
        placeholder={t(`typedFormat.${mode}`)}
        keyboardType="numbers-and-punctuation"
        onChange={(text) => {
          setTypedText(text);
          onChange(parseTypedValue(text, mode, i18n.language));
        }}
        trailing={
          <IconButton
            icon={mode === "date" ? "calendar-outline" : "time-outline"}
            label={t("openPicker", { label: props.label })}
            disabled={props.disabled}
            onPress={togglePicker}
          />
        }
        {...props}
        onBlur={() => setTypedText(null)}
      />
      {isOpen && <DateTimePicker display="compact" themeVariant="light" locale={i18n.language} {...pickerProps} />}
    </Column>
  );
};

export default NativePicker;
