import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { radii, TOUCH_SIZE } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  key: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radii.field,
  },
  decrease: { borderColor: colors.danger },
  increase: { borderColor: colors.good },
});
