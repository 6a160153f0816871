import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  actions: { padding: 12 },
});
