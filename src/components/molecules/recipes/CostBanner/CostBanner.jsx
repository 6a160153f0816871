import { useState } from "react";
import { useTranslation } from "react-i18next";
import InlineMessage from "#molecules/InlineMessage";
import SummaryBanner from "#molecules/SummaryBanner";
import WorkingDialog from "#molecules/WorkingDialog";
import { useFormat } from "#src/hooks/useFormat.js";

/** A costed recipe's two main figures. Each opens its working. */
const CostBanner = ({ recipe }) => {
  const { t } = useTranslation();
  const { formatMoney, formatPercent, formatQuantity, formatRate } = useFormat();
  const [openIndex, setOpenIndex] = useState(null);
  const { kind, lines, plateCost, price, margin, foodCostPct, yieldQty, yieldUnit } = recipe;
  const isPrep = kind === "prep";
  const yieldText = `${formatQuantity(yieldQty)} ${yieldUnit}`;

  const costFigure = {
    label: isPrep ? t("recipes.batchCost") : t("recipes.plateCost"),
    value: formatMoney(plateCost),
    caption: isPrep
      ? t("recipes.makes", { yield: yieldText })
      : foodCostPct && t("recipes.shareOfPrice", { percent: formatPercent(foodCostPct) }),
    formula: t("recipes.formulas.plateCost"),
    rows: lines.map((line) => ({ label: line.name, value: line.cost === null ? "–" : formatMoney(line.cost) })),
  };
  const unitCostFigure = {
    label: t("recipes.costPer", { unit: yieldUnit }),
    value: formatRate(recipe.unitCost),
    formula: t("recipes.formulas.unitCost"),
    rows: [costFigure, { label: t("recipes.yield"), value: yieldText }],
  };
  const marginFigure = {
    label: t("recipes.margin"),
    value: margin === null ? "–" : formatMoney(margin),
    caption: price ? t("recipes.sellsFor", { price: formatMoney(price) }) : t("recipes.noPrice"),
    formula: t("recipes.formulas.margin"),
    rows: [{ label: t("recipes.price"), value: price ? formatMoney(price) : "–" }, costFigure],
  };
  const figures = [costFigure, isPrep ? unitCostFigure : marginFigure];
  const openFigure = figures[openIndex];

  return (
    <>
      <SummaryBanner
        icon="restaurant-outline"
        figures={figures.map((figure, index) => ({ ...figure, onPress: () => setOpenIndex(index) }))}
      />
      {recipe.isIncomplete && <InlineMessage tone="warning" text={t("recipes.incompleteCost")} />}
      {openFigure && (
        <WorkingDialog
          title={openFigure.label}
          formula={openFigure.formula}
          rows={openFigure.rows}
          result={openFigure}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
};

export default CostBanner;
