import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  hovered: { opacity: 0.94 },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
