import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { radii, spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: 16,
    paddingHorizontal: spacing.formPadding,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  header: {
    minHeight: 40,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.actionTint,
  },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  cell: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  right: { justifyContent: "flex-end" },
});
