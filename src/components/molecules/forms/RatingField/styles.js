import { StyleSheet } from "react-native";
import { TOUCH_SIZE } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  star: { flex: 1, maxWidth: 64, height: TOUCH_SIZE + 8, alignItems: "center", justifyContent: "center" },
});
