import { indexBy } from "#core/common/collections.js";
import { roundQuantity } from "#core/common/decimal.js";
import { getBusinessDate } from "#core/common/time.js";
import { calculateOrderQty, findNextDeliveryDate } from "#core/inventory/ordering.js";
import { listRestaurantSuppliers } from "../suppliers/queries.js";
import { loadUseForecast } from "../usage/service.js";
import { listQuantitiesOnOrder } from "./queries.js";

const NONE_ON_ORDER = roundQuantity(0);

/** Suggests a quantity for every item of the restaurant, with the terms of its formula. */
export const listOrderSuggestions = async (context, { nodeId }) => {
  const { db, scope, now } = context;
  const restaurant = scope.requireRestaurant(nodeId);
  const today = getBusinessDate(now, restaurant);
  const [supplierRows, linesOnOrder, { items, forecastUse }] = await Promise.all([
    listRestaurantSuppliers(db, restaurant.id),
    listQuantitiesOnOrder(db, restaurant.id),
    loadUseForecast(context, restaurant),
  ]);
  const suppliers = [...supplierRows, { id: null, name: null }].map((supplier) => ({
    id: supplier.id,
    name: supplier.name,
    deliveryDate: findNextDeliveryDate(today, supplier),
  }));
  const suppliersById = indexBy(suppliers);
  const onOrderByItemId = indexBy(linesOnOrder, (line) => line.itemId);

  const data = items.map((item) => {
    const supplier = suppliersById.get(item.supplierId) ?? suppliersById.get(null);
    const { method, qty: forecastUsage, dayCount } = forecastUse(item, supplier.deliveryDate);
    const { id, name, unit, packName, packSize, parLevel, onHand, purchaseCost } = item;
    const { qty, packCount, orderQty } = calculateOrderQty({ parLevel, forecastUsage, onHand, packSize });
    return {
      itemId: id,
      name,
      unit,
      supplierId: supplier.id,
      packName,
      packSize,
      unitCost: purchaseCost,
      parLevel,
      onHand,
      forecastUsage,
      method,
      forecastDays: dayCount.toFixed(1),
      onOrder: onOrderByItemId.get(id)?.qty ?? NONE_ON_ORDER,
      qty,
      packCount,
      orderQty,
    };
  });
  return { data, suppliers };
};
