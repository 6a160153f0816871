import { StyleSheet } from "react-native";
import { centeredContent, spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  links: { ...centeredContent, padding: spacing.listPadding, paddingBottom: 6 },
});
