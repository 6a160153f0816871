import { StyleSheet } from "react-native";
import { spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: spacing.listPadding,
    paddingVertical: 10,
  },
  bar: { width: 5, alignSelf: "stretch", borderRadius: 3 },
  value: { maxWidth: "45%" },
});
