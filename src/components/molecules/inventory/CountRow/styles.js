import { StyleSheet } from "react-native";
import { cardSurface, TOUCH_SIZE } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  heading: { paddingTop: 4, paddingLeft: 4, textTransform: "uppercase", letterSpacing: 0.6 },
  row: { ...cardSurface, overflow: "hidden", paddingRight: 10 },
  strip: { width: 5, alignSelf: "stretch" },
  body: { paddingVertical: 8 },
  item: { minHeight: TOUCH_SIZE, justifyContent: "center" },
});
