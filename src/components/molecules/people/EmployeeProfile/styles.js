import { StyleSheet } from "react-native";
import { spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  heading: { padding: spacing.formPadding },
});
