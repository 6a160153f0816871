import { useTranslation } from "react-i18next";
import { useFormat } from "#src/hooks/useFormat.js";
import FigureBanner from "../FigureBanner/FigureBanner.jsx";

/** A costed recipe's two main figures. Each opens its working. */
const CostBanner = ({ recipe }) => {
  const { t } = useTranslation();
  const { formatMoney, formatPercent, formatQuantity, formatRate } = useFormat();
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

  return <FigureBanner icon="restaurant-outline" figures={figures} isIncomplete={recipe.isIncomplete} />;
};

export default CostBanner;
