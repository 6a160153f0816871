import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: 4 },
  titles: { alignSelf: "stretch", gap: 2 },
  title: { paddingHorizontal: 4, borderRadius: 4, overflow: "hidden" },
  done: { textDecorationLine: "line-through" },
});
