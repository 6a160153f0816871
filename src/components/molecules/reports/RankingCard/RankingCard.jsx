import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "#atoms/Button";
import Column from "#atoms/Column";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { isOverTarget } from "#core/reports/comparison.js";
import BarList from "#molecules/BarList";
import SectionCard from "#molecules/SectionCard";
import { useFormat } from "#src/hooks/useFormat.js";
import { useLayout } from "#src/theme/sizes.js";
import { describeChange, describeDetails, formatMetric } from "../describeMetric.js";
import RankingTable from "../RankingTable/RankingTable.jsx";
import { styles } from "./styles.js";

const PAGE_ROW_COUNT = 20;
const MIN_TABLE_WIDTH = 760;

const reverseRanking = (rows) => [...rows.filter((row) => row.rank).reverse(), ...rows.filter((row) => !row.rank)];

/** The restaurants ranked by `metric`: a table of every metric on wide screens, and bars on phones. */
const RankingCard = ({ trends, metric, onSelectMetric, onOpenRestaurant }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isTable = useLayout().width >= MIN_TABLE_WIDTH;
  const [isWorstFirst, setIsWorstFirst] = useState(false);
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const { restaurants } = trends[metric];
  const rows = (isWorstFirst ? reverseRanking(restaurants) : restaurants).slice(0, rowCount);
  const notes = [
    (isTable || metric === "labor") && t("reports.targetNote"),
    (isTable || metric === "foodCost") && t("reports.transfersNote"),
  ].filter(Boolean);

  const buildBar = (row) => ({
    key: row.nodeId,
    label: row.rank ? `${row.rank}. ${row.nodeName}` : row.nodeName,
    value: Number(row.rankValue),
    valueText: formatMetric(metric, row.rankValue, format),
    caption: [describeChange(metric, row.change, format)?.label, describeDetails(metric, row, format)]
      .filter(Boolean)
      .join(" · "),
    isAlert: isOverTarget(row),
    onPress: () => onOpenRestaurant(row.nodeId),
  });

  return (
    <SectionCard title={t("reports.ranking")} total={t(`reports.metrics.${metric}.label`)}>
      {isTable ? (
        <RankingTable
          rows={rows}
          trends={trends}
          metric={metric}
          onSelectMetric={onSelectMetric}
          onOpenRestaurant={onOpenRestaurant}
        />
      ) : (
        <View style={styles.padded}>
          <BarList rows={rows.map(buildBar)} />
        </View>
      )}
      <Column gap={0} style={styles.padded}>
        {notes.length > 0 && <Text variant="caption">{notes.join(" ")}</Text>}
        <Row wrap justify="flex-end">
          {restaurants.length > rowCount && (
            <Button
              variant="plain"
              label={t("reports.showMore")}
              onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
            />
          )}
          <Button
            variant="plain"
            icon="swap-vertical-outline"
            label={isWorstFirst ? t("reports.showBestFirst") : t("reports.showWorstFirst")}
            onPress={() => setIsWorstFirst(!isWorstFirst)}
          />
        </Row>
      </Column>
    </SectionCard>
  );
};

export default RankingCard;
