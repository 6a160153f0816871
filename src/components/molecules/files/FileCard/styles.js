import { StyleSheet } from "react-native";
import { cardSurface, radii, spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  card: { ...cardSurface, paddingRight: 4 },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 12,
    paddingHorizontal: spacing.listPadding,
    borderRadius: radii.card,
  },
});
