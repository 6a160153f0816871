import { StyleSheet } from "react-native";
import { spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 8, padding: spacing.listPadding },
});
