import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  // Pointer offsets are relative to the event's target, which must be the chart and not one of its bars.
  plot: { pointerEvents: "none" },
  legend: { rowGap: 2, minHeight: 18 },
  barSwatch: { width: 10, height: 10, borderRadius: 3 },
  lineSwatch: { width: 14, height: 3, borderRadius: 2 },
});
