import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { radii } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  badge: { width: 56, height: 56, borderRadius: 28, alignItems: "center", justifyContent: "center" },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 2, borderColor: colors.fieldBorder },
  filledDot: { borderColor: colors.action, backgroundColor: colors.action },
  // The reserved line keeps the keys in place when an error appears.
  error: { minHeight: 20 },
  keypad: { width: "100%", maxWidth: 320 },
  key: {
    minHeight: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.button,
    backgroundColor: colors.actionTint,
  },
});
