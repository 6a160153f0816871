import { StyleSheet } from "react-native";
import { cardSurface } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  card: { ...cardSurface, flexGrow: 1, flexDirection: "row", overflow: "hidden" },
  strip: { width: 5 },
  body: { justifyContent: "center", minHeight: 56, paddingHorizontal: 12, paddingVertical: 12 },
  figure: { maxWidth: "45%" },
});
