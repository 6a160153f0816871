import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";

export const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 10, gap: 5 },
  track: { height: 6, borderRadius: 3, backgroundColor: colors.neutralTint },
  bar: { height: 6, borderRadius: 3 },
});
