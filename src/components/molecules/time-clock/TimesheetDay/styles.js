import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";

export const styles = StyleSheet.create({
  summary: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  details: { borderTopWidth: 1, borderTopColor: colors.divider },
  actions: { paddingHorizontal: 14, paddingBottom: 12 },
});
