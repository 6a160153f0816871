import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";

export const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: "row", borderRadius: 44, overflow: "hidden" },
  cardPortrait: { flexDirection: "column" },
  artwork: { width: 760 },
  artworkPortrait: { width: "100%", height: "44%" },
  body: { flex: 1, paddingHorizontal: 68, paddingVertical: 48, backgroundColor: colors.card },
  bodyPortrait: { paddingHorizontal: 52, paddingVertical: 44 },
  header: { gap: 14, paddingBottom: 16 },
  name: { width: 860, fontSize: 136, lineHeight: 168, fontWeight: "800", letterSpacing: -2, color: colors.title },
  namePortrait: { width: 760, fontSize: 116, lineHeight: 144 },
  text: { fontSize: 64, fontWeight: "500", color: colors.body },
  headline: { fontSize: 92, fontWeight: "700", color: colors.title },
  author: { paddingTop: 24, fontSize: 40, fontWeight: "600", color: colors.action },
});
