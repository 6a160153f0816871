import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { TOUCH_SIZE } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  // The surrounding box shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    padding: 0,
    fontSize: 16,
    color: colors.body,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: 10, verticalAlign: "top" },
  suffix: { maxWidth: "45%" },
  trailing: { marginRight: -12 },
});
