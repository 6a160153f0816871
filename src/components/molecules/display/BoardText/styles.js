import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";

export const styles = StyleSheet.create({
  text: { flexShrink: 1, color: colors.inverse, fontWeight: "700", fontVariant: ["tabular-nums"] },
});
