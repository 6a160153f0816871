import { StyleSheet } from "react-native";
import { colors, gradients } from "#src/theme/palette.js";
import { cardSurface, TOUCH_SIZE } from "#src/theme/sizes.js";

export const styles = StyleSheet.create({
  divider: { marginTop: 16, marginBottom: 2 },
  rule: { flex: 1, height: 1, backgroundColor: colors.fieldBorder },
  groupStart: { marginTop: 10 },
  continuation: { marginTop: 3 },
  avatar: { width: 32 },
  bubble: { ...cardSurface, flexShrink: 1, maxWidth: "78%", borderRadius: 18, overflow: "hidden" },
  ownTail: { borderTopRightRadius: 4 },
  otherTail: { borderTopLeftRadius: 4 },
  highlighted: { borderWidth: 3, borderColor: gradients.attention[1] },
  name: { marginTop: 8, marginBottom: -8, marginHorizontal: 12 },
  photo: { padding: 4, paddingBottom: 0 },
  photoBelowName: { marginTop: 8 },
  content: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    alignContent: "center",
    columnGap: 10,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 9,
  },
  text: { fontSize: 16, lineHeight: 22 },
  deleted: { fontStyle: "italic" },
  status: { marginLeft: "auto" },
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 12,
    borderTopWidth: 1,
    borderTopColor: colors.shade,
  },
});
