import { StyleSheet } from "react-native";
import { spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  content: { gap: spacing.formGap, padding: spacing.formPadding },
});
