import { Platform } from "react-native";
import TextField from "#atoms/TextField";
import { normalizeTypedDecimal } from "#core/common/decimal.js";

// The iOS decimal pad has no minus key.
const SIGNED_KEYBOARD = Platform.OS === "android" ? "numeric" : "numbers-and-punctuation";

/** Passes a decimal string with a point to `onChange`, or null when the field is blank. */
const DecimalField = ({ onChange, allowNegative = false, ...props }) => (
  <TextField
    keyboardType={allowNegative ? SIGNED_KEYBOARD : "decimal-pad"}
    selectTextOnFocus
    onChange={(text) => onChange(normalizeTypedDecimal(text) || null)}
    {...props}
  />
);

export default DecimalField;
