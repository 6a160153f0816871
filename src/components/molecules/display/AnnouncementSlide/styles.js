import { StyleSheet } from "react-native";
import { accents } from "../DisplayBoard/theme.js";

export const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: "row", borderRadius: 44, overflow: "hidden", backgroundColor: accents.panel },
  cardPortrait: { flexDirection: "column" },
  strip: { width: 24 },
  stripPortrait: { width: "100%", height: 24 },
  artwork: { width: 760 },
  artworkPortrait: { width: "100%", height: "44%" },
  body: { flex: 1, paddingHorizontal: 68, paddingVertical: 48 },
  bodyPortrait: { paddingHorizontal: 52, paddingVertical: 44 },
  header: { paddingBottom: 32 },
  text: { fontSize: 116, letterSpacing: -1 },
  textPortrait: { fontSize: 92 },
  author: { paddingTop: 28, fontSize: 40, fontWeight: "600", color: accents.sky },
});
