import { StyleSheet } from "react-native";
import { spacing, TOUCH_SIZE } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  footer: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.listPadding,
    paddingVertical: 5,
  },
  button: { borderRadius: TOUCH_SIZE / 2 },
});
