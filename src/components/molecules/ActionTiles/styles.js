import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: "center", gap: 6, paddingHorizontal: 2, paddingVertical: 10 },
  narrowTile: { minWidth: "40%" },
  wideTile: { flexDirection: "row", justifyContent: "center", gap: 10, paddingHorizontal: 8 },
  badge: { position: "absolute", top: 6, right: 6 },
});
