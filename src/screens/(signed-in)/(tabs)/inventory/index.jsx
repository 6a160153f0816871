import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Row from "#atoms/Row";
import SearchField from "#atoms/SearchField";
import { filterBySearch } from "#core/common/collections.js";
import { isBelowPar } from "#core/inventory/quantities.js";
import ActionTiles from "#molecules/ActionTiles";
import ChipBar from "#molecules/ChipBar";
import OptionDialog from "#molecules/OptionDialog";
import Screen from "#shell/Screen";
import CopySetupDialog from "#src/components/molecules/inventory/CopySetupDialog/CopySetupDialog.jsx";
import ItemList from "#src/components/molecules/inventory/ItemList/ItemList.jsx";
import ReminderCard from "#src/components/molecules/inventory/ReminderCard/ReminderCard.jsx";
import StockBanner from "#src/components/molecules/inventory/StockBanner/StockBanner.jsx";
import { useNodeOptions } from "#src/hooks/useNodeOptions.js";
import { useToast } from "#src/store/device.js";
import { usePermission, useRestaurant } from "#src/store/session.js";
import { useCopyItemSetup, useStockReport } from "./api.js";
import { useStock } from "./outbox.js";
import { useHomeActions } from "./useHomeActions.js";
import { useItemEmptyState } from "./useItemEmptyState.js";

const NO_ITEMS = [];

const listFilters = (t, items) => [
  { value: "all", label: t("all"), matchesItem: () => true },
  { value: "low", label: t("inventory.home.belowPar"), matchesItem: isBelowPar },
  ...[...new Set(items.map((item) => item.category))]
    .filter(Boolean)
    .sort()
    .map((category) => ({
      value: `category:${category}`,
      label: category,
      matchesItem: (item) => item.category === category,
    })),
];

const InventoryScreen = () => {
  const { t } = useTranslation();
  const restaurant = useRestaurant();
  const restaurantOptions = useNodeOptions({ restaurantsOnly: true });
  const canEdit = usePermission("inventory.edit") && restaurant.type === "restaurant";
  const query = useStock(restaurant.id);
  const foodCost = useStockReport({ name: "food-cost", nodeId: restaurant.id }).data;
  const { tasks, reminders } = useHomeActions(restaurant);
  const copyItemSetup = useCopyItemSetup();
  const showToast = useToast();
  const [searchText, setSearchText] = useState("");
  const [filterValue, setFilterValue] = useState("all");
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  const items = query.data ?? NO_ITEMS;
  const filters = listFilters(t, items);
  const filter = filters.find(({ value }) => value === filterValue) ?? filters[0];
  const matches = filterBySearch(
    items.filter(filter.matchesItem),
    searchText,
    (item) => `${item.name} ${item.storageArea}`,
  );
  const setupOptions = [
    { value: "/inventory/suppliers", icon: "business-outline", label: t("inventory.suppliers.title") },
    { value: "/inventory/shelves", icon: "reorder-four-outline", label: t("inventory.shelves.title") },
    { value: "/imports?kind=items", icon: "document-text-outline", label: t("inventory.home.import") },
    restaurantOptions.length > 1 && { value: "copy", icon: "copy-outline", label: t("inventory.copy.title") },
  ].filter(Boolean);
  const copySetup = async (values) =>
    showToast(t("inventory.copy.done", { count: (await copyItemSetup(values)).createdCount }));

  const header = query.data && (
    <>
      <StockBanner items={items} foodCost={foodCost} />
      <ActionTiles actions={tasks} />
      <Row>
        <Button
          variant="secondary"
          grow
          icon="time-outline"
          label={t("history")}
          onPress={() => router.push("/inventory/history")}
        />
        <Button
          variant="secondary"
          grow
          icon="bar-chart-outline"
          label={t("inventory.reports.action")}
          onPress={() => router.push("/inventory/reports")}
        />
      </Row>
      <ReminderCard reminders={reminders} />
      {items.length > 0 && (
        <>
          <SearchField value={searchText} onChange={setSearchText} />
          <ChipBar label={t("inventory.filter")} options={filters} value={filter.value} onChange={setFilterValue} />
        </>
      )}
    </>
  );
  return (
    <Screen
      title={t("navigation.inventory")}
      nodePicker="restaurant"
      scroll={false}
      actions={[
        canEdit && {
          icon: "add",
          label: t("inventory.item.add"),
          onPress: () => router.push("/inventory/item-editor"),
        },
        canEdit && { icon: "options-outline", label: t("inventory.home.setup"), onPress: () => setDialog("setup") },
      ]}
    >
      <ItemList
        query={query}
        records={matches}
        header={header}
        empty={useItemEmptyState(items)}
        onPressRecord={(item) => router.push(`/inventory/items/${item.id}`)}
      />
      {dialog === "setup" && (
        <OptionDialog
          title={t("inventory.home.setup")}
          options={setupOptions}
          onSelect={(value) => (value === "copy" ? setDialog("copy") : router.push(value))}
          onClose={closeDialog}
        />
      )}
      {dialog === "copy" && (
        <CopySetupDialog
          restaurants={restaurantOptions}
          initialValues={items.length > 0 ? { fromNodeId: restaurant.id } : { toNodeId: restaurant.id }}
          onCopy={copySetup}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
};

export default InventoryScreen;
