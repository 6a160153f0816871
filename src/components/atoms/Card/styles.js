import { StyleSheet } from "react-native";
import { cardSurface, spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  card: { ...cardSurface, padding: spacing.formPadding, gap: spacing.formGap },
});
