import { router, useLocalSearchParams } from "expo-router";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Column from "#atoms/Column";
import ProgressBar from "#atoms/ProgressBar";
import Row from "#atoms/Row";
import SearchField from "#atoms/SearchField";
import Text from "#atoms/Text";
import { filterBySearch } from "#core/common/collections.js";
import { reviewCount } from "#core/inventory/countReview.js";
import ChipBar from "#molecules/ChipBar";
import ConfirmDialog from "#molecules/ConfirmDialog";
import RecordList from "#molecules/RecordList";
import Screen from "#shell/Screen";
import CountKeypadDialog from "#src/components/molecules/inventory/CountKeypadDialog/CountKeypadDialog.jsx";
import CountNotices from "#src/components/molecules/inventory/CountNotices/CountNotices.jsx";
import CountReviewDialog from "#src/components/molecules/inventory/CountReviewDialog/CountReviewDialog.jsx";
import CountRow from "#src/components/molecules/inventory/CountRow/CountRow.jsx";
import { useAction } from "#src/hooks/useAction.js";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useToast } from "#src/store/device.js";
import { useRestaurant } from "#src/store/session.js";
import { playSuccessHaptic } from "#src/utils/haptics.js";
import { useOpenCounts } from "./api.js";
import { useStock } from "./outbox.js";
import { useCountDraft, useCountLink } from "./useCountDraft.js";
import { useItemEmptyState } from "./useItemEmptyState.js";

const ALL_ITEMS = { value: "all", matchesItem: () => true };

const listFilters = (t, items, isItemCounted) => [
  { ...ALL_ITEMS, label: t("all") },
  ...[...new Set(items.map((item) => item.storageArea))].filter(Boolean).map((area) => ({
    value: `area:${area}`,
    label: area,
    matchesItem: (item) => item.storageArea === area,
  })),
  { value: "uncounted", label: t("inventory.count.uncounted"), matchesItem: (item) => !isItemCounted(item) },
  ...(items.some((item) => item.needsRecount)
    ? [{ value: "recount", label: t("inventory.home.recount"), matchesItem: (item) => item.needsRecount }]
    : []),
];

const CountSheet = ({ restaurant, correctionId }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const query = useStock(restaurant.id);
  const draft = useCountDraft({ nodeId: restaurant.id, correctionId, stockItems: query.data });
  const { items } = draft;
  useCountLink(restaurant.id, draft);
  const otherDrafts = (useOpenCounts(restaurant.id).data ?? []).filter((count) => count.id !== draft.countId);
  const [searchText, setSearchText] = useState("");
  // The filter keeps the lines as they were when it was chosen, so a row does not vanish at its first digit.
  const [filter, setFilter] = useState(ALL_ITEMS);
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);
  const openKeypad = useCallback((itemId) => setDialog({ name: "keypad", itemId }), []);

  const getCounted = (item) => draft.linesByItemId.get(item.id)?.counted ?? null;
  const countedCount = items.filter(getCounted).length;
  const filters = listFilters(t, items, getCounted);
  const matches = useMemo(
    () => filterBySearch(items.filter(filter.matchesItem), searchText, (item) => item.name),
    [items, filter, searchText],
  );

  /** Calls `proceed(review)`, or opens the first entry that is not a quantity. */
  const checkEntries = (proceed) => {
    const review = reviewCount(items, draft.linesByItemId);
    return review.invalidItems.length > 0 ? openKeypad(review.invalidItems[0].id) : proceed(review);
  };
  const [shareDraft] = useAction(() =>
    checkEntries(() => draft.shareDraft().then(() => showToast(t("inventory.count.draftSaved")))),
  );
  const submitCount = async () => {
    const id = await draft.submitDraft(reviewCount(items, draft.linesByItemId));
    playSuccessHaptic();
    router.replace(`/inventory/counts/${id}`);
  };

  const progressText = t("inventory.count.progress", { counted: countedCount, total: items.length });
  const header = items.length > 0 && (
    <>
      <CountNotices
        isCorrection={Boolean(correctionId)}
        staleLineAt={draft.staleLineAt}
        otherDrafts={otherDrafts}
        onJoin={({ id, isCorrection }) => (isCorrection ? router.setParams({ correctionId: id }) : draft.joinDraft(id))}
      />
      <SearchField value={searchText} onChange={setSearchText} />
      <ChipBar
        label={t("inventory.filter")}
        options={filters}
        value={filter.value}
        onChange={(value) => setFilter(filters.find((option) => option.value === value))}
      />
    </>
  );
  const footer = items.length > 0 && (
    <Column gap={8} grow>
      <Row>
        <Text variant="label">{progressText}</Text>
        <Column grow>
          <ProgressBar label={progressText} value={countedCount / items.length} />
        </Column>
      </Row>
      <Row>
        <Button
          grow
          variant="secondary"
          label={t("inventory.saveDraft")}
          disabled={draft.linesByItemId.size === 0}
          onPress={shareDraft}
        />
        <Button
          grow
          label={t("inventory.count.reviewAction")}
          disabled={countedCount === 0}
          onPress={() => checkEntries(() => setDialog({ name: "review" }))}
        />
      </Row>
    </Column>
  );
  const renderRow = (item, index) => (
    <CountRow
      item={item}
      heading={
        item.storageArea !== matches[index - 1]?.storageArea && (item.storageArea || t("inventory.noStorageArea"))
      }
      counted={getCounted(item)}
      onChange={draft.setCounted}
      onOpen={openKeypad}
    />
  );
  const clearAction = {
    icon: "refresh-outline",
    label: t("inventory.count.startOver"),
    onPress: () => setDialog({ name: "clear" }),
  };

  return (
    <Screen
      title={t("inventory.count.title")}
      nodePicker={correctionId ? undefined : "restaurant"}
      subtitle={restaurant.name}
      width="form"
      scroll={false}
      footer={footer}
      actions={[countedCount > 0 && clearAction]}
    >
      <RecordList
        query={query}
        records={matches}
        header={header}
        empty={useItemEmptyState(items)}
        renderCard={renderRow}
        keyboardDismissMode="on-drag"
      />
      {dialog?.name === "keypad" && (
        <CountKeypadDialog
          items={matches.some((item) => item.id === dialog.itemId) ? matches : items}
          firstItemId={dialog.itemId}
          linesByItemId={draft.linesByItemId}
          onChange={draft.setCounted}
          onClose={closeDialog}
        />
      )}
      {dialog?.name === "review" && (
        <CountReviewDialog
          review={reviewCount(items, draft.linesByItemId)}
          itemCount={items.length}
          onRecount={openKeypad}
          onSubmit={submitCount}
          onClose={closeDialog}
        />
      )}
      {dialog?.name === "clear" && (
        <ConfirmDialog
          title={clearAction.label}
          message={t("inventory.count.startOverQuestion")}
          confirmLabel={t("discard")}
          destructive
          onConfirm={draft.clearDraft}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
};

const CountScreen = () => {
  const restaurant = useRestaurant();
  const { correctionId } = useLocalSearchParams();
  return <CountSheet key={correctionId ?? restaurant.id} restaurant={restaurant} correctionId={correctionId} />;
};

export default withPermission("inventory.count", CountScreen);
