import WorkingDialog from "#molecules/WorkingDialog";
import { useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";

const SuggestionDialog = ({ suggestion, onClose }) => {
  const { t, formatUnits, formatQuantity, formatPacks } = useStockFormat();
  const packText = formatPacks(suggestion.orderQty, suggestion);
  const buildRow = (label, qty) => ({ label, value: formatUnits(qty, suggestion) });
  return (
    <WorkingDialog
      title={suggestion.name}
      formula={t("inventory.order.formula")}
      rows={[
        buildRow(t("inventory.item.parLevel"), suggestion.parLevel),
        buildRow(
          t("inventory.order.plusUse", { days: formatQuantity(suggestion.forecastDays) }),
          suggestion.forecastUsage,
        ),
        buildRow(t("inventory.order.minusOnHand"), Math.max(suggestion.onHand, 0)),
        packText && buildRow(t("inventory.order.needed"), suggestion.qty),
      ]}
      result={{ label: t("inventory.order.suggested"), value: packText ?? formatUnits(suggestion.qty, suggestion) }}
      note={t(`inventory.usage.explanations.${suggestion.method}`)}
      onClose={onClose}
    />
  );
};

export default SuggestionDialog;
