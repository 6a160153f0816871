import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  content: { padding: spacing.listPadding, paddingTop: 0, backgroundColor: colors.page },
});
