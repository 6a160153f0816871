import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";

export const styles = StyleSheet.create({
  circle: { borderRadius: 9999 },
  disc: { flex: 1, alignItems: "center", justifyContent: "center" },
  initials: { color: colors.night, fontWeight: "800" },
});
