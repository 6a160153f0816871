import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { cardSurface, spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  card: { ...cardSurface, overflow: "hidden" },
  heading: {
    minHeight: 40,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: spacing.listPadding,
    paddingVertical: 8,
  },
  title: { fontWeight: "700", letterSpacing: 0.6, textTransform: "uppercase" },
  padded: { padding: spacing.formPadding, gap: spacing.formGap },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
});
