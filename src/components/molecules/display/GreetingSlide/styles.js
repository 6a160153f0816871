import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";

export const styles = StyleSheet.create({
  slide: { flex: 1, alignItems: "center", justifyContent: "center", gap: 32, paddingBottom: 80 },
  title: { fontSize: 150, fontWeight: "800", letterSpacing: -2, textAlign: "center" },
  titlePortrait: { fontSize: 124 },
  hint: { fontSize: 48, fontWeight: "500", textAlign: "center", color: colors.actionTint },
});
