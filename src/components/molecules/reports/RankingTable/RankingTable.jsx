import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Icon from "#atoms/Icon";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { isOverTarget } from "#core/reports/comparison.js";
import { METRIC_NAMES } from "#core/reports/metrics.js";
import { useFormat } from "#src/hooks/useFormat.js";
import { describeChange, formatMetric, NO_VALUE } from "../describeMetric.js";
import { styles } from "./styles.js";

/** `rows` of the ranking by `metric`, with every metric of `trends` side by side. A column's heading ranks by it. */
const RankingTable = ({ rows, trends, metric: rankedMetric, onSelectMetric, onOpenRestaurant }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const getCellStyle = (metric) => [
    styles.cell,
    metric === "sales" && styles.wideCell,
    metric === rankedMetric && styles.rankedCell,
  ];

  const renderHeading = (metric) => {
    const label = t(`reports.metrics.${metric}.label`);
    return (
      <Touchable
        key={metric}
        label={t("reports.rankBy", { metric: label })}
        onPress={() => onSelectMetric(metric)}
        style={getCellStyle(metric)}
      >
        <Row gap={2}>
          {metric === rankedMetric && <Icon name="caret-down" size={12} color="action" />}
          <Text variant="label" color={metric === rankedMetric ? "action" : "muted"} align="right">
            {label}
          </Text>
        </Row>
      </Touchable>
    );
  };
  const renderCell = (metric, nodeId) => {
    const figure = trends[metric]?.restaurants.find((row) => row.nodeId === nodeId);
    const change = describeChange(metric, figure?.change, format);
    return (
      <View key={metric} style={getCellStyle(metric)}>
        <Row gap={4}>
          {figure && isOverTarget(figure) && <Icon name="alert-circle" size={15} color="warning" />}
          <Text variant="strong">{formatMetric(metric, figure?.rankValue, format)}</Text>
        </Row>
        {change && (
          <Text variant="caption" color={change.tone}>
            {change.label}
          </Text>
        )}
      </View>
    );
  };

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.nameCell}>
          <Text variant="label">{t("restaurant")}</Text>
        </View>
        {METRIC_NAMES.map(renderHeading)}
      </View>
      {rows.map(({ nodeId, nodeName, rank }) => (
        <Touchable key={nodeId} onPress={() => onOpenRestaurant(nodeId)} style={[styles.row, styles.divided]}>
          <Row gap={10} style={styles.nameCell}>
            <Text variant="strong" color="muted" style={styles.rank}>
              {rank ?? NO_VALUE}
            </Text>
            <Text variant="title" numberOfLines={2} grow>
              {nodeName}
            </Text>
          </Row>
          {METRIC_NAMES.map((metric) => renderCell(metric, nodeId))}
        </Touchable>
      ))}
    </View>
  );
};

export default RankingTable;
