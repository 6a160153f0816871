import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  row: { paddingTop: spacing.formGap, borderTopWidth: 1, borderTopColor: colors.divider },
});
