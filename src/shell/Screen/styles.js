import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { centeredContent, spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  form: { ...centeredContent, maxWidth: 680 },
  content: centeredContent,
  full: {},
  padded: { padding: spacing.listPadding, paddingBottom: 28, gap: spacing.formGap },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.card },
  bottomInset: { backgroundColor: colors.card },
  footerContent: { paddingHorizontal: spacing.listPadding, paddingVertical: 10 },
});
