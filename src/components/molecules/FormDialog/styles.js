import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  message: { width: "100%" },
});
