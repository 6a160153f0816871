import Button from "#atoms/Button";
import WorkingDialog from "#molecules/WorkingDialog";
import { useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";

/** The working of an item's variance `row`. `usage` is its unexplained-loss row, if its use can be estimated. */
const VarianceDialog = ({ row, usage, onOpenItem, onClose }) => {
  const { t, formatUnits, formatSignedUnits, formatSignedMoney } = useStockFormat();
  const usageRows = usage && [
    usage.variance !== row.variance && {
      label: t("inventory.usage.estimatedVariance"),
      value: formatSignedUnits(usage.variance, row),
    },
    { label: t("inventory.usage.plusExpectedUse"), value: formatUnits(usage.expectedUse, row) },
    { label: t("inventory.usage.unexplained"), value: formatSignedUnits(usage.unexplained, row) },
  ];
  return (
    <WorkingDialog
      title={row.name}
      formula={t("inventory.usage.formula")}
      rows={[{ label: t("inventory.variance"), value: formatSignedUnits(row.variance, row) }, ...(usageRows ?? [])]}
      result={{
        label: t(usage ? "inventory.usage.unexplainedValue" : "inventory.gainLoss"),
        value: formatSignedMoney(usage?.unexplainedValue ?? row.value),
      }}
      note={usage?.methods.map((method) => t(`inventory.usage.explanations.${method}`)).join(" ")}
      onClose={onClose}
    >
      <Button variant="secondary" label={t("inventory.item.open")} onPress={onOpenItem} />
    </WorkingDialog>
  );
};

export default VarianceDialog;
