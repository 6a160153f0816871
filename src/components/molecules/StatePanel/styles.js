import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { radii } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  panel: { gap: 16, padding: 18, borderRadius: radii.card },
  icon: {
    width: 56,
    height: 56,
    borderRadius: 28,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.glass,
  },
});
