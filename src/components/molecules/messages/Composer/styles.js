import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { TOUCH_SIZE } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  bar: { gap: 8, padding: 8, borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.card },
  note: { paddingHorizontal: 8 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    maxHeight: 132,
    paddingHorizontal: 16,
    paddingTop: 10,
    paddingBottom: 10,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: TOUCH_SIZE / 2,
    fontSize: 16,
    lineHeight: 22,
    color: colors.body,
  },
  send: { borderRadius: TOUCH_SIZE / 2, backgroundColor: colors.action },
});
