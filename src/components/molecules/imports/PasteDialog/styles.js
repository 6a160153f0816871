import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  input: { height: 180 },
});
