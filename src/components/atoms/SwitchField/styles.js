import { Platform, StyleSheet } from "react-native";
import { spacing, TOUCH_SIZE } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE },
  padded: { minHeight: 56, paddingHorizontal: spacing.listPadding, paddingVertical: 10 },
  control: Platform.select({ web: { height: 26 }, default: {} }),
});
