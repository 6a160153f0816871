import { StyleSheet } from "react-native";
import { colors, gradients } from "#src/theme/palette.js";

export const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center" },
  org: { backgroundColor: gradients.attention[1] },
  group: { backgroundColor: colors.actionTint },
});
