import { StyleSheet } from "react-native";
import { TOUCH_SIZE } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_SIZE, alignContent: "center", paddingLeft: 4 },
});
