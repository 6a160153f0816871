import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  row: { padding: spacing.listPadding },
  failed: { backgroundColor: colors.dangerTint },
  star: { marginHorizontal: 0 },
});
