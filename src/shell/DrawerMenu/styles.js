import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { radii, spacing, TOUCH_SIZE } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  menu: { flex: 1 },
  brand: { minHeight: 60, paddingHorizontal: spacing.listPadding },
  list: { borderRightWidth: 1, borderRightColor: colors.divider },
  group: { paddingHorizontal: 8, paddingVertical: 4, borderBottomWidth: 1, borderBottomColor: colors.divider },
  link: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingHorizontal: 12,
    borderRadius: radii.button,
  },
  activeLink: { backgroundColor: colors.actionTint },
});
