import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { accents } from "../DisplayBoard/theme.js";

export const styles = StyleSheet.create({
  footer: { flexDirection: "row", gap: 32 },
  footerPortrait: { gap: 20, marginBottom: -30 },
  tab: { flex: 1, gap: 14 },
  tabPortrait: { height: 110, gap: 22 },
  activeTab: {},
  activeTabPortrait: { flex: 3 },
  bars: { flexDirection: "row", gap: 6 },
  track: { flex: 1, height: 8, borderRadius: 4, overflow: "hidden", backgroundColor: colors.glass },
  shownTrack: { backgroundColor: colors.pale },
  fill: { flex: 1, backgroundColor: accents.gold, transformOrigin: "left" },
  caption: { flexDirection: "row", alignItems: "center", gap: 12 },
  label: { fontSize: 30 },
  labelPortrait: { fontSize: 36 },
  inactiveLabel: { fontWeight: "400", color: accents.silver },
});
