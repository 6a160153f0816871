import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  buttons: { paddingHorizontal: 14, paddingBottom: 12 },
});
