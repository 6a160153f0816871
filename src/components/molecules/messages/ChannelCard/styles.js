import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { cardSurface } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  card: {
    ...cardSurface,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 10,
    borderWidth: 2,
    borderColor: colors.card,
  },
  selected: { borderColor: colors.action },
  unreadTitle: { fontWeight: "800" },
  time: { flexShrink: 0 },
  badge: { backgroundColor: colors.action },
  mutedBadge: { backgroundColor: colors.placeholder },
});
