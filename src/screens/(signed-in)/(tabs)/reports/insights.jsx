import { useTranslation } from "react-i18next";
import Tag from "#atoms/Tag";
import ListRow from "#molecules/ListRow";
import RecordList from "#molecules/RecordList";
import SectionCard from "#molecules/SectionCard";
import Screen from "#shell/Screen";
import { INSIGHT_ICONS } from "#src/components/molecules/reports/describeInsight.js";
import InsightCard from "#src/components/molecules/reports/InsightCard/InsightCard.jsx";
import InsightDialog from "#src/components/molecules/reports/InsightDialog/InsightDialog.jsx";
import { useSelectedNode } from "#src/store/session.js";
import { useInsights } from "./api.js";
import { useInsightDialog } from "./useInsightDialog.js";

const InsightsScreen = () => {
  const { t } = useTranslation();
  const query = useInsights(useSelectedNode().id);
  const { openInsight, dialogProps } = useInsightDialog();
  const { data: insights = [], checks = [] } = query.data ?? {};

  const describeResult = ({ kind, hasData, count }) => {
    if (!hasData) return { label: t("reports.checks.noData") };
    if (count === 0) return { label: t("reports.checks.clear"), tone: "good" };
    const shownCount = insights.filter((insight) => insight.kind === kind).length;
    return {
      label:
        shownCount < count
          ? t("reports.checks.top", { shownCount, total: count })
          : t("reports.checks.found", { count }),
      tone: "warning",
    };
  };
  const footer = checks.length > 0 && (
    <SectionCard title={t("reports.checks.title")}>
      {checks.map((check) => (
        <ListRow
          key={check.kind}
          icon={INSIGHT_ICONS[check.kind]}
          title={t(`reports.insights.${check.kind}.title`)}
          subtitle={!check.hasData && t(`reports.insights.${check.kind}.needs`)}
          trailing={<Tag {...describeResult(check)} />}
        />
      ))}
    </SectionCard>
  );
  return (
    <Screen title={t("reports.fixFirst")} nodePicker="any" width="form" scroll={false}>
      <RecordList
        query={query}
        records={insights}
        footer={footer}
        empty={{
          icon: "bulb-outline",
          text: checks.some((check) => check.hasData) ? t("reports.noInsights") : t("reports.tooLittleData"),
        }}
        renderCard={(insight) => <InsightCard insight={insight} onPress={() => openInsight(insight)} />}
      />
      {dialogProps && <InsightDialog {...dialogProps} />}
    </Screen>
  );
};

export default InsightsScreen;
