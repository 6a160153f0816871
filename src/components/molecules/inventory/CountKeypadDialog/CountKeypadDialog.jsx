import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Text from "#atoms/Text";
import Dialog from "#molecules/Dialog";
import CountEntry from "#src/components/molecules/inventory/CountEntry/CountEntry.jsx";

/** Steps through `items` from `firstItemId`. Every entry goes to the draft at once, so closing loses nothing. */
const CountKeypadDialog = ({ items, firstItemId, linesByItemId, onChange, onClose }) => {
  const { t } = useTranslation();
  const [itemId, setItemId] = useState(firstItemId);
  const index = items.findIndex((candidate) => candidate.id === itemId);
  if (index === -1) return null;
  const [previousItem, item, nextItem] = [items[index - 1], items[index], items[index + 1]];
  const showNextItem = () => (nextItem ? setItemId(nextItem.id) : onClose());
  const footer = (
    <>
      <Text variant="caption" grow>
        {t("inventory.count.position", { index: index + 1, total: items.length })}
      </Text>
      <Button
        variant="plain"
        label={t("inventory.count.previous")}
        disabled={!previousItem}
        onPress={() => setItemId(previousItem.id)}
      />
      <Button label={t(nextItem ? "inventory.count.next" : "done")} onPress={showNextItem} />
    </>
  );
  return (
    <Dialog title={item.name} footer={footer} onClose={onClose}>
      <CountEntry
        key={itemId}
        item={item}
        counted={linesByItemId.get(itemId)?.counted ?? null}
        onChange={(counted) => onChange(itemId, counted)}
        onSubmit={showNextItem}
      />
    </Dialog>
  );
};

export default CountKeypadDialog;
