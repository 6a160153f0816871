import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";

export const styles = StyleSheet.create({
  base: { flexShrink: 1, color: colors.body, fontVariant: ["tabular-nums"] },
  grow: { flex: 1 },
  body: { fontSize: 14, lineHeight: 20 },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: "700" },
  caption: { fontSize: 12, lineHeight: 17, color: colors.muted },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "600", color: colors.muted },
  title: { fontSize: 15, lineHeight: 21, fontWeight: "600", color: colors.title },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: "700", color: colors.title },
  figure: { fontSize: 24, lineHeight: 30, fontWeight: "800", color: colors.title },
  display: { fontSize: 32, lineHeight: 38, fontWeight: "800", color: colors.title },
});
