import { StyleSheet } from "react-native";
import { TOUCH_SIZE } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  summary: { flex: 1, minHeight: TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 10 },
});
