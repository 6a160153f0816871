import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  tile: { width: 36, height: 36, borderRadius: 10, alignItems: "center", justifyContent: "center" },
});
