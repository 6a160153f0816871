import { StyleSheet } from "react-native";
import { spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 4, padding: spacing.listPadding },
});
