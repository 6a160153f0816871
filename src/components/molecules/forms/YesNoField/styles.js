import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { radii, TOUCH_SIZE } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  option: {
    flex: 1,
    minHeight: TOUCH_SIZE + 2,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
});
