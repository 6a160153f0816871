import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { joinParts, useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";
import { usePermission, useRestaurants } from "#src/store/session.js";
import { useExpectedOrders, usePendingTransfers } from "./api.js";
import { describeOrderDate } from "./cards.js";

const TASK_ICONS = {
  count: "clipboard-outline",
  order: "cart-outline",
  waste: "trash-outline",
  transfer: "swap-horizontal-outline",
};

const openScreen = (name) => () => router.push(`/inventory/${name}`);

/** The action that opens the stock task `name`, or false when the role may not do it. */
export const useStockTask = (name) => {
  const { t } = useTranslation();
  const action = { icon: TASK_ICONS[name], label: t(`inventory.${name}.action`), onPress: openScreen(name) };
  return usePermission(`inventory.${name}`) && action;
};

/** The ActionTiles for the stock tasks that the role may do. */
export const useStockTasks = () =>
  [useStockTask("count"), useStockTask("order"), useStockTask("waste"), useStockTask("transfer")].filter(Boolean);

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
