import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";

export const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: "hidden", backgroundColor: colors.night },
  fill: { flex: 1 },
  // The padding keeps content inside the area that a television's overscan leaves.
  content: { flex: 1, paddingHorizontal: 80, paddingVertical: 46, gap: 34 },
  contentPortrait: { paddingHorizontal: 48, paddingVertical: 56, gap: 40 },
  watermark: { position: "absolute", right: 0, bottom: 0, width: 980, opacity: 0.04, pointerEvents: "none" },
  watermarkPortrait: { width: 900 },
});
