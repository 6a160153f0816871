import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  rank: { minWidth: 24 },
});
