import { StyleSheet } from "react-native";
import { cardSurface, spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  line: { ...cardSurface, paddingHorizontal: spacing.listPadding, paddingVertical: 10 },
  remove: { marginRight: -10 },
});
