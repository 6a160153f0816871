import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";

export const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, overflow: "hidden", backgroundColor: colors.divider },
  fill: { height: 8, borderRadius: 4 },
});
