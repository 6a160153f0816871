import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { accents } from "../DisplayBoard/theme.js";

export const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 26, minHeight: 108 },
  headerPortrait: { gap: 18 },
  logo: { width: 96 },
  logoPortrait: { width: 76 },
  titles: { flex: 1, gap: 2 },
  name: { fontSize: 52, fontWeight: "800" },
  namePortrait: { fontSize: 46 },
  details: { flexDirection: "row", alignItems: "center", gap: 16, height: 42 },
  date: { fontSize: 32, fontWeight: "600", color: accents.sky },
  datePortrait: { fontSize: 30 },
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    height: 42,
    paddingHorizontal: 18,
    borderRadius: 21,
    backgroundColor: accents.gold,
  },
  badgeText: { fontSize: 28, color: colors.night },
  clock: { flexShrink: 0, fontSize: 88, fontWeight: "800" },
  clockPortrait: { fontSize: 60 },
  menu: { marginLeft: -16, marginRight: -44 },
});
