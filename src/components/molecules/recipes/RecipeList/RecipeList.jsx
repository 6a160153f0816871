import { useTranslation } from "react-i18next";
import Tag from "#atoms/Tag";
import RecordCard from "#molecules/RecordCard";
import RecordList from "#molecules/RecordList";
import { useFormat } from "#src/hooks/useFormat.js";

/** The recipes of one `kind`, as cards or as a table. Other props go to RecordList. */
const RecipeList = ({ kind, onOpen, ...listProps }) => {
  const { t } = useTranslation();
  const { formatMoney, formatPercent, formatQuantity, formatRate } = useFormat();
  const incompleteTag = { tone: "warning", label: t("recipes.issues.incomplete") };
  const formatYield = ({ yieldQty, yieldUnit }) => `${formatQuantity(yieldQty)} ${yieldUnit}`;
  const buildColumn = (key, label, format = formatMoney) => ({
    label,
    align: "right",
    render: (recipe) => (recipe[key] === null ? "–" : format(recipe[key])),
  });

  const isPrep = kind === "prep";
  const costLabel = isPrep ? t("recipes.batchCost") : t("recipes.plateCost");
  const nameColumn = { label: t("name"), flex: 2, render: (recipe) => recipe.name };
  const costColumn = {
    label: costLabel,
    align: "right",
    render: (recipe) => (recipe.isIncomplete ? <Tag {...incompleteTag} /> : formatMoney(recipe.plateCost)),
  };
  const columns = isPrep
    ? [
        nameColumn,
        { label: t("recipes.yield"), align: "right", render: formatYield },
        costColumn,
        buildColumn("unitCost", t("recipes.unitCost"), formatRate),
      ]
    : [
        nameColumn,
        buildColumn("price", t("recipes.price")),
        costColumn,
        buildColumn("margin", t("recipes.margin")),
        buildColumn("foodCostPct", t("recipes.foodCost"), formatPercent),
      ];

  const describeRecipe = ({ price, margin, ...recipe }) => {
    if (isPrep) return t("recipes.makes", { yield: formatYield(recipe) });
    if (price === null) return t("recipes.noPrice");
    return [
      t("recipes.sellsFor", { price: formatMoney(price) }),
      margin && t("recipes.marginOf", { margin: formatMoney(margin) }),
    ]
      .filter(Boolean)
      .join(" · ");
  };
  const renderCard = (recipe) => (
    <RecordCard
      title={recipe.name}
      subtitle={describeRecipe(recipe)}
      figure={formatMoney(recipe.plateCost)}
      figureCaption={
        recipe.foodCostPct ? t("recipes.costShare", { percent: formatPercent(recipe.foodCostPct) }) : costLabel
      }
      tone={recipe.isIncomplete ? "warning" : "action"}
      tags={[recipe.isIncomplete && incompleteTag]}
      onPress={() => onOpen(recipe)}
    />
  );

  return <RecordList columns={columns} renderCard={renderCard} onPressRecord={onOpen} {...listProps} />;
};

export default RecipeList;
