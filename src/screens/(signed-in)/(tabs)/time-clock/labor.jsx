import { useState } from "react";
import { useTranslation } from "react-i18next";
import Text from "#atoms/Text";
import { addDays, listDates, MINUTE_MS } from "#core/common/time.js";
import ChipBar from "#molecules/ChipBar";
import RecordCard from "#molecules/RecordCard";
import RecordList from "#molecules/RecordList";
import SummaryBanner from "#molecules/SummaryBanner";
import Screen from "#shell/Screen";
import { useFormat } from "#src/hooks/useFormat.js";
import { useToday } from "#src/hooks/useNow.js";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useSelectedNode } from "#src/store/session.js";
import { useLabor } from "./api.js";

const PAST_DAY_COUNT = 6;

const isOverTarget = ({ laborPct, targetPct }) => Number(laborPct) > Number(targetPct);

const LaborScreen = () => {
  const { t } = useTranslation();
  const node = useSelectedNode();
  const today = useToday(node);
  const { formatDate, formatHours, formatMoney, formatPercent, formatTime } = useFormat();
  // Undefined means today, which can differ between the restaurants.
  const [date, setDate] = useState();
  const query = useLabor({ nodeId: node.id, date }, { pollingInterval: 5 * MINUTE_MS });
  const labor = query.data;

  const pastDates = listDates(addDays(today, -PAST_DAY_COUNT), addDays(today, -1)).reverse();
  const dayOptions = [
    { label: t("today") },
    ...pastDates.map((value) => ({ value, label: formatDate(value, "weekday") })),
  ];
  const describeTarget = (row) =>
    row.laborPct === null
      ? t("payroll.labor.noSales")
      : t(isOverTarget(row) ? "payroll.labor.overTarget" : "payroll.labor.withinTarget", {
          target: formatPercent(row.targetPct),
        });

  const figures = labor && [
    { label: t("payroll.labor.title"), value: formatPercent(labor.laborPct ?? 0), caption: describeTarget(labor) },
    {
      label: t("payroll.labor.cost"),
      value: formatMoney(labor.cost),
      caption: t("payroll.labor.onSales", { sales: formatMoney(labor.sales) }),
    },
  ];
  const describeHours = ({ hours, until, timezone }) =>
    date
      ? t("timeClock.hours", { hours: formatHours(hours) })
      : t("payroll.labor.hoursUntil", { hours: formatHours(hours), time: formatTime(until, timezone) });
  const renderRestaurant = (row) => {
    const tone = isOverTarget(row) ? "warning" : "good";
    const working = t("payroll.labor.working", { cost: formatMoney(row.cost), sales: formatMoney(row.sales) });
    return (
      <RecordCard
        title={row.nodeName}
        subtitle={`${row.sales === null ? formatMoney(row.cost) : working}\n${describeHours(row)}`}
        tags={[{ label: describeTarget(row), tone: row.laborPct === null ? "neutral" : tone }]}
        tone={isOverTarget(row) ? "warning" : "action"}
        figure={row.laborPct === null ? undefined : formatPercent(row.laborPct)}
        figureColor={tone}
      />
    );
  };

  return (
    <Screen title={t("payroll.labor.title")} nodePicker="any" scroll={false}>
      <RecordList
        query={query}
        records={labor?.data ?? []}
        getKey={(row) => row.nodeId}
        header={
          <>
            <ChipBar label={t("date")} options={dayOptions} value={date} onChange={setDate} />
            {figures && <SummaryBanner icon="speedometer-outline" figures={figures} />}
          </>
        }
        footer={<Text variant="caption">{t("payroll.labor.formula")}</Text>}
        empty={{ icon: "storefront-outline", text: t("noRestaurant") }}
        renderCard={renderRestaurant}
      />
    </Screen>
  );
};

export default withPermission("reports.view", LaborScreen);
