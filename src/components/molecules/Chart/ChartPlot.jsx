import { scaleBand, scaleLinear } from "d3-scale";
import { curveLinear, curveStep, line } from "d3-shape";
import { Platform } from "react-native";
import Svg, { Circle, G, Line, Path, Rect, Text } from "react-native-svg";
import { colors } from "#src/theme/palette.js";

const MARGIN = { top: 10, right: 14, bottom: 22, left: 54 };
const MIN_LABEL_WIDTH = 56;
const MAX_BAR_WIDTH = 48;
const MAX_DOTTED_COUNT = 32;
const LABEL_PROPS = {
  fontSize: 11,
  fill: colors.muted,
  fontFamily: Platform.select({ web: "Roboto, system-ui, sans-serif" }),
};

export const findIndexAtOffset = (offset, width, categoryCount) => {
  const fraction = (offset - MARGIN.left) / (width - MARGIN.left - MARGIN.right);
  return Math.min(Math.max(Math.floor(fraction * categoryCount), 0), categoryCount - 1);
};

const ChartPlot = ({ width, height, categories, series, activeIndex, formatAxisValue }) => {
  const values = series.flatMap((entry) => entry.values).filter(Number.isFinite);
  const domain = values.some(Boolean) ? [Math.min(0, ...values), Math.max(0, ...values)] : [0, 4];
  const scaleY = scaleLinear(domain, [height - MARGIN.bottom, MARGIN.top]).nice(4);
  const scaleX = scaleBand([...categories.keys()], [MARGIN.left, width - MARGIN.right]);
  const getCenterX = (index) => scaleX(index) + scaleX.step() / 2;
  const labelInterval = Math.ceil(MIN_LABEL_WIDTH / scaleX.step());
  const barSeries = series.filter((entry) => entry.type === "bar");
  const barWidth = Math.min((scaleX.step() * 0.72) / barSeries.length, MAX_BAR_WIDTH);

  const renderBars = (entry, seriesIndex) => (
    <G key={entry.label} fill={entry.color}>
      {entry.values.map(
        (value, index) =>
          Number.isFinite(value) && (
            <Rect
              key={index}
              x={getCenterX(index) + (seriesIndex - barSeries.length / 2) * barWidth}
              y={scaleY(Math.max(value, 0))}
              width={barWidth}
              height={Math.abs(scaleY(value) - scaleY(0))}
              rx={Math.min(3, barWidth / 3)}
            />
          ),
      )}
    </G>
  );

  const renderLine = (entry) => {
    const buildPath = line((_value, index) => getCenterX(index), scaleY)
      .defined(Number.isFinite)
      .curve(entry.type === "step" ? curveStep : curveLinear);
    const hasDots = entry.type === "line" && !entry.dashed && categories.length <= MAX_DOTTED_COUNT;
    return (
      <G key={entry.label} fill={entry.color}>
        <Path
          d={buildPath(entry.values) ?? ""}
          fill="none"
          stroke={entry.color}
          strokeWidth={entry.dashed ? 1.5 : 2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={entry.dashed ? "5 5" : undefined}
        />
        {hasDots &&
          entry.values.map(
            (value, index) =>
              Number.isFinite(value) && <Circle key={index} cx={getCenterX(index)} cy={scaleY(value)} r={3} />,
          )}
      </G>
    );
  };

  return (
    <Svg width={width} height={height}>
      {activeIndex !== null && (
        <Rect
          x={scaleX(activeIndex)}
          y={0}
          width={scaleX.step()}
          height={height - MARGIN.bottom}
          fill={colors.actionTint}
        />
      )}
      {scaleY.ticks(4).map((tick) => (
        <G key={tick}>
          <Line
            x1={MARGIN.left}
            x2={width - MARGIN.right}
            y1={scaleY(tick)}
            y2={scaleY(tick)}
            stroke={tick === 0 ? colors.pale : colors.divider}
          />
          <Text x={MARGIN.left - 6} y={scaleY(tick) + 4} textAnchor="end" {...LABEL_PROPS}>
            {formatAxisValue(tick)}
          </Text>
        </G>
      ))}
      {categories.map(
        (category, index) =>
          index % labelInterval === 0 && (
            <Text key={index} x={getCenterX(index)} y={height - 5} textAnchor="middle" {...LABEL_PROPS}>
              {category}
            </Text>
          ),
      )}
      {barSeries.map(renderBars)}
      {series.filter((entry) => entry.type !== "bar").map(renderLine)}
    </Svg>
  );
};

export default ChartPlot;
