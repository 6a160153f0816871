import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Row from "#atoms/Row";
import { reviewCount } from "#core/inventory/countReview.js";
import OptionDialog from "#molecules/OptionDialog";
import ReasonDialog from "#molecules/ReasonDialog";
import Screen from "#shell/Screen";
import CardList from "#src/components/molecules/inventory/CardList/CardList.jsx";
import ItemSummary from "#src/components/molecules/inventory/ItemSummary/ItemSummary.jsx";
import OpeningCostDialog from "#src/components/molecules/inventory/OpeningCostDialog/OpeningCostDialog.jsx";
import SpotCountDialog from "#src/components/molecules/inventory/SpotCountDialog/SpotCountDialog.jsx";
import { useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";
import WasteDialog from "#src/components/molecules/inventory/WasteDialog/WasteDialog.jsx";
import { useGoBack } from "#src/hooks/useGoBack.js";
import QueryScreen from "#src/shell/inventory/QueryScreen/QueryScreen.jsx";
import { useCorrectedClock, useToast } from "#src/store/device.js";
import { useNode, usePermission, useRestaurant } from "#src/store/session.js";
import { createId } from "#src/utils/ids.js";
import { useCorrectOpeningCost, useItem, useItemMovements, useItemPrices, useVoidItem } from "../api.js";
import { describeMovement } from "../cards.js";
import { useEnqueueCount, useEnqueueWaste, useStock } from "../outbox.js";

const SOURCE_PATHS = {
  count: "counts",
  receipt: "orders",
  waste: "waste-entries",
  transferOut: "transfers",
  transferIn: "transfers",
  transferReturn: "transfers",
};

const ItemDetails = ({ item }) => {
  const node = useNode(item.nodeId);
  const format = useStockFormat(node);
  const { t } = format;
  const isActive = !item.voidedAt;
  const canEdit = usePermission("inventory.edit") && isActive;
  const canCount = usePermission("inventory.count") && isActive;
  const canWaste = usePermission("inventory.waste") && isActive;
  const prices = useItemPrices(item.id).data?.data ?? [];
  const voidItem = useVoidItem();
  const correctOpeningCost = useCorrectOpeningCost();
  const enqueueCount = useEnqueueCount();
  const enqueueWaste = useEnqueueWaste();
  const getCorrectedTime = useCorrectedClock();
  const showToast = useToast();
  const goBack = useGoBack();
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  const submitSpotCount = (counted) => {
    const line = { itemId: item.id, counted, at: getCorrectedTime() };
    return enqueueCount(
      { id: createId(), nodeId: item.nodeId, lines: [line] },
      reviewCount([item], new Map([[item.id, line]])),
    );
  };
  const openSource = ({ kind, sourceId }) =>
    SOURCE_PATHS[kind]
      ? router.push(`/inventory/${SOURCE_PATHS[kind]}/${sourceId}`)
      : showToast(t("inventory.movements.noSource"));
  const moreOptions = [
    item.openingCost && {
      value: "openingCost",
      icon: "pricetag-outline",
      label: t("inventory.item.correctOpeningCost"),
    },
    { value: "void", icon: "ban-outline", label: t("inventory.item.void") },
  ].filter(Boolean);

  const header = (
    <ItemSummary item={item} prices={prices}>
      {(canCount || canWaste) && (
        <Row wrap>
          {canCount && (
            <Button
              grow
              icon="clipboard-outline"
              label={t("inventory.count.spot")}
              onPress={() => setDialog("count")}
            />
          )}
          {canWaste && (
            <Button
              grow
              variant="secondary"
              icon="trash-outline"
              label={t("inventory.waste.action")}
              onPress={() => setDialog("waste")}
            />
          )}
        </Row>
      )}
    </ItemSummary>
  );
  return (
    <Screen
      title={item.name}
      subtitle={node?.name}
      scroll={false}
      actions={[
        canEdit && {
          icon: "create-outline",
          label: t("edit"),
          onPress: () => router.push(`/inventory/item-editor?itemId=${item.id}`),
        },
        canEdit && { icon: "ellipsis-vertical", label: t("inventory.more"), onPress: () => setDialog("more") },
      ]}
    >
      <CardList
        query={useItemMovements(item.id)}
        header={header}
        empty={{ icon: "swap-vertical-outline", text: t("inventory.movements.empty") }}
        titleLabel={t("inventory.movements.label")}
        figureLabel={t("inventory.quantity")}
        describeRecord={(movement) => describeMovement(format, movement, item)}
        onPressRecord={openSource}
      />
      {dialog === "more" && (
        <OptionDialog title={item.name} options={moreOptions} onSelect={setDialog} onClose={closeDialog} />
      )}
      {dialog === "count" && <SpotCountDialog item={item} onSubmit={submitSpotCount} onClose={closeDialog} />}
      {dialog === "waste" && (
        <WasteDialog
          item={item}
          onSubmit={(values) => enqueueWaste(item, values).then(closeDialog)}
          onClose={closeDialog}
        />
      )}
      {dialog === "openingCost" && (
        <OpeningCostDialog item={item} onSave={(values) => correctOpeningCost(item.id, values)} onClose={closeDialog} />
      )}
      {dialog === "void" && (
        <ReasonDialog
          title={t("inventory.item.void")}
          message={t("inventory.item.voidExplanation")}
          onConfirm={(reason) => voidItem(item.id, reason).then(goBack)}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
};

const ItemScreen = () => {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useItem(id);
  // The cached list has the queued changes, and makes the page work offline.
  const listedItem = useStock(useRestaurant().id).data?.find((item) => item.id === id);
  const data = listedItem ? { ...query.data, ...listedItem } : query.data;
  return (
    <QueryScreen title={t("inventory.item.label")} query={{ ...query, data }}>
      {(item) => <ItemDetails item={item} />}
    </QueryScreen>
  );
};

export default ItemScreen;
