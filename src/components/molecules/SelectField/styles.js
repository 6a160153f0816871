import { Platform, StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { radii, TOUCH_SIZE } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  anchor: {
    ...StyleSheet.absoluteFillObject,
    ...Platform.select({ web: { visibility: "hidden" }, default: { opacity: 0 } }),
  },
  list: { borderRadius: radii.field, borderColor: colors.pale, overflow: "hidden" },
  option: { minHeight: TOUCH_SIZE, justifyContent: "center", paddingHorizontal: 12, paddingVertical: 6 },
  value: { fontSize: 16 },
});
