import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { cardSurface, DIALOG_WIDTH, spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.listPadding,
    backgroundColor: colors.scrim,
  },
  dialog: { ...cardSurface, width: "100%", maxWidth: DIALOG_WIDTH, flexShrink: 1, overflow: "hidden" },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.formPadding,
    paddingRight: 4,
    paddingVertical: 4,
  },
  content: { padding: spacing.formPadding, gap: spacing.formGap },
  footer: { padding: 12, borderTopWidth: 1, borderTopColor: colors.divider },
});
