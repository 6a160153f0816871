import { StyleSheet } from "react-native";
import { centeredContent, spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  content: { ...centeredContent, padding: spacing.formPadding, gap: spacing.formGap },
  card: { flexGrow: 1, alignItems: "center", gap: 8 },
});
