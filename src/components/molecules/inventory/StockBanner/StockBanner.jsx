import { useMemo, useState } from "react";
import { groupBy } from "#core/common/collections.js";
import { sumAmounts } from "#core/inventory/lines.js";
import SummaryBanner from "#molecules/SummaryBanner";
import WorkingDialog from "#molecules/WorkingDialog";
import FoodCostDialog from "#src/components/molecules/inventory/FoodCostDialog/FoodCostDialog.jsx";
import { joinParts, useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";

/** The value of `items` and the live `foodCost` report, each of which opens its working. */
const StockBanner = ({ items, foodCost }) => {
  const { t, formatMoney, formatPercent, formatRelativeTime } = useStockFormat();
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);
  const stockValue = formatMoney(useMemo(() => sumAmounts(items), [items]));

  const describeFoodCost = ({ hasSales, lastCountAt, foodCostPct, afterTransfersPct }) => {
    if (!hasSales) return t("inventory.foodCost.noSales");
    const countAge = lastCountAt
      ? t("inventory.countedAgo", { age: formatRelativeTime(lastCountAt) })
      : t("inventory.neverCounted");
    const afterTransfers =
      afterTransfersPct !== foodCostPct &&
      t("inventory.foodCost.afterTransfersValue", { percent: formatPercent(afterTransfersPct) });
    return joinParts([afterTransfers, countAge], "\n");
  };
  return (
    <>
      <SummaryBanner
        icon="cube-outline"
        figures={[
          {
            label: t("inventory.home.stockValue"),
            value: stockValue,
            caption: t("inventory.itemCount", { count: items.length }),
            onPress: () => setDialog("value"),
          },
          foodCost && {
            label: t("inventory.foodCost.label"),
            value: formatPercent(foodCost.foodCostPct ?? 0),
            caption: describeFoodCost(foodCost),
            onPress: () => setDialog("foodCost"),
          },
        ]}
      />
      {dialog === "foodCost" && foodCost && <FoodCostDialog report={foodCost} onClose={closeDialog} />}
      {dialog === "value" && (
        <WorkingDialog
          title={t("inventory.home.stockValue")}
          formula={t("inventory.home.stockValueFormula")}
          rows={[...groupBy(items, (item) => item.storageArea)].map(([area, areaItems]) => ({
            label: area || t("inventory.noStorageArea"),
            value: formatMoney(sumAmounts(areaItems)),
          }))}
          result={{ label: t("total"), value: stockValue }}
          onClose={closeDialog}
        />
      )}
    </>
  );
};

export default StockBanner;
