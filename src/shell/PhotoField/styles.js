import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { TOUCH_SIZE } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  remove: {
    position: "absolute",
    top: 0,
    right: 0,
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: "flex-end",
    padding: 4,
  },
  removeIcon: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.night,
  },
});
