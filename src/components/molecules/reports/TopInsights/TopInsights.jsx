import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Grid from "#atoms/Grid";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import InlineMessage from "#molecules/InlineMessage";
import QueryState from "#molecules/QueryState";
import InsightCard from "../InsightCard/InsightCard.jsx";
import InsightDialog from "../InsightDialog/InsightDialog.jsx";

const TOP_INSIGHT_COUNT = 3;

/** `query` is a useInsights result. `openInsight` and `dialogProps` come from useInsightDialog. */
const TopInsights = ({ query, openInsight, dialogProps, onOpenAll }) => {
  const { t } = useTranslation();
  const renderInsights = ({ data: insights, checks }) =>
    insights.length === 0 ? (
      <InlineMessage
        text={checks.some((check) => check.hasData) ? t("reports.noInsights") : t("reports.tooLittleData")}
      />
    ) : (
      <Grid columns={[1, 1, Math.min(insights.length, TOP_INSIGHT_COUNT)]} gap={10}>
        {insights.slice(0, TOP_INSIGHT_COUNT).map((insight) => (
          <InsightCard key={insight.id} insight={insight} onPress={() => openInsight(insight)} />
        ))}
      </Grid>
    );
  return (
    <>
      <Row>
        <Text variant="heading" role="heading" aria-level={2} grow>
          {t("reports.fixFirst")}
        </Text>
        {query.data && (
          <Button
            variant="plain"
            label={t("reports.allInsights", { count: query.data.data.length })}
            onPress={onOpenAll}
          />
        )}
      </Row>
      <QueryState query={query}>{renderInsights}</QueryState>
      {dialogProps && <InsightDialog {...dialogProps} />}
    </>
  );
};

export default TopInsights;
