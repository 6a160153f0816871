import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center" },
});
