import { View } from "react-native";
import Field from "#atoms/Field";
import { colors } from "#src/theme/palette.js";
import { TOUCH_SIZE } from "#src/theme/sizes.js";
import { styles } from "../Field/styles.js";

// Less padding than other fields have, so that two times fit side by side on a narrow phone.
const BOX_STYLE = { paddingRight: 2 };

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  height: TOUCH_SIZE,
  padding: 0,
  border: 0,
  outline: 0,
  background: "none",
  color: colors.body,
  font: "16px -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif",
};

/** The browser's own date or time input, which is typed or picked. datetimepicker has no web implementation. */
const NativePicker = ({ mode, label, hideLabel, hint, error, value, onChange, disabled, style }) => (
  <Field label={label} hideLabel={hideLabel} hint={hint} error={error} style={style}>
    <View style={[styles.box, BOX_STYLE, error && styles.invalid, disabled && styles.disabled]}>
      <input
        type={mode}
        aria-label={label}
        max={mode === "date" ? "2199-12-31" : undefined}
        value={value ?? ""}
        disabled={disabled}
        onChange={(event) => onChange(event.target.value || null)}
        style={INPUT_STYLE}
      />
    </View>
  </Field>
);

export default NativePicker;
