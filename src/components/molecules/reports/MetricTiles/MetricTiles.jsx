import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Gradient from "#atoms/Gradient";
import Row from "#atoms/Row";
import Tag from "#atoms/Tag";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { METRIC_NAMES } from "#core/reports/metrics.js";
import { useFormat } from "#src/hooks/useFormat.js";
import { useLayout } from "#src/theme/sizes.js";
import { describeChange, formatMetric } from "../describeMetric.js";
import { styles } from "./styles.js";

// A phone shows the first two tiles on one line and the other three below.
const WIDE_TILE_COUNT = 2;

/** Every metric's total and change, as a choice of the metric to chart. `trends` holds the loaded ones by name. */
const MetricTiles = ({ trends, value: selectedMetric, onChange }) => {
  const { t } = useTranslation();
  const { isDesktop } = useLayout();
  const format = useFormat();

  const renderTile = (metric, index) => {
    const total = trends[metric]?.total;
    const isSelected = metric === selectedMetric;
    const isWide = index < WIDE_TILE_COUNT;
    const change = describeChange(metric, total?.change, format);
    const fallbackText = total?.value === null ? t("reports.noData") : " ";
    return (
      <Touchable
        key={metric}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(metric)}
        style={[styles.tile, isSelected && styles.selected, !isDesktop && (isWide ? styles.half : styles.third)]}
      >
        {isSelected && <Gradient style={[StyleSheet.absoluteFill, styles.gradient]} />}
        <Text variant="label" color={isSelected ? "inverse" : "muted"} numberOfLines={1}>
          {t(`reports.metrics.${metric}.label`)}
        </Text>
        <Text
          variant={isWide || isDesktop ? "figure" : "heading"}
          color={isSelected ? "inverse" : "title"}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatMetric(metric, total?.value, format)}
        </Text>
        <Row style={styles.change}>
          {change ? (
            <Tag {...change} />
          ) : (
            <Text variant="caption" color={isSelected ? "inverse" : "muted"}>
              {fallbackText}
            </Text>
          )}
        </Row>
      </Touchable>
    );
  };
  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={t("reports.metric")}>
      {METRIC_NAMES.map(renderTile)}
    </Row>
  );
};

export default MetricTiles;
