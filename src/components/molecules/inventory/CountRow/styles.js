import { StyleSheet } from "react-native";
import { cardSurface } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  heading: { paddingTop: 4, paddingLeft: 4, textTransform: "uppercase", letterSpacing: 0.6 },
  row: { ...cardSurface, overflow: "hidden", paddingRight: 10 },
  strip: { width: 5, alignSelf: "stretch" },
  item: { flex: 1, minHeight: 62, justifyContent: "center", paddingVertical: 8 },
});
