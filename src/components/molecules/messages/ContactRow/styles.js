import { StyleSheet } from "react-native";
import { cardSurface } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingHorizontal: 14, paddingVertical: 10 },
  card: cardSurface,
});
