import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { radii } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  strip: { padding: 10, borderRadius: radii.button, backgroundColor: colors.hover },
});
