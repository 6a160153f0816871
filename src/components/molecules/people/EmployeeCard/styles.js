import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  contacts: { columnGap: 14, rowGap: 2 },
  contact: { flexShrink: 1 },
});
