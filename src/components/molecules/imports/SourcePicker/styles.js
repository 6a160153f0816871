import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: 28 },
});
