import { StyleSheet } from "react-native";
import { colors } from "#src/theme/palette.js";
import { radii, spacing, TOUCH_SIZE } from "#src/theme/sizes.js";

const GHOST_WIDTH = 116;

export const styles = StyleSheet.create({
  container: { flex: 1, overflow: "hidden" },
  content: { padding: spacing.listPadding },
  header: { marginBottom: spacing.formGap },
  row: { flexDirection: "row", borderBottomWidth: 1, borderBottomColor: colors.divider, backgroundColor: colors.card },
  heading: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderBottomColor: colors.pale,
    overflow: "hidden",
  },
  openRow: { backgroundColor: colors.hover },
  lastRow: { borderBottomWidth: 0, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  nameCell: { width: 148, justifyContent: "center", paddingLeft: 12, paddingRight: 4, paddingVertical: 4 },
  cells: { flex: 1, flexDirection: "row" },
  cell: { flex: 1, gap: 3, padding: 3, borderLeftWidth: 1, borderLeftColor: colors.divider },
  headingCell: { paddingHorizontal: 5, paddingVertical: 8 },
  costs: { columnGap: 4 },
  today: { backgroundColor: colors.hover },
  target: { backgroundColor: colors.pale },
  addButton: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.field,
  },
  absent: { backgroundColor: colors.page },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    minHeight: TOUCH_SIZE,
    padding: 4,
    borderRadius: radii.field,
  },
  published: { borderWidth: 1, borderColor: colors.actionTint, backgroundColor: colors.actionTint },
  draft: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.fieldBorder, backgroundColor: colors.card },
  warned: { borderColor: colors.warning, backgroundColor: colors.warningTint },
  chipBar: { width: 3, alignSelf: "stretch", borderRadius: 2 },
  chipText: { userSelect: "none" },
  chipTimes: { fontWeight: "700" },
  ghost: {
    position: "absolute",
    top: -TOUCH_SIZE / 2,
    left: -GHOST_WIDTH / 2,
    width: GHOST_WIDTH,
    borderRadius: radii.field,
    boxShadow: `0 6px 14px ${colors.shade}`,
    pointerEvents: "none",
  },
  legend: { marginTop: spacing.listGap },
  swatch: { width: 22, height: 14, borderRadius: 4 },
});
