import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { radii, TOUCH_SIZE } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  stepper: {
    flexDirection: "row",
    borderWidth: 1,
    borderColor: colors.action,
    borderRadius: radii.field,
    overflow: "hidden",
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  end: {
    width: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.action,
  },
  input: {
    width: 68,
    flexGrow: 1,
    padding: 0,
    textAlign: "center",
    fontSize: 17,
    fontWeight: "700",
    color: colors.body,
  },
});
