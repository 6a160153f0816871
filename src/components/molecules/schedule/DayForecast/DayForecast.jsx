import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Row from "#atoms/Row";
import { listActiveHours } from "#core/schedule/grid.js";
import Chart from "#molecules/Chart";
import EmptyState from "#molecules/EmptyState";
import InlineMessage from "#molecules/InlineMessage";
import ListRow from "#molecules/ListRow";
import SectionCard from "#molecules/SectionCard";
import SummaryBanner from "#molecules/SummaryBanner";
import WorkingDialog from "#molecules/WorkingDialog";
import { colors, seriesColors } from "#src/theme/palette.js";
import { getCoverageTone } from "../scheduleColors.js";
import { useScheduleFormat } from "../useScheduleFormat.js";
import { styles } from "./styles.js";

const HourlyChart = ({ day, restaurant }) => {
  const { t } = useTranslation();
  const { formatDate, formatHours, formatQuantity, formatTimeOfDay } = useScheduleFormat(restaurant);
  const [isListOpen, setIsListOpen] = useState(false);
  const hours = listActiveHours(day, restaurant).map((hour) => ({
    label: formatTimeOfDay(`${String(hour).padStart(2, "0")}:00`),
    needed: day.forecast.hoursNeeded[hour],
    scheduled: day.hoursScheduled[hour],
  }));
  if (hours.length === 0) return null;

  return (
    <SectionCard title={t("schedule.forecast.byHour")} padded>
      <Chart
        label={t("schedule.forecast.chart", { date: formatDate(day.date, "long") })}
        categories={hours.map((hour) => hour.label)}
        formatValue={formatHours}
        formatAxisValue={formatQuantity}
        series={[
          {
            label: t("schedule.forecast.hoursScheduled"),
            color: colors.pale,
            values: hours.map((hour) => hour.scheduled),
          },
          day.sales !== null && {
            label: t("schedule.forecast.hoursNeeded"),
            type: "line",
            color: seriesColors[0],
            values: hours.map((hour) => hour.needed),
          },
        ]}
      />
      <Button
        variant="plain"
        icon="list-outline"
        label={t("schedule.forecast.showHours")}
        onPress={() => setIsListOpen(true)}
      />
      {isListOpen && (
        <WorkingDialog
          title={t("schedule.forecast.byHour")}
          formula={t("schedule.forecast.listFormula")}
          rows={hours.map(({ label, needed, scheduled }) => ({
            label,
            value: t("schedule.hoursOfNeeded", { scheduled: formatHours(scheduled), needed: formatHours(needed) }),
          }))}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </SectionCard>
  );
};

/** One day's hours needed against hours scheduled, with the sales that the forecast comes from. */
const DayForecast = ({ day, today, restaurant, onOverride, onReset }) => {
  const { t } = useTranslation();
  const { describeGap, describeHours, formatDate, formatMoney } = useScheduleFormat(restaurant);
  const [isWorkingOpen, setIsWorkingOpen] = useState(false);
  const { sales, averageSales, samples, sampleCount, override, salesPerLaborHour } = day.forecast;
  const hasForecast = sales !== null;
  const neededFigure = {
    label: t("schedule.forecast.hoursNeeded"),
    value: hasForecast ? describeHours(day.neededHours) : "–",
  };

  return (
    <>
      <SummaryBanner
        icon="trending-up-outline"
        figures={[
          { ...neededFigure, onPress: hasForecast ? () => setIsWorkingOpen(true) : undefined },
          { label: t("schedule.forecast.hoursScheduled"), value: describeHours(day.scheduledHours) },
        ]}
      />
      {hasForecast && day.gap && <InlineMessage tone={getCoverageTone(day, today)} text={describeGap(day, today)} />}
      <HourlyChart day={day} restaurant={restaurant} />
      <SectionCard title={t("schedule.forecast.behind")} total={hasForecast ? formatMoney(sales) : undefined}>
        {samples.map((sample) => (
          <ListRow
            key={sample.date}
            title={formatDate(sample.date, "weekday")}
            subtitle={sample.estimated ? t("schedule.forecast.estimated") : undefined}
            value={formatMoney(sample.sales)}
          />
        ))}
        {sampleCount > 0 && (
          <ListRow
            title={t("schedule.forecast.average", { count: sampleCount })}
            value={formatMoney(averageSales)}
            valueColor={override ? "muted" : "action"}
          />
        )}
        {override && (
          <ListRow
            barTone="warning"
            title={t("schedule.forecast.overridden")}
            subtitle={override.note}
            value={formatMoney(override.sales)}
            valueColor="action"
          />
        )}
        {!hasForecast && <EmptyState icon="cash-outline" text={t("schedule.gaps.noForecast")} />}
        <Row wrap justify="flex-end" style={styles.actions}>
          {override && <Button variant="plain" label={t("schedule.forecast.reset")} onPress={onReset} />}
          <Button
            variant="secondary"
            icon="create-outline"
            label={t("schedule.forecast.override")}
            onPress={onOverride}
          />
        </Row>
      </SectionCard>
      {isWorkingOpen && (
        <WorkingDialog
          title={neededFigure.label}
          formula={t("schedule.forecast.formula")}
          rows={[
            { label: t("schedule.forecast.sales"), value: formatMoney(sales) },
            { label: t("schedule.forecast.target"), value: formatMoney(salesPerLaborHour) },
          ]}
          result={neededFigure}
          onClose={() => setIsWorkingOpen(false)}
        />
      )}
    </>
  );
};

export default DayForecast;
