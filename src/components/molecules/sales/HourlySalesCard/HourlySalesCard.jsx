import { useTranslation } from "react-i18next";
import { listBusinessHours } from "#core/sales/hours.js";
import Chart from "#molecules/Chart";
import InlineMessage from "#molecules/InlineMessage";
import SectionCard from "#molecules/SectionCard";
import { useFormat } from "#src/hooks/useFormat.js";

/** Charts `day` from its first hour with sales to its last. */
const HourlySalesCard = ({ day, restaurant }) => {
  const { t } = useTranslation();
  const { formatMoney, formatWholeMoney, formatTimeOfDay } = useFormat(restaurant);
  const allHours = listBusinessHours(restaurant).map(({ hour, time }) => ({ time, amount: Number(day.hourly[hour]) }));
  const hasSales = allHours.map(({ amount }) => amount !== 0);
  if (!hasSales.includes(true)) return null;

  const hours = allHours.slice(hasSales.indexOf(true), hasSales.lastIndexOf(true) + 1);
  return (
    <SectionCard title={t("sales.byHour")} padded>
      {day.estimated && <InlineMessage text={t("sales.estimatedExplanation")} />}
      <Chart
        label={t("sales.byHour")}
        categories={hours.map(({ time }) => formatTimeOfDay(time))}
        series={[{ label: t("sales.net"), values: hours.map(({ amount }) => amount) }]}
        formatValue={formatMoney}
        formatAxisValue={formatWholeMoney}
      />
    </SectionCard>
  );
};

export default HourlySalesCard;
