import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";

export const styles = StyleSheet.create({
  grow: { flex: 1 },
  input: { minHeight: 54, textAlign: "center", fontSize: 26, fontWeight: "800", color: colors.title },
});
