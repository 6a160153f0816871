import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { spacing, TOUCH_SIZE } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: spacing.listPadding, paddingTop: 12, paddingBottom: 0 },
  working: { minHeight: TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 4 },
  onOrder: { minHeight: TOUCH_SIZE, borderTopWidth: 1, borderTopColor: colors.divider },
});
