import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { radii } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  result: { padding: 12, borderRadius: radii.field, backgroundColor: colors.actionTint },
});
