import { StyleSheet } from "react-native";
import { spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.listPadding - spacing.listGap / 2, paddingVertical: spacing.listPadding },
  gutter: { paddingHorizontal: spacing.listGap / 2 },
  card: { flexGrow: 1, paddingBottom: spacing.listGap },
  header: { paddingBottom: spacing.formGap },
  footer: { paddingTop: spacing.formGap },
});
