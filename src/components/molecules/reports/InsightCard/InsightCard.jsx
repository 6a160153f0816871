import { useTranslation } from "react-i18next";
import Card from "#atoms/Card";
import Column from "#atoms/Column";
import Icon from "#atoms/Icon";
import IconTile from "#atoms/IconTile";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { useFormat } from "#src/hooks/useFormat.js";
import { describeInsight, INSIGHT_ICONS } from "../describeInsight.js";
import { styles } from "./styles.js";

/** One element of GET /insights' `data`: the money at stake, where, and the sentence. It fills a Grid cell. */
const InsightCard = ({ insight, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, amount, nodeName } = insight;
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap={10}>
        <IconTile icon={INSIGHT_ICONS[kind]} tone={kind === "failedChecks" ? "danger" : "warning"} />
        <Column gap={0} grow>
          <Text variant="title">{t(`reports.insights.${kind}.title`)}</Text>
          <Text variant="caption" numberOfLines={1}>
            {nodeName}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={16} color="placeholder" />
      </Row>
      <Column gap={2}>
        {amount !== null && (
          <Text variant="heading" color="warning">
            {format.formatMoney(amount)}
          </Text>
        )}
        <Text>{describeInsight(insight, format).sentence}</Text>
      </Column>
    </Card>
  );
};

export default InsightCard;
