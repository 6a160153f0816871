import ListRow from "#molecules/ListRow";
import SectionCard from "#molecules/SectionCard";
import WorkingDialog from "#molecules/WorkingDialog";
import { joinParts, useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";

/** The working of a food cost report, or of one of its restaurants. */
const FoodCostDialog = ({ report, onClose }) => {
  const { t, formatMoney, formatSignedMoney, formatPercent, formatDate } = useStockFormat();
  const formatResult = (percent) => (percent === null ? t("inventory.foodCost.noSales") : formatPercent(percent));
  const listRows = (keys) =>
    keys.map((key) => ({ label: t(`inventory.foodCost.terms.${key}`), value: formatMoney(report[key]) }));
  const notes = [
    Number(report.adjustments) !== 0 &&
      t("inventory.foodCost.adjustments", { amount: formatSignedMoney(report.adjustments) }),
    t("inventory.foodCost.countNote"),
  ];
  return (
    <WorkingDialog
      title={joinParts([t("inventory.foodCost.label"), report.nodeName])}
      formula={t("inventory.foodCost.formula")}
      rows={[
        report.from && {
          label: t("period.label"),
          value: `${formatDate(report.from, "short")} – ${formatDate(report.to, "short")}`,
        },
        ...listRows(["openingValue", "received", "closingValue", "foodCost", "sales"]),
      ]}
      result={{ label: t("inventory.foodCost.label"), value: formatResult(report.foodCostPct) }}
      note={joinParts(notes, " ")}
      onClose={onClose}
    >
      {report.foodCostAfterTransfers !== report.foodCost && (
        <SectionCard title={t("inventory.foodCost.afterTransfers")} total={formatResult(report.afterTransfersPct)}>
          {listRows(["transfersIn", "transfersOut", "transferLoss", "foodCostAfterTransfers"]).map(
            ({ label, value }) => (
              <ListRow key={label} title={label} value={value} />
            ),
          )}
        </SectionCard>
      )}
    </WorkingDialog>
  );
};

export default FoodCostDialog;
