import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { justifyContent: "center" },
  listPane: { width: 360 },
  conversationPane: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.divider },
  paneHeader: {
    paddingHorizontal: spacing.listPadding,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  summary: { alignItems: "center", gap: 6 },
});
