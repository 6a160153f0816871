import { StyleSheet } from "react-native";
import { spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  line: { paddingHorizontal: spacing.listPadding, paddingVertical: 10 },
  remove: { marginRight: -10 },
});
