import { router, useLocalSearchParams } from "expo-router";
import ChipBar from "#molecules/ChipBar";
import Screen from "#shell/Screen";
import CardList from "#src/components/molecules/inventory/CardList/CardList.jsx";
import { useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";
import { usePermission, useRestaurant } from "#src/store/session.js";
import { useCountHistory, useOrderHistory, useTransferHistory, useWasteHistory } from "./api.js";
import { describeCount, describeOrder, describeTransfer, describeWaste } from "./cards.js";
import { useHistoryWithQueued } from "./outbox.js";

// `task` names the screen that creates a record, and its permission.
const TABS = {
  counts: { icon: "clipboard-outline", task: "count", path: "counts", describeRecord: describeCount },
  orders: { icon: "cart-outline", task: "order", path: "orders", describeRecord: describeOrder },
  waste: { icon: "trash-outline", task: "waste", path: "waste-entries", describeRecord: describeWaste },
  transfers: { icon: "swap-horizontal-outline", task: "transfer", path: "transfers", describeRecord: describeTransfer },
};

const HistoryScreen = () => {
  const restaurant = useRestaurant();
  const format = useStockFormat(restaurant);
  const { t } = format;
  const params = useLocalSearchParams();
  const tabName = Object.keys(TABS).includes(params.tab) ? params.tab : "counts";
  const { icon, task, path, describeRecord } = TABS[tabName];
  const canCreate = usePermission(`inventory.${task}`);
  const { id } = restaurant;
  const queries = {
    counts: useHistoryWithQueued(useCountHistory(id, { skip: tabName !== "counts" }), "count", id),
    orders: useOrderHistory(id, { skip: tabName !== "orders" }),
    waste: useHistoryWithQueued(useWasteHistory(id, { skip: tabName !== "waste" }), "wasteEntry", id),
    transfers: useTransferHistory(id, { skip: tabName !== "transfers" }),
  };
  const tabOptions = Object.keys(TABS).map((value) => ({ value, label: t(`inventory.history.${value}.tab`) }));
  return (
    <Screen title={t("inventory.history.title")} nodePicker="restaurant" scroll={false}>
      <CardList
        query={queries[tabName]}
        header={
          <ChipBar
            label={t("history")}
            options={tabOptions}
            value={tabName}
            onChange={(tab) => router.setParams({ tab })}
          />
        }
        empty={{
          icon,
          text: t(`inventory.history.${tabName}.empty`),
          action: canCreate && {
            label: t(`inventory.history.${tabName}.create`),
            onPress: () => router.push(`/inventory/${task}`),
          },
        }}
        titleLabel={t(`inventory.history.${tabName}.tab`)}
        figureLabel={t(tabName === "counts" ? "inventory.gainLoss" : "inventory.value")}
        describeRecord={(record) => describeRecord(format, record)}
        onPressRecord={(record) => router.push(`/inventory/${path}/${record.id}`)}
      />
    </Screen>
  );
};

export default HistoryScreen;
