import { isSamePosition } from "#core/schedule/positions.js";
import { colors, seriesColors } from "#src/theme/palette.js";

// Amber is kept for warnings.
const POSITION_COLORS = seriesColors.filter((color) => color !== colors.warning);

export const getPositionColor = (positions, position) => {
  const index = positions.findIndex((other) => isSamePosition(other, position));
  return index < 0 ? colors.fieldBorder : POSITION_COLORS[index % POSITION_COLORS.length];
};

export const getCoverageTone = ({ date, gap }, today) => {
  if (!gap) return "good";
  return date < today || ["noForecast", "smallForecast"].includes(gap.reason) ? "neutral" : "warning";
};
