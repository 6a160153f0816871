import { StyleSheet } from "react-native";
import { colors, gradients } from "#src/theme/palette.js";
import { radii, TOUCH_SIZE } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.button,
    overflow: "hidden",
  },
  large: { minHeight: 64 },
  grow: { flexGrow: 1, flexShrink: 1 },
  primary: { backgroundColor: gradients.primary[0] },
  secondary: { backgroundColor: colors.actionTint },
  plain: { paddingHorizontal: 10 },
  danger: { backgroundColor: colors.dangerTint },
  light: { backgroundColor: colors.card },
  glass: { backgroundColor: colors.shade },
});
