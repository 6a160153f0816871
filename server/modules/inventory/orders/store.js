import { calculateLineValue } from "#core/inventory/lines.js";
import { insertRow, updateRow } from "#server/platform/rows.js";
import { createDocumentStore } from "../documents.js";
import { requireSupplier } from "../suppliers/service.js";
import { findOrder } from "./queries.js";

export const orders = createDocumentStore({ table: "orders", kind: "order", findDocument: findOrder });

/** An order line keeps what the supplier was sent, whatever happens to the item afterwards. */
export const buildOrderLine = ({ id, name, unit, productCode, packName, packSize, purchaseCost }, qty) => ({
  itemId: id,
  name,
  unit,
  productCode,
  packName,
  packSize,
  qty,
  unitCost: purchaseCost,
  value: calculateLineValue(qty, purchaseCost),
});

const serializeLines = ({ lines, ...values }) =>
  lines ? { ...values, lines: JSON.stringify(lines), lineCount: lines.length } : values;

export const insertOrder = async (context, values) => {
  const { db, caller, now } = context;
  await requireSupplier(context, values.nodeId, values.supplierId);
  const { id } = await insertRow(db, "orders", { ...serializeLines(values), createdBy: caller.userId, createdAt: now });
  return findOrder(db, id);
};

/** Stores `values` on the locked order `before`, audits `action`, and returns the order. */
export const changeOrder = async (context, action, before, values) => {
  await updateRow(context.db, "orders", before.id, serializeLines(values));
  return orders.recordChange(context, action, { before, after: await findOrder(context.db, before.id) });
};
