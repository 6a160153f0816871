import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { cardSurface, radii } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  tile: { ...cardSurface, flexGrow: 1, minWidth: "16%", gap: 2, padding: 12 },
  half: { minWidth: "40%" },
  third: { minWidth: "26%" },
  selected: { backgroundColor: colors.title },
  gradient: { borderRadius: radii.card },
  change: { minHeight: 24 },
});
