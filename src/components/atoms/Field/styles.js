import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { radii, TOUCH_SIZE } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  field: { gap: 4 },
  box: {
    minHeight: TOUCH_SIZE + 2,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
  invalid: { borderColor: colors.danger },
  disabled: { borderColor: colors.divider, backgroundColor: colors.page },
});
