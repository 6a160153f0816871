import { indexBy } from "#core/common/collections.js";
import { roundQuantity } from "#core/common/decimal.js";
import { getBusinessDate } from "#core/common/time.js";
import { calculateOrderQty, findNextDeliveryDate } from "#core/inventory/ordering.js";
import { listRestaurantSuppliers } from "../suppliers/queries.js";
import { forecastItemUse } from "../usage/service.js";
import { listQuantitiesOnOrder } from "./queries.js";

/** Suggests a quantity for every item of the restaurant, with the terms of its formula. */
export const listOrderSuggestions = async (context, { nodeId }) => {
  const { db, scope, now } = context;
  const restaurant = scope.requireRestaurant(nodeId);
  const today = getBusinessDate(now, restaurant);
  const suppliers = [...(await listRestaurantSuppliers(db, restaurant.id)), { id: null, name: null }].map(
    (supplier) => ({
      id: supplier.id,
      name: supplier.name,
      deliveryDate: findNextDeliveryDate(today, supplier),
    }),
  );
  const suppliersById = indexBy(suppliers);
  const onOrderByItemId = indexBy(await listQuantitiesOnOrder(db, restaurant.id), (line) => line.itemId);
  const findSupplier = (item) => suppliersById.get(item.supplierId) ?? suppliersById.get(null);
  const forecasts = await forecastItemUse(context, restaurant, (item) => findSupplier(item).deliveryDate);

  const data = forecasts.map(({ item, method, qty: forecastUsage, dayCount }) => {
    const { id, name, unit, packName, packSize, parLevel, onHand, purchaseCost } = item;
    return {
      itemId: id,
      name,
      unit,
      supplierId: findSupplier(item).id,
      packName,
      packSize,
      unitCost: purchaseCost,
      parLevel,
      onHand,
      forecastUsage,
      method,
      forecastDays: dayCount.toFixed(1),
      onOrder: onOrderByItemId.get(id)?.qty ?? roundQuantity(0),
      ...calculateOrderQty({ parLevel, forecastUsage, onHand, packSize }),
    };
  });
  return { data, suppliers };
};
