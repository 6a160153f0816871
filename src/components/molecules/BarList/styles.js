import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { TOUCH_SIZE } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, gap: 4, paddingVertical: 7 },
  track: { borderRadius: 4, backgroundColor: colors.neutralTint },
  bar: { height: 8, borderRadius: 4 },
});
