import { useState } from "react";
import { useTranslation } from "react-i18next";
import SummaryBanner from "#molecules/SummaryBanner";
import WorkingDialog from "#molecules/WorkingDialog";
import { useScheduleFormat } from "../useScheduleFormat.js";

/** The week's hours and, for those who may see pay, its cost and labor %. Each opens its working. */
const WeekBanner = ({ week: { days, totals }, restaurant }) => {
  const { t } = useTranslation();
  const { describeCoverage, describeHours, formatDate, formatMoney, formatPercent, formatQuantity } =
    useScheduleFormat(restaurant);
  const [openLabel, setOpenLabel] = useState(null);
  const listDayRows = (formatValue) =>
    days.map((day) => ({ label: formatDate(day.date, "weekday"), value: formatValue(day) }));

  const hoursFigure = {
    label: t("schedule.figures.weekHours"),
    value: describeHours(totals.scheduledHours),
    caption: t("schedule.figures.ofNeeded", { hours: formatQuantity(totals.neededHours) }),
    working: { formula: t("schedule.figures.hoursFormula"), rows: listDayRows(describeCoverage) },
  };
  const listCostFigures = () => [
    {
      label: t("schedule.figures.weekCost"),
      value: formatMoney(totals.laborCost),
      caption:
        Number(totals.overtimeHours) > 0
          ? t("schedule.overtimeHours", { hours: formatQuantity(totals.overtimeHours) })
          : t("schedule.figures.noOvertime"),
      working: {
        formula: t("schedule.figures.costFormula"),
        rows: listDayRows((day) => formatMoney(day.laborCost)),
        note: t("schedule.figures.uncosted", {
          open: formatQuantity(totals.openHours),
          unrated: formatQuantity(totals.hoursWithoutRate),
        }),
      },
    },
    {
      label: t("schedule.figures.laborPct"),
      value: totals.laborPct === null ? "–" : formatPercent(totals.laborPct),
      caption: t("schedule.figures.target", { percent: formatPercent(restaurant.laborTargetPct) }),
      working: {
        formula: t("schedule.figures.laborFormula"),
        rows: [
          { label: t("schedule.figures.cost"), value: formatMoney(totals.forecastLaborCost) },
          { label: t("schedule.forecast.sales"), value: formatMoney(totals.sales) },
        ],
      },
    },
  ];
  const figures = totals.laborCost === undefined ? [hoursFigure] : [hoursFigure, ...listCostFigures()];
  const openFigure = figures.find(({ label }) => label === openLabel);

  return (
    <>
      <SummaryBanner
        icon="calendar-number-outline"
        figures={figures.map((figure) => ({ ...figure, onPress: () => setOpenLabel(figure.label) }))}
      />
      {openFigure && (
        <WorkingDialog
          title={openFigure.label}
          {...openFigure.working}
          result={openFigure}
          onClose={() => setOpenLabel(null)}
        />
      )}
    </>
  );
};

export default WeekBanner;
