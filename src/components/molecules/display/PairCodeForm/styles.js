import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";

export const styles = StyleSheet.create({
  code: { minHeight: 64, fontSize: 32, fontWeight: "800", letterSpacing: 8, textAlign: "center", color: colors.title },
});
