import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { cardSurface, radii } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  bezel: {
    ...cardSurface,
    width: "100%",
    maxWidth: 620,
    alignSelf: "center",
    padding: 6,
    backgroundColor: colors.body,
  },
  preview: { aspectRatio: 16 / 9, borderRadius: radii.field, overflow: "hidden", backgroundColor: colors.night },
});
