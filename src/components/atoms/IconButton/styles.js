import { StyleSheet } from "react-native";
import { radii, TOUCH_SIZE } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: radii.button,
    alignItems: "center",
    justifyContent: "center",
  },
  badge: { position: "absolute", top: 2, right: 0 },
});
