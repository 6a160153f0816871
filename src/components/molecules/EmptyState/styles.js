import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  container: { paddingHorizontal: 24, paddingVertical: 40 },
  text: { maxWidth: 380, fontSize: 15, lineHeight: 22 },
});
