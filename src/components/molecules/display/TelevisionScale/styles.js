import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  window: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
  unscaled: { flex: 1, alignSelf: "stretch" },
});
