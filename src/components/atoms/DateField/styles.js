import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { DIALOG_WIDTH, radii } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: "center", justifyContent: "flex-end", backgroundColor: colors.scrim },
  sheet: {
    width: "100%",
    maxWidth: DIALOG_WIDTH,
    alignItems: "center",
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  toolbar: { alignSelf: "stretch", padding: 12 },
});
