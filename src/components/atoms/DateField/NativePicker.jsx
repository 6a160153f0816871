import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, View } from "react-native";
import moment from "moment";
import IconButton from "#atoms/IconButton";
import TextField from "#atoms/TextField";
import PickerSheet from "./PickerSheet.jsx";
import { formatTypedValue, parseTypedValue, VALUE_PATTERNS } from "./typedValues.js";

/** A date or time that can be typed, or chosen with the platform's picker. */
const NativePicker = ({ mode, value, onChange, style, ...props }) => {
  const { t, i18n } = useTranslation();
  const [typedText, setTypedText] = useState(null);
  const [isOpen, setIsOpen] = useState(false);
  const current = moment(value, VALUE_PATTERNS[mode], true);
  const initialDate = (current.isValid() ? current : moment()).toDate();
  const selectDate = (date) => onChange(moment(date).format(VALUE_PATTERNS[mode]));

  const openPicker = () => {
    Keyboard.dismiss();
    setTypedText(null);
    if (Platform.OS === "ios") setIsOpen(true);
    else {
      DateTimePickerAndroid.open({
        mode,
        value: initialDate,
        onChange: (event, date) => event.type === "set" && selectDate(date),
      });
    }
  };

  return (
    <View style={style}>
      <TextField
        value={typedText ?? formatTypedValue(value, mode, i18n.language)}
        placeholder={t(`typedFormat.${mode}`)}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        onChange={(text) => {
          setTypedText(text);
          onChange(parseTypedValue(text, mode, i18n.language));
        }}
        trailing={
          <IconButton
            icon={mode === "date" ? "calendar-outline" : "time-outline"}
            label={t("openPicker", { label: props.label })}
            disabled={props.disabled}
            onPress={openPicker}
          />
        }
        {...props}
        onBlur={() => setTypedText(null)}
      />
      {isOpen && (
        <PickerSheet
          label={props.label}
          mode={mode}
          initialDate={initialDate}
          onSelect={selectDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
};

export default NativePicker;
