import { StyleSheet } from "react-native";
import { cardSurface, radii, spacing } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: spacing.formPadding },
  card: {
    ...cardSurface,
    width: "100%",
    maxWidth: 420,
    borderRadius: radii.pill,
    overflow: "hidden",
    boxShadow: "0 16px 40px rgba(36, 42, 71, 0.28)",
  },
  brand: { alignItems: "center", gap: 2, padding: 24 },
  body: { padding: 22 },
});
