import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { radii } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  frame: {
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.button,
    overflow: "hidden",
    backgroundColor: colors.card,
  },
  image: StyleSheet.absoluteFillObject,
  marker: {
    position: "absolute",
    left: 4,
    right: 4,
    bottom: 4,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 6,
    borderRadius: radii.field,
    backgroundColor: colors.warningTint,
  },
  progress: { flex: 1 },
});
