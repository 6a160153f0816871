import { StyleSheet } from "react-native";
import { radii } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  message: { rowGap: 0, paddingHorizontal: 12, borderWidth: 1, borderRadius: radii.button },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 200, paddingVertical: 10 },
});
