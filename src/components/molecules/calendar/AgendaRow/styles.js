import { StyleSheet } from "react-native";
import { spacing, TOUCH_SIZE } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  leading: { width: TOUCH_SIZE, marginLeft: spacing.listGap, alignItems: "center" },
  main: { flex: 1 },
});
