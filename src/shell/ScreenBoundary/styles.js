import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";

export const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "center", backgroundColor: colors.page },
});
