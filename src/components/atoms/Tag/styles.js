import { StyleSheet } from "react-native";
import { radii } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
  label: { fontWeight: "600" },
});
