import DecimalField from "#atoms/DecimalField";
import Text from "#atoms/Text";
import { trimRate } from "#core/inventory/quantities.js";
import { openingCostSchema } from "#core/inventory/schemas.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import { useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

const OpeningCostDialog = ({ item, onSave, onClose }) => {
  const { t, formatUnitPrice } = useStockFormat();
  const form = useSchemaForm({
    schema: openingCostSchema,
    defaultValues: { unitCost: trimRate(item.openingCost) },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  return (
    <FormDialog title={t("inventory.item.correctOpeningCost")} form={form} onClose={onClose}>
      <Text>{t("inventory.item.openingCostExplanation", { price: formatUnitPrice(item.openingCost, item) })}</Text>
      <FormField form={form} name="unitCost" as={DecimalField} label={t("inventory.item.unitCost")} autoFocus />
    </FormDialog>
  );
};

export default OpeningCostDialog;
