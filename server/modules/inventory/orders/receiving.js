import { indexBy } from "#core/common/collections.js";
import { roundQuantity } from "#core/common/decimal.js";
import { getBusinessDate } from "#core/common/time.js";
import { calculateLineValue, calculatePriceRise, mergePricedLines, sumAmounts } from "#core/inventory/lines.js";
import { createFieldProblem } from "#server/platform/problems.js";
import { requireStatus } from "../documents.js";
import { loadActiveItems } from "../items/service.js";
import { lockActiveItems, postStock, resolveTypedTime } from "../ledger/service.js";
import { createInventoryProblem } from "../problems.js";
import { buildOrderLine, changeOrder, insertOrder, orders } from "./store.js";

const ZERO_QTY = roundQuantity(0);

const getItemId = (line) => line.itemId;

const addArrival = (line, arrival = { qty: ZERO_QTY, unitCost: line.unitCost }) => ({
  ...line,
  receivedQty: arrival.qty,
  receivedUnitCost: arrival.unitCost,
  value: calculateLineValue(arrival.qty, arrival.unitCost),
});

const listPriceRises = (arrivals, itemsById) =>
  arrivals.flatMap(({ itemId, unitCost }) => {
    const { name, unit, purchaseCost: previousCost } = itemsById.get(itemId);
    const risePct = calculatePriceRise(previousCost, unitCost);
    return risePct ? { itemId, name, unit, previousCost, unitCost, risePct } : [];
  });

/** Posts `arrivedLines` as everything that `order` delivered. A line without a price arrives at the ordered one. */
const postArrival = async (context, order, { at, lines: arrivedLines = order.lines }) => {
  const restaurant = context.scope.requireRestaurant(order.nodeId);
  const receivedAt = resolveTypedTime(context, at);
  const itemsById = await lockActiveItems(context, order.nodeId, arrivedLines);
  const linesByItemId = indexBy(order.lines, getItemId);
  const extraLines = arrivedLines.filter((line) => !linesByItemId.has(line.itemId));
  for (const [id, item] of await loadActiveItems(context, order.nodeId, extraLines)) {
    linesByItemId.set(id, buildOrderLine(item, ZERO_QTY));
  }
  const arrivals = mergePricedLines(
    arrivedLines.map((line) => ({ ...line, unitCost: line.unitCost ?? linesByItemId.get(line.itemId).unitCost })),
  );
  if (arrivals.length === 0 && order.lines.length === 0) throw createFieldProblem("lines[0].qty", "must_be_positive");

  const receipt = { action: "post", kind: "receipt", sourceId: order.id, at: receivedAt };
  await postStock(
    context,
    itemsById,
    arrivals.map((arrival) => ({ ...arrival, ...receipt })),
  );
  const arrivalsByItemId = indexBy(arrivals, getItemId);
  const lines = [...linesByItemId.values()].map((line) => addArrival(line, arrivalsByItemId.get(line.itemId)));
  return changeOrder(context, "receive", order, {
    status: "received",
    lines,
    total: sumAmounts(lines),
    priceRises: JSON.stringify(listPriceRises(arrivals, itemsById)),
    receivedAt,
    receivedDate: getBusinessDate(receivedAt, restaurant),
  });
};

export const receiveOrder = async (context, id, body) => {
  const order = await orders.lockDocument(context, id);
  if (order.status === "draft") throw createInventoryProblem("order_not_submitted", { current: order });
  return postArrival(context, requireStatus(order, "submitted"), body);
};

/** Records a delivery that had no order, as a received order whose ordered quantities are zero. */
export const receiveDelivery = async (context, { at, lines, ...values }) => {
  context.scope.requireRestaurant(values.nodeId);
  return postArrival(context, await insertOrder(context, { ...values, lines: [], total: 0 }), { at, lines });
};
