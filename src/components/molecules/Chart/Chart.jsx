import { useState } from "react";
import { Pressable, View } from "react-native";
import Column from "#atoms/Column";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { seriesColors } from "#src/theme/palette.js";
import ChartPlot, { findIndexAtOffset } from "./ChartPlot.jsx";
import { styles } from "./styles.js";

/**
 * Bars and lines over a shared category axis. Touch or hover shows a category's values in the legend.
 * @param {string} props.label The accessible description.
 * @param {string[]} props.categories
 * @param {{ label, values: (number|null)[], type?: "bar"|"line"|"step", color?, dashed? }[]} props.series A null
 *   value is a gap. A target is a dashed line of equal values. Falsy series are skipped.
 */
const Chart = ({ label, categories, series, formatValue, formatAxisValue = formatValue, height = 200 }) => {
  const [width, setWidth] = useState(0);
  const [pointedIndex, setPointedIndex] = useState(null);
  const activeIndex = pointedIndex < categories.length ? pointedIndex : null;
  const coloredSeries = series
    .filter(Boolean)
    .map((entry, index) => ({ type: "bar", color: seriesColors[index], ...entry }));

  const selectAtPointer = ({ nativeEvent }) =>
    setPointedIndex(findIndexAtOffset(nativeEvent.locationX ?? nativeEvent.offsetX ?? 0, width, categories.length));
  const formatActiveValue = ({ values }) =>
    Number.isFinite(values[activeIndex]) ? formatValue(values[activeIndex]) : "–";

  return (
    <Column gap={6}>
      <Pressable
        role="img"
        aria-label={label}
        tabIndex={-1}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onPressIn={selectAtPointer}
        onPointerMove={selectAtPointer}
        style={{ height }}
      >
        <View style={styles.plot}>
          {width > 0 && (
            <ChartPlot
              width={width}
              height={height}
              categories={categories}
              series={coloredSeries}
              activeIndex={activeIndex}
              formatAxisValue={formatAxisValue}
            />
          )}
        </View>
      </Pressable>
      <Row wrap gap={14} style={styles.legend}>
        {activeIndex !== null && (
          <Text variant="label" color="title">
            {categories[activeIndex]}
          </Text>
        )}
        {coloredSeries.map((entry) => (
          <Row key={entry.label} gap={5}>
            <View
              style={[entry.type === "bar" ? styles.barSwatch : styles.lineSwatch, { backgroundColor: entry.color }]}
            />
            <Text variant="caption">{entry.label}</Text>
            {activeIndex !== null && (
              <Text variant="label" color="body">
                {formatActiveValue(entry)}
              </Text>
            )}
          </Row>
        ))}
      </Row>
    </Column>
  );
};

export default Chart;
