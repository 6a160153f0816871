import { StyleSheet } from "react-native";
import { cardSurface } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  bar: { ...cardSurface, padding: 2 },
});
