import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";

export const styles = StyleSheet.create({
  day: { borderTopWidth: 1, borderTopColor: colors.divider, paddingBottom: 6 },
  grow: { flex: 1 },
});
