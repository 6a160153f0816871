import { StyleSheet } from "react-native";
import { accents } from "../DisplayBoard/theme.js";

export const styles = StyleSheet.create({
  slide: { flex: 1, flexDirection: "row", justifyContent: "center", gap: 48 },
  slidePortrait: { flexDirection: "column", justifyContent: "flex-start", gap: 30 },
  column: { flexGrow: 1, flexBasis: 0, maxWidth: 1200, gap: 14 },
  columnPortrait: { flexGrow: 0, flexBasis: "auto", gap: 9 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 24,
    height: 121,
    paddingLeft: 20,
    paddingRight: 32,
    borderRadius: 28,
    backgroundColor: accents.panel,
  },
  rowPortrait: { height: 106, paddingLeft: 12 },
  person: { flex: 1 },
  schedule: { alignItems: "flex-end" },
  primary: { fontSize: 54, lineHeight: 64 },
  primaryPortrait: { fontSize: 46, lineHeight: 54 },
  secondary: { fontSize: 32, lineHeight: 38, fontWeight: "500", color: accents.silver },
  secondaryPortrait: { fontSize: 30, lineHeight: 36 },
});
