import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";

export const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: 16,
    height: 72,
    paddingHorizontal: 32,
    borderRadius: 36,
  },
  text: { fontSize: 36, fontWeight: "800", letterSpacing: 2, textTransform: "uppercase", color: colors.night },
});
