import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { radii, spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  content: { flexShrink: 1, padding: spacing.formPadding, userSelect: "none" },
  // "box-only" keeps touch locations relative to the pad instead of the stroke under the finger.
  pad: {
    height: 200,
    flexShrink: 1,
    overflow: "hidden",
    pointerEvents: "box-only",
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
  },
});
