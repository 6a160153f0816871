import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { radii, spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  host: {
    position: "absolute",
    left: spacing.listPadding,
    right: spacing.listPadding,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  passive: { pointerEvents: "none" },
  toast: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.button,
    backgroundColor: colors.night,
    boxShadow: "0 6px 18px rgba(0, 0, 0, 0.25)",
  },
  warning: { backgroundColor: colors.warning },
  danger: { backgroundColor: colors.danger },
});
