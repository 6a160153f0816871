import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { joinParts, useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";
import { usePermission, useRestaurants } from "#src/store/session.js";
import { useExpectedOrders, usePendingTransfers } from "./api.js";
import { describeOrderDate } from "./cards.js";

const openScreen = (name) => () => router.push(`/inventory/${name}`);

/** The ActionTiles for the stock tasks that the role may do. */
export const useStockTasks = () => {
  const { t } = useTranslation();
  const buildTask = (name, icon) => ({ icon, label: t(`inventory.${name}.action`), onPress: openScreen(name) });
  return [
    usePermission("inventory.count") && buildTask("count", "clipboard-outline"),
    usePermission("inventory.order") && buildTask("order", "cart-outline"),
    usePermission("inventory.waste") && buildTask("waste", "trash-outline"),
    usePermission("inventory.transfer") && buildTask("transfer", "swap-horizontal-outline"),
  ].filter(Boolean);
};

/** One reminder for each pending transfer to a restaurant at or beneath `node`. */
export const useTransferReminders = (node) => {
  const { t } = useTranslation();
  const restaurants = useRestaurants().filter(({ path }) => path.includes(node.id));
  const transfers = usePendingTransfers(node.id, { skip: !usePermission("inventory.transfer") }).data ?? [];
  return transfers
    .filter(({ toNodeId }) => restaurants.some(({ id }) => id === toNodeId))
    .map(({ id, fromNodeName, toNodeId, toNodeName }) => ({
      id,
      icon: "swap-horizontal-outline",
      title: t("inventory.home.validateTransfer"),
      subtitle:
        toNodeId === node.id
          ? t("inventory.home.transferFrom", { restaurant: fromNodeName })
          : `${fromNodeName} → ${toNodeName}`,
      onPress: openScreen(`transfers/${id}`),
    }));
};

/** The inventory home's four `tasks`, and the `reminders` of what is waiting at `restaurant`. */
export const useHomeActions = (restaurant) => {
  const format = useStockFormat(restaurant);
  const { t } = format;
  const canOrder = usePermission("inventory.order");
  const orders = useExpectedOrders(restaurant.id, { skip: !canOrder }).data ?? [];

  return {
    tasks: useStockTasks(),
    reminders: [
      ...useTransferReminders(restaurant),
      ...orders.map((order) => ({
        id: order.id,
        icon: "cart-outline",
        title: t("inventory.home.receiveOrder"),
        subtitle: joinParts([order.supplierName, describeOrderDate(format, order)]),
        onPress: openScreen(`orders/${order.id}`),
      })),
    ],
  };
};
