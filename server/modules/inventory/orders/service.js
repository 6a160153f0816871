import { getBusinessDate } from "#core/common/time.js";
import { mergeQuantityLines, sumAmounts } from "#core/inventory/lines.js";
import { findNextDeliveryDate } from "#core/inventory/ordering.js";
import { findRow } from "#server/platform/rows.js";
import { requireStatus } from "../documents.js";
import { loadActiveItems } from "../items/service.js";
import { lockAndPostStock } from "../ledger/service.js";
import { createInventoryProblem } from "../problems.js";
import { requireSupplier } from "../suppliers/service.js";
import { buildOrderMail, formatOrderCsv } from "./orderSheet.js";
import { queryOrderPage } from "./queries.js";
import { buildOrderLine, changeOrder, insertOrder, orders } from "./store.js";

const lockDraft = async (context, id) => requireStatus(await orders.lockDocument(context, id), "draft");

const priceLines = async (context, nodeId, inputLines) => {
  const itemsById = await loadActiveItems(context, nodeId, inputLines);
  const lines = mergeQuantityLines(inputLines, "qty").map(({ itemId, qty }) =>
    buildOrderLine(itemsById.get(itemId), qty),
  );
  return { lines, total: sumAmounts(lines) };
};

const submitDraft = async (context, draft) => {
  const today = getBusinessDate(context.now, context.scope.requireRestaurant(draft.nodeId));
  const supplier = draft.supplierId ? await findRow(context.db, "suppliers", draft.supplierId) : undefined;
  const deliveryDate = draft.deliveryDate ?? findNextDeliveryDate(today, supplier);
  return changeOrder(context, "submit", draft, { status: "submitted", submittedAt: context.now, deliveryDate });
};

const createOrder = async (context, { submit, ...values }) => {
  context.scope.requireRestaurant(values.nodeId);
  const draft = await insertOrder(context, { ...values, ...(await priceLines(context, values.nodeId, values.lines)) });
  return submit ? submitDraft(context, draft) : orders.recordChange(context, "create", { after: draft });
};

const updateOrder = async (context, id, values) => {
  const draft = await lockDraft(context, id);
  await requireSupplier(context, draft.nodeId, values.supplierId);
  const priced = values.lines && (await priceLines(context, draft.nodeId, values.lines));
  return changeOrder(context, "update", draft, { ...values, ...priced });
};

/** Cancels an open order. Voiding a received one takes its stock back out and needs "inventory.void". */
const voidOrder = async (context, id, { reason }) => {
  const order = await orders.lockDocument(context, id);
  if (order.status === "received") {
    context.requirePermission("inventory.void");
    const receivedLines = order.lines.filter((line) => Number(line.receivedQty) > 0);
    const command = { action: "void", kind: "receipt", sourceId: id, at: order.receivedAt };
    await lockAndPostStock(
      context,
      receivedLines.map(({ itemId }) => ({ ...command, itemId })),
    );
  }
  return orders.markVoided(context, order, reason);
};

export const submitOrder = async (context, id) => submitDraft(context, await lockDraft(context, id));

export const mailOrder = async (context, id, { language }) => {
  const order = await orders.lockDocument(context, id);
  if (order.status === "draft") throw createInventoryProblem("order_not_submitted", { current: order });
  requireStatus(order, "submitted");
  if (!order.supplierEmail) throw createInventoryProblem("supplier_email_missing");
  const senderName = `${context.organization.name}, ${context.scope.requireNode(order.nodeId).name}`;
  await context.enqueueMail(buildOrderMail(order, { senderName, caller: context.caller, language }));
  return changeOrder(context, "mail", order, { mailedAt: context.now });
};

export const exportOrder = async (context, id, { language }) =>
  formatOrderCsv(await orders.readDocument(context, id), language);

export const deleteOrderDraft = orders.deleteOwnDraft;

export const orderService = {
  listRecords: ({ db, scope }, query) => queryOrderPage(db, scope.listNodeIds(query.nodeId), query),
  readRecord: orders.readDocument,
  createRecord: createOrder,
  updateRecord: updateOrder,
  voidRecord: voidOrder,
};
