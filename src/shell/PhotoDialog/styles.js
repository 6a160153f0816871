import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { radii } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  viewfinder: { height: 340, borderRadius: radii.button, overflow: "hidden", backgroundColor: colors.night },
  camera: { flex: 1 },
});
