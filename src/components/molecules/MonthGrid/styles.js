import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { cardSurface, radii } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  card: { ...cardSurface, overflow: "hidden" },
  heading: { flexDirection: "row", alignItems: "center", paddingHorizontal: 4 },
  weekdays: { flexDirection: "row", paddingHorizontal: 2, paddingVertical: 6 },
  week: { flexDirection: "row", gap: 2, padding: 2, borderTopWidth: 1, borderTopColor: colors.divider },
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: "center",
    gap: 2,
    padding: 1,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: radii.button,
  },
  outside: { backgroundColor: colors.page },
  selected: { borderColor: colors.action },
  number: { minWidth: 26, minHeight: 26, alignItems: "center", justifyContent: "center", borderRadius: 13 },
  today: { backgroundColor: colors.action },
});
