import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  card: { padding: 4, gap: 0 },
  title: { paddingHorizontal: 8 },
  badge: { position: "absolute", top: 0, right: 0, pointerEvents: "none" },
});
