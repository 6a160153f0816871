import { useTranslation } from "react-i18next";
import { useFormat } from "#src/hooks/useFormat.js";
import FigureBanner from "../FigureBanner/FigureBanner.jsx";

/** Theoretical food cost % and the share of sales that recipes cover. Each opens its working. */
const TheoreticalBanner = ({ report, period }) => {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatPercent } = useFormat();
  const coveredRow = { label: t("recipes.coveredSales"), value: formatMoney(report.coveredSales) };
  const figures = [
    {
      label: t("recipes.theoreticalCost"),
      value: formatPercent(report.theoreticalPct ?? 0),
      caption: report.theoreticalPct === null ? t("recipes.nothingSold") : formatMoney(report.theoreticalCost),
      formula: t("recipes.formulas.theoreticalCost"),
      rows: [{ label: t("recipes.ingredientCost"), value: formatMoney(report.theoreticalCost) }, coveredRow],
    },
    {
      label: t("recipes.coverage"),
      value: formatPercent(report.coveragePct ?? 0),
      caption: `${formatDate(period.from, "short")} – ${formatDate(period.to, "short")}`,
      formula: t("recipes.formulas.coverage"),
      rows: [coveredRow, { label: t("recipes.totalSales"), value: formatMoney(report.totalSales) }],
    },
  ];

  return <FigureBanner icon="pie-chart-outline" figures={figures} isIncomplete={report.isIncomplete} />;
};

export default TheoreticalBanner;
