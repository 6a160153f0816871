import { router, useLocalSearchParams } from "expo-router";
import { useMemo, useState } from "react";
import SearchField from "#atoms/SearchField";
import Text from "#atoms/Text";
import { filterBySearch } from "#core/common/collections.js";
import InlineMessage from "#molecules/InlineMessage";
import RecordCard from "#molecules/RecordCard";
import RecordList from "#molecules/RecordList";
import Screen from "#shell/Screen";
import { useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";
import WasteDialog from "#src/components/molecules/inventory/WasteDialog/WasteDialog.jsx";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useToast } from "#src/store/device.js";
import { useOutboxActions } from "#src/store/outbox/hooks.js";
import { useRestaurant } from "#src/store/session.js";
import { playSuccessHaptic } from "#src/utils/haptics.js";
import { useFrequentWaste, useWasteHistory } from "./api.js";
import { describeWaste } from "./cards.js";
import { useEnqueueWaste, useEntryToFix, useHistoryWithQueued, useStock } from "./outbox.js";
import { useItemEmptyState } from "./useItemEmptyState.js";
import { useLinkWasteToForm } from "../forms/api.js";

/** Moves the items of `frequentRows` to the front, in that order. */
const sortFrequentFirst = (items, frequentRows) => {
  const ranks = new Map(frequentRows.map((row, index) => [row.itemId, index]));
  const getRank = (item) => ranks.get(item.id) ?? ranks.size;
  return [...items].sort((left, right) => getRank(left) - getRank(right));
};

const WasteScreen = () => {
  const restaurant = useRestaurant();
  const format = useStockFormat(restaurant);
  const { t } = format;
  const { formAssignmentId, fieldKey, note = "" } = useLocalSearchParams();
  const query = useStock(restaurant.id);
  const frequentRows = useFrequentWaste(restaurant.id).data;
  const lastEntry = useHistoryWithQueued(useWasteHistory(restaurant.id), "wasteEntry", restaurant.id).data?.[0];
  const enqueueWaste = useEnqueueWaste();
  const linkWasteToForm = useLinkWasteToForm();
  const entryToFix = useEntryToFix();
  const { discardEntry } = useOutboxActions();
  const showToast = useToast();
  const [searchText, setSearchText] = useState("");
  const [itemId, setItemId] = useState(entryToFix?.request.body.itemId);

  const items = useMemo(() => sortFrequentFirst(query.data ?? [], frequentRows ?? []), [query.data, frequentRows]);
  const selectedItem = items.find((item) => item.id === itemId);
  const logWaste = async (values) => {
    const { id: wasteEntryId } = await enqueueWaste(selectedItem, values);
    setItemId(null);
    setSearchText("");
    playSuccessHaptic();
    showToast(t("inventory.waste.logged"));
    if (entryToFix) await discardEntry(entryToFix.id);
    await linkWasteToForm({ formAssignmentId, fieldKey, wasteEntryId });
  };

  const header = items.length > 0 && (
    <>
      {entryToFix && (
        <InlineMessage tone="warning" text={t("inventory.waste.fixExplanation", entryToFix.summary.params)} />
      )}
      {lastEntry && (
        <>
          <Text variant="label">{t("inventory.waste.lastEntry")}</Text>
          <RecordCard
            {...describeWaste(format, lastEntry)}
            onPress={() => router.push("/inventory/history?tab=waste")}
          />
        </>
      )}
      <Text variant="heading" role="heading" aria-level={2}>
        {t("inventory.waste.question")}
      </Text>
      <SearchField value={searchText} onChange={setSearchText} />
    </>
  );
  return (
    <Screen title={t("inventory.waste.title")} nodePicker="restaurant" width="form" scroll={false}>
      <RecordList
        query={query}
        records={filterBySearch(items, searchText, (item) => item.name)}
        header={header}
        empty={useItemEmptyState(items)}
        renderCard={(item) => (
          <RecordCard
            title={item.name}
            figure={format.formatUnits(item.onHand, item)}
            onPress={() => setItemId(item.id)}
          />
        )}
      />
      {selectedItem && (
        <WasteDialog
          item={selectedItem}
          initialValues={entryToFix?.request.body ?? { note }}
          onSubmit={logWaste}
          onClose={() => setItemId(null)}
        />
      )}
    </Screen>
  );
};

export default withPermission("inventory.waste", WasteScreen);
