import { StyleSheet } from "react-native";
import { spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.listPadding, paddingVertical: 8 },
});
