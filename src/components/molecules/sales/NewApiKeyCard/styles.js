import { Platform, StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { radii } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  value: {
    padding: 10,
    borderRadius: radii.field,
    backgroundColor: colors.neutralTint,
    fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }),
    fontSize: 13,
  },
});
