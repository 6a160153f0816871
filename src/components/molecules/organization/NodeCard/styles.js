import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { radii } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  card: {
    position: "absolute",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: 9,
    paddingRight: 5,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  gradient: { borderRadius: radii.button - 2 },
  organization: { borderColor: colors.title, backgroundColor: colors.title },
  area: { borderColor: colors.pale, backgroundColor: colors.actionTint },
  source: { opacity: 0.35 },
  candidate: { borderColor: colors.action, borderStyle: "dashed" },
  target: { borderColor: colors.good, backgroundColor: colors.goodTint, boxShadow: `0 0 0 3px ${colors.good}` },
  lifted: { borderColor: colors.action, boxShadow: "0 8px 18px rgba(0, 0, 0, 0.25)" },
});
