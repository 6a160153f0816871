import { useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import IconButton from "#atoms/IconButton";
import Card from "#atoms/Card";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { groupBy, indexBy } from "#core/common/collections.js";
import { sortByShelf } from "#core/inventory/countReview.js";
import { shelfOrderSchema } from "#core/inventory/schemas.js";
import ChipBar from "#molecules/ChipBar";
import RecordList from "#molecules/RecordList";
import FormScreen from "#shell/FormScreen";
import Screen from "#shell/Screen";
import ControlRow from "#src/components/molecules/inventory/ControlRow/ControlRow.jsx";
import { useGoBack } from "#src/hooks/useGoBack.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import QueryScreen from "#src/shell/inventory/QueryScreen/QueryScreen.jsx";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useRestaurant } from "#src/store/session.js";
import { useItems, useSaveShelfOrder } from "./api.js";
import { useItemEmptyState } from "./useItemEmptyState.js";

const ShelfOrderForm = ({ restaurant, items }) => {
  const { t } = useTranslation();
  const saveShelfOrder = useSaveShelfOrder();
  const goBack = useGoBack();
  const itemsById = useMemo(() => indexBy(items), [items]);
  const form = useSchemaForm({
    schema: shelfOrderSchema,
    defaultValues: { nodeId: restaurant.id, itemIds: sortByShelf(items).map((item) => item.id) },
    onSubmit: ({ nodeId, itemIds }) =>
      saveShelfOrder({ nodeId, itemIds: itemIds.filter((id) => itemsById.has(id)) }).then(goBack),
  });
  const itemIds = useWatch({ control: form.control, name: "itemIds" });
  const itemsByArea = groupBy(itemIds.map((id) => itemsById.get(id)).filter(Boolean), (item) => item.storageArea);
  const areas = [...itemsByArea.keys()];
  const [area, setArea] = useState(areas[0]);
  const areaItems = itemsByArea.get(area) ?? [];

  const moveItem = (item, targetItem) => {
    const reorderedIds = itemIds.filter((id) => id !== item.id);
    reorderedIds.splice(itemIds.indexOf(targetItem.id), 0, item.id);
    form.setValue("itemIds", reorderedIds, { shouldDirty: true });
  };
  const renderItem = (item, index) => {
    const renderMoveButton = (icon, labelKey, targetItem) => (
      <IconButton
        icon={icon}
        label={t(labelKey, { name: item.name })}
        disabled={!targetItem || targetItem === item}
        onPress={() => moveItem(item, targetItem)}
      />
    );
    const buttons = (
      <Row gap={0}>
        {renderMoveButton("chevron-up", "inventory.shelves.moveUp", areaItems[index - 1])}
        {renderMoveButton("chevron-down", "inventory.shelves.moveDown", areaItems[index + 1])}
        {renderMoveButton("arrow-down-circle-outline", "inventory.shelves.moveToEnd", areaItems.at(-1))}
      </Row>
    );
    return (
      <Card>
        <ControlRow control={buttons}>
          <Text variant="title">{`${index + 1}. ${item.name}`}</Text>
        </ControlRow>
      </Card>
    );
  };
  const header = items.length > 0 && (
    <>
      <Text color="muted">{t("inventory.shelves.explanation")}</Text>
      <ChipBar
        label={t("inventory.item.storageArea")}
        options={areas.map((value) => ({ value, label: value || t("inventory.noStorageArea") }))}
        value={area}
        onChange={setArea}
      />
    </>
  );
  const screenProps = { title: t("inventory.shelves.title"), subtitle: restaurant.name, scroll: false };
  const list = (
    <RecordList query={{ data: areaItems }} header={header} empty={useItemEmptyState(items)} renderCard={renderItem} />
  );
  if (items.length === 0) return <Screen {...screenProps}>{list}</Screen>;
  return (
    <FormScreen {...screenProps} form={form}>
      {list}
    </FormScreen>
  );
};

const ShelvesScreen = () => {
  const { t } = useTranslation();
  const restaurant = useRestaurant();
  return (
    <QueryScreen title={t("inventory.shelves.title")} query={useItems(restaurant.id)}>
      {(items) => <ShelfOrderForm key={restaurant.id} restaurant={restaurant} items={items} />}
    </QueryScreen>
  );
};

export default withPermission(["inventory.edit", "inventory.count"], ShelvesScreen);
