import { StyleSheet } from "react-native";
import { cardSurface } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  bar: { ...cardSurface, flexGrow: 0, flexShrink: 0 },
  content: { gap: 8, paddingHorizontal: 10, paddingVertical: 4 },
});
