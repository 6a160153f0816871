import { StyleSheet } from "react-native";
import { cardSurface, spacing, TOUCH_SIZE } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { paddingHorizontal: spacing.listPadding, paddingVertical: 10 },
  receipt: { paddingTop: 4, paddingRight: 4 },
  padded: { padding: spacing.formPadding },
  jump: { ...cardSurface, position: "absolute", right: 14, bottom: 14, borderRadius: TOUCH_SIZE / 2 },
});
