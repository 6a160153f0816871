import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { spacing, TOUCH_SIZE } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  row: { flexDirection: "row", minHeight: TOUCH_SIZE },
  divided: { minHeight: 54, borderTopWidth: 1, borderTopColor: colors.divider },
  nameCell: { flex: 2, justifyContent: "center", paddingLeft: spacing.listPadding },
  rank: { minWidth: 20 },
  cell: {
    flex: 1,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: spacing.listPadding,
    paddingVertical: 6,
  },
  wideCell: { flex: 1.35 },
  rankedCell: { backgroundColor: colors.hover },
});
