import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import EmptyState from "#molecules/EmptyState";
import ExpandingCard from "#molecules/ExpandingCard";
import ListRow from "#molecules/ListRow";
import { useFormat } from "#src/hooks/useFormat.js";
import ItemSoldDialog from "../ItemSoldDialog/ItemSoldDialog.jsx";

const NEW_ITEM = { name: "", qty: null, sales: null };

/** `onSave` receives the whole new list. Without it the list is read-only. */
const ItemsSoldCard = ({ items, onSave }) => {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormat();
  const [editedItem, setEditedItem] = useState(null);
  const otherItems = items.filter((item) => item.name !== editedItem?.name);

  const renderItem = (item) => (
    <ListRow
      key={item.name}
      title={item.name}
      subtitle={t("sales.items.soldCount", { qty: formatQuantity(item.qty) })}
      value={formatMoney(item.sales)}
      onPress={onSave && (() => setEditedItem(item))}
    />
  );

  return (
    <>
      <ExpandingCard title={t("sales.items.title")} records={items} renderRow={renderItem} initialCount={20}>
        {items.length === 0 && <EmptyState icon="fast-food-outline" text={t("sales.items.empty")} />}
        {onSave && (
          <Button variant="plain" icon="add" label={t("sales.items.add")} onPress={() => setEditedItem(NEW_ITEM)} />
        )}
      </ExpandingCard>
      {editedItem && (
        <ItemSoldDialog
          item={editedItem}
          onSave={(item) => onSave([...otherItems, item])}
          onRemove={editedItem !== NEW_ITEM && (() => onSave(otherItems))}
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  );
};

export default ItemsSoldCard;
