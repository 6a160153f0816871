import Text from "#atoms/Text";
import BarList from "#molecules/BarList";
import Chart from "#molecules/Chart";
import InlineMessage from "#molecules/InlineMessage";
import SectionCard from "#molecules/SectionCard";
import SummaryBanner from "#molecules/SummaryBanner";
import { joinParts, useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";

const RANKING_LENGTH = 10;

/** The banner, explanation, ranking and weekly chart above a report's rows. `view` is the report's presentation. */
const ReportSummary = ({ view, weeks = [] }) => {
  const { t, formatDate } = useStockFormat();
  const { icon, figures, explanation, warning, ranking, trend } = view;
  const trendValues = trend ? weeks.map(trend.getValue) : [];
  return (
    <>
      <SummaryBanner icon={icon} figures={figures} />
      <Text color="muted">{explanation}</Text>
      {Boolean(warning) && <InlineMessage tone="warning" text={warning} />}
      {ranking?.rows?.length > 1 && (
        <SectionCard title={ranking.title} padded>
          <BarList rows={ranking.rows.slice(0, RANKING_LENGTH)} />
        </SectionCard>
      )}
      {trendValues.filter(Boolean).length > 1 && (
        <SectionCard title={t("inventory.reports.byWeek")} padded>
          <Chart
            label={joinParts([trend.label, t("inventory.reports.byWeek")])}
            height={160}
            categories={weeks.map((week) => formatDate(week.date, "short"))}
            series={[{ label: trend.label, values: trendValues }]}
            formatValue={trend.formatValue}
            formatAxisValue={trend.formatAxisValue}
          />
        </SectionCard>
      )}
    </>
  );
};

export default ReportSummary;
