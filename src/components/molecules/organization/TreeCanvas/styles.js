import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  container: { flex: 1 },
  frame: { flex: 1, overflow: "hidden" },
  chart: { position: "absolute", transformOrigin: "left top" },
  segment: { position: "absolute", margin: -1, backgroundColor: colors.pale },
  lifted: { position: "absolute", pointerEvents: "none" },
  toolbar: {
    paddingLeft: spacing.listPadding,
    paddingRight: 4,
    paddingVertical: 2,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
