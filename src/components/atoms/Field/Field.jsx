import { View } from "react-native";
import Text from "#atoms/Text";
import { styles } from "./styles.js";

/** The label above a control, and its error or hint below. Every *Field takes these props with `value` and `onChange`. */
const Field = ({ label, hideLabel = false, hint, error, style, children }) => (
  <View style={[styles.field, style]}>
    {!hideLabel && <Text variant="label">{label}</Text>}
    {children}
    {error ? (
      <Text variant="caption" color="danger" role="alert">
        {error}
      </Text>
    ) : (
      Boolean(hint) && <Text variant="caption">{hint}</Text>
    )}
  </View>
);

export default Field;
