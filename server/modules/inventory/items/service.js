import { indexBy } from "#core/common/collections.js";
import { roundRate } from "#core/common/decimal.js";
import { createCollection } from "#server/platform/collection.js";
import { createFieldProblem } from "#server/platform/problems.js";
import { findRow, updateRow } from "#server/platform/rows.js";
import { changeItemIdentity, linkCatalogEntries } from "../catalog/service.js";
import { lockAndPostStock, postStock, requireActiveItems, resolveTypedTime } from "../ledger/service.js";
import { createInventoryProblem } from "../problems.js";
import { requireSupplier } from "../suppliers/service.js";
import {
  insertItems,
  isItemInUse,
  listItemsByIds,
  listRecentReceipts,
  queryItemPage,
  queryMovementPage,
} from "./queries.js";
import { buildCostCommands, buildOpeningCommands } from "./stockCommands.js";

export { copyItemSetup, importItems, saveShelfOrder } from "./bulkSetup.js";

const presentItem = (_context, { orgId, lastSequence, baselineSequence, ...item }) => item;

const collection = createCollection({ table: "items", kind: "item", presentRecord: presentItem });

/** Returns the items of `lines` by id, unlocked, after checking that they are active at restaurant `nodeId`. */
export const loadActiveItems = async (context, nodeId, lines) => {
  if (lines.length === 0) return new Map();
  const itemsById = indexBy(
    await listItemsByIds(
      context.db,
      lines.map((line) => line.itemId),
    ),
  );
  requireActiveItems(context, nodeId, lines, itemsById);
  return itemsById;
};

const createItem = async (context, { nodeId, onHand, at, ...values }) => {
  context.scope.requireRestaurant(nodeId);
  const openedAt = resolveTypedTime(context, at);
  await requireSupplier(context, nodeId, values.supplierId);
  const [item] = await insertItems(context.db, nodeId, await linkCatalogEntries(context, [values]));
  if (!item) throw createFieldProblem("name", "item_exists");
  await lockAndPostStock(context, buildOpeningCommands(item.id, onHand, openedAt));
  return collection.recordChange(context, "create", { after: await findRow(context.db, "items", item.id) });
};

const requireUnusedItem = async (context, item) => {
  if (await isItemInUse(context.db, item)) {
    throw createInventoryProblem("item_in_use", { current: presentItem(context, item) });
  }
};

const updateItem = async (context, id, { name, unit, unitCost, ...values }) => {
  const before = await collection.lockRow(context, id);
  await requireSupplier(context, before.nodeId, values.supplierId);
  const identity = await changeItemIdentity(context, before, { name, unit });
  if (identity.unit && identity.unit !== before.unit) await requireUnusedItem(context, before);
  const costCommands = buildCostCommands(before, unitCost, context.now);
  await postStock(context, indexBy([before]), costCommands);
  const after = await updateRow(context.db, "items", id, { ...values, ...identity });
  return collection.recordChange(context, costCommands.length > 0 ? "revalue" : "update", { before, after });
};

/** Voids the item. Its remaining stock leaves as an adjustment of opening value, not as food cost. */
const voidItem = async (context, id, { reason }) => {
  const { db, now } = context;
  const before = await collection.lockRow(context, id);
  await requireUnusedItem(context, before);
  const removal = { action: "post", kind: "removal", itemId: id, sourceId: id, level: "0" };
  // A concurrent posting can be dated after this request's clock reading. The removal must come last.
  if (before.lastMovedAt) {
    await postStock(context, indexBy([before]), [{ ...removal, at: new Date(Math.max(now, before.lastMovedAt)) }]);
  }
  const after = await updateRow(db, "items", id, { voidedAt: now, voidReason: reason });
  return collection.recordChange(context, "void", { before, after, reason });
};

/** Replaces the cost that the item was created with, and restates everything that was valued from it. */
export const correctOpeningCost = async (context, id, { unitCost }) => {
  const before = await collection.lockRow(context, id);
  const command = { action: "correctOpeningCost", itemId: id, unitCost: roundRate(unitCost) };
  await postStock(context, indexBy([before]), [command]);
  const after = await findRow(context.db, "items", id);
  return collection.recordChange(context, "correctOpeningCost", { before, after });
};

export const listItemMovements = async (context, id, page) => {
  await collection.readRecord(context, id);
  return queryMovementPage(context.db, id, page);
};

/** Lists the prices of the item's recent deliveries, oldest first: `{ at, date, qty, unitCost, orderId }`. */
export const listPriceHistory = async (context, id) => {
  await collection.readRecord(context, id);
  return (await listRecentReceipts(context.db, id)).reverse();
};

export const itemService = {
  listRecords: (context, query) => queryItemPage(context.db, context.scope.listNodeIds(query.nodeId), query),
  readRecord: collection.readRecord,
  createRecord: createItem,
  updateRecord: updateItem,
  voidRecord: voidItem,
};
