import { useState } from "react";
import Button from "#atoms/Button";
import Field from "#atoms/Field";
import OptionDialog from "#molecules/OptionDialog";
import { useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";

/** Picks one of `items` that is not yet among `lines`. */
const AddItemButton = ({ items, lines, error, onAdd }) => {
  const { t, formatUnits } = useStockFormat();
  const [isPicking, setIsPicking] = useState(false);
  const listOptions = () => {
    const addedIds = new Set(lines.map((line) => line.itemId));
    return items
      .filter((item) => !addedIds.has(item.id))
      .map((item) => ({
        value: item.id,
        label: item.name,
        hint: t("inventory.onHandQty", { qty: formatUnits(item.onHand, item) }),
      }));
  };
  return (
    <Field hideLabel error={lines.length === 0 && error}>
      <Button variant="secondary" icon="add" label={t("inventory.item.add")} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <OptionDialog
          title={t("inventory.item.add")}
          options={listOptions()}
          onSelect={(id) => onAdd(items.find((item) => item.id === id))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
};

export default AddItemButton;
