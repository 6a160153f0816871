import { StyleSheet } from "react-native";
import { spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  stacked: { gap: spacing.formGap },
  sideBySide: { flexDirection: "row", alignItems: "flex-start", gap: spacing.formGap },
  grid: { flex: 1 },
  day: { width: 310 },
});
