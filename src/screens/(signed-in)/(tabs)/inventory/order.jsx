import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import SearchField from "#atoms/SearchField";
import { filterBySearch } from "#core/common/collections.js";
import ChipBar from "#molecules/ChipBar";
import RecordList from "#molecules/RecordList";
import SummaryBanner from "#molecules/SummaryBanner";
import Screen from "#shell/Screen";
import SuggestionCard from "#src/components/molecules/inventory/SuggestionCard/SuggestionCard.jsx";
import SuggestionDialog from "#src/components/molecules/inventory/SuggestionDialog/SuggestionDialog.jsx";
import { useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";
import QueryScreen from "#src/shell/inventory/QueryScreen/QueryScreen.jsx";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useNode, useRestaurant } from "#src/store/session.js";
import { useOrder, useOrderSuggestions } from "./api.js";
import { useItemEmptyState } from "./useItemEmptyState.js";
import { useOrderSheet } from "./useOrderSheet.js";

const SEARCHABLE_LINE_COUNT = 12;

const OrderSheet = ({ restaurant, suggestions, suppliers, draftOrder }) => {
  const { t, formatDate, formatMoney } = useStockFormat(restaurant);
  const stockedSuppliers = suppliers.filter(({ id }) => suggestions.some((suggestion) => suggestion.supplierId === id));
  const [supplierId, setSupplierId] = useState(draftOrder ? draftOrder.supplierId : stockedSuppliers[0]?.id);
  // The last supplier stands for the items that have none.
  const supplier = suppliers.find(({ id }) => id === supplierId) ?? suppliers.at(-1);
  const sheet = useOrderSheet({ nodeId: restaurant.id, supplier, suggestions, draftOrder });
  const [searchText, setSearchText] = useState("");
  const [explainedSuggestion, setExplainedSuggestion] = useState(null);
  const hasItems = suggestions.length > 0;

  const header = hasItems && (
    <>
      {!draftOrder && stockedSuppliers.some(({ id }) => id) && (
        <ChipBar
          label={t("inventory.suppliers.label")}
          options={stockedSuppliers.map(({ id, name }) => ({
            value: id,
            label: name ?? t("inventory.suppliers.none"),
          }))}
          value={supplier.id}
          onChange={setSupplierId}
        />
      )}
      <SummaryBanner
        icon="cart-outline"
        figures={[
          {
            label: t("inventory.order.estimatedTotal"),
            value: formatMoney(sheet.total),
            caption: t("inventory.itemCount", { count: sheet.lineCount }),
          },
          { label: t("inventory.order.nextDelivery"), value: formatDate(supplier.deliveryDate, "weekday") },
        ]}
      />
      {(sheet.lines.length >= SEARCHABLE_LINE_COUNT || searchText !== "") && (
        <SearchField value={searchText} onChange={setSearchText} />
      )}
    </>
  );
  const footer = hasItems && (
    <>
      <Button
        grow
        variant="secondary"
        label={t("inventory.saveDraft")}
        disabled={!sheet.canSave}
        onPress={() => sheet.saveSheet({ submit: false })}
      />
      <Button
        grow
        label={t("inventory.order.submit")}
        disabled={!sheet.canSave}
        loading={sheet.isSaving}
        onPress={() => sheet.saveSheet({ submit: true })}
      />
    </>
  );
  const renderLine = (line) => (
    <SuggestionCard
      line={line}
      onChange={(amount) => sheet.setAmount(line.itemId, amount)}
      onSubtractOnOrder={
        Number(line.amount) > Number(line.amountLessOnOrder) &&
        (() => sheet.setAmount(line.itemId, line.amountLessOnOrder))
      }
      onExplain={() => setExplainedSuggestion(line.suggestion)}
    />
  );
  const deliveryAction = {
    icon: "download-outline",
    label: t("inventory.receive.withoutOrder"),
    onPress: () => router.push("/inventory/receive"),
  };
  return (
    <Screen
      title={t("inventory.order.title")}
      nodePicker={draftOrder ? undefined : "restaurant"}
      subtitle={restaurant.name}
      width="form"
      scroll={false}
      footer={footer}
      actions={[
        sheet.isEdited && { icon: "refresh-outline", label: t("inventory.order.reset"), onPress: sheet.resetAmounts },
        hasItems && deliveryAction,
      ]}
    >
      <RecordList
        query={{ data: filterBySearch(sheet.lines, searchText, (line) => line.suggestion.name) }}
        header={header}
        footer={hasItems && <Button variant="plain" {...deliveryAction} />}
        empty={useItemEmptyState(suggestions)}
        getKey={(line) => line.itemId}
        renderCard={renderLine}
        keyboardDismissMode="on-drag"
      />
      {explainedSuggestion && (
        <SuggestionDialog suggestion={explainedSuggestion} onClose={() => setExplainedSuggestion(null)} />
      )}
    </Screen>
  );
};

const SmartOrderScreen = () => {
  const { t } = useTranslation();
  const { orderId } = useLocalSearchParams();
  const draftQuery = useOrder(orderId, { skip: !orderId });
  const selectedRestaurant = useRestaurant();
  const restaurant = useNode(draftQuery.data?.nodeId) ?? selectedRestaurant;
  const query = useOrderSuggestions(restaurant.id);
  return (
    <QueryScreen title={t("inventory.order.title")} query={orderId && !draftQuery.data ? draftQuery : query}>
      {({ data, suppliers }) => (
        <OrderSheet
          key={restaurant.id}
          restaurant={restaurant}
          suggestions={data}
          suppliers={suppliers}
          draftOrder={draftQuery.data}
        />
      )}
    </QueryScreen>
  );
};

export default withPermission("inventory.order", SmartOrderScreen);
