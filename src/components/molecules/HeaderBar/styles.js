import { StyleSheet } from "react-native";
import { TOUCH_SIZE } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  bar: { minHeight: 60, paddingHorizontal: 6, paddingVertical: 6 },
  titles: { minHeight: TOUCH_SIZE, flexShrink: 1, justifyContent: "center", paddingHorizontal: 8 },
});
