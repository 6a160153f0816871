import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { radii } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  day: { flex: 1, alignItems: "center", paddingVertical: 6, borderRadius: radii.button, overflow: "hidden" },
  today: { backgroundColor: colors.actionTint },
  dot: { width: 9, height: 9, borderRadius: 5, borderWidth: 1, borderColor: colors.card },
});
