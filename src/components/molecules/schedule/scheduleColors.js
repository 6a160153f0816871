import { isSamePosition } from "#core/schedule/positions.js";
import { colors, seriesColors } from "#src/theme/palette.js";

// Amber is kept for warnings, and the two blues are kept apart.
const POSITION_COLORS = [0, 3, 4, 1, 5].map((index) => seriesColors[index]);

export const getPositionColor = (positions, position) => {
  const index = positions.findIndex((other) => isSamePosition(other, position));
  return index < 0 ? colors.fieldBorder : POSITION_COLORS[index % POSITION_COLORS.length];
};

export const getCoverageTone = ({ date, gap }, today) => {
  if (!gap) return "good";
  return date < today || ["noForecast", "smallForecast"].includes(gap.reason) ? "neutral" : "warning";
};
