import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { radii, TOUCH_SIZE } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, maxWidth: "100%", justifyContent: "center" },
  pill: {
    minWidth: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.pale,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.title, backgroundColor: colors.title },
});
