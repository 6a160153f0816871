import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  padded: { padding: spacing.listPadding },
  option: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.formPadding,
    paddingVertical: 8,
  },
  selected: { backgroundColor: colors.actionTint },
});
