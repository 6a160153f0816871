import { useWatch } from "react-hook-form";
import { calculateLineValue } from "#core/inventory/lines.js";
import { exceedsOnHand, isQuantity, subtractQuantity } from "#core/inventory/quantities.js";
import { WASTE_REASONS, wasteSchema } from "#core/inventory/schemas.js";
import ChoiceField from "#molecules/ChoiceField";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import InlineMessage from "#molecules/InlineMessage";
import FigureStrip from "#src/components/molecules/inventory/FigureStrip/FigureStrip.jsx";
import LargeQuantityField from "#src/components/molecules/inventory/LargeQuantityField/LargeQuantityField.jsx";
import QuantityKeys from "#src/components/molecules/inventory/QuantityKeys/QuantityKeys.jsx";
import { useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

/** `initialValues` may hold a `qty`, a `reason` and a `note`. */
const WasteDialog = ({ item, initialValues, onSubmit, onClose }) => {
  const { t, formatUnits, formatMoney } = useStockFormat();
  const form = useSchemaForm({
    schema: wasteSchema,
    defaultValues: { qty: null, reason: null, note: "", ...initialValues, nodeId: item.nodeId, itemId: item.id },
    onSubmit,
  });
  const qty = useWatch({ control: form.control, name: "qty" });
  const isValid = isQuantity(qty);
  const isAboveStock = isValid && exceedsOnHand(qty, item);
  return (
    <FormDialog
      title={item.name}
      form={form}
      submitLabel={t(isAboveStock ? "inventory.waste.logAnyway" : "inventory.waste.log")}
      onClose={onClose}
    >
      <FigureStrip
        figures={[
          { label: t("inventory.onHand"), value: formatUnits(item.onHand, item) },
          {
            label: t("inventory.waste.remaining"),
            value: isValid && formatUnits(subtractQuantity(item.onHand, qty), item),
          },
          { label: t("inventory.cost"), value: isValid && formatMoney(calculateLineValue(qty, item.unitCost)) },
        ]}
      />
      <FormField form={form} name="qty" as={LargeQuantityField} label={t("inventory.quantity")} suffix={item.unit} />
      <FormField form={form} name="qty" as={QuantityKeys} />
      {isAboveStock && <InlineMessage tone="warning" text={t("inventory.waste.aboveStock")} />}
      <FormField
        form={form}
        name="reason"
        as={ChoiceField}
        label={t("reason")}
        options={WASTE_REASONS.map((value) => ({ value, label: t(`inventory.waste.reasons.${value}`) }))}
      />
      <FormField form={form} name="note" label={t("inventory.optionalNote")} />
    </FormDialog>
  );
};

export default WasteDialog;
