import { indexBy } from "#core/common/collections.js";
import { createFieldProblem } from "#server/platform/problems.js";
import { linkCatalogEntries } from "../catalog/service.js";
import { lockActiveItems, lockItems, postStock } from "../ledger/service.js";
import { listRestaurantSuppliers } from "../suppliers/queries.js";
import { ensureSuppliers } from "../suppliers/service.js";
import {
  insertItems,
  listRestaurantItemIds,
  listRestaurantItems,
  updateItemSetups,
  updateShelfOrder,
} from "./queries.js";
import { buildCostCommands, buildOpeningCommands } from "./stockCommands.js";

const getCatalogEntryId = (row) => row.catalogEntryId;

const recordBulkChange = (context, action, restaurant, { before, after }) =>
  context.recordChange({ kind: "item", action, nodeId: restaurant.id, label: restaurant.name, before, after });

/**
 * Creates or updates the restaurant's items from `rows`, matched by name and unit. Of equal rows the last wins.
 * `onHand` is posted only for an item that has never moved, and a changed `unitCost` is a revaluation.
 * Returns `{ createdCount, updatedCount }`.
 */
export const importItems = async (context, nodeId, rows) => {
  const { db, now } = context;
  const restaurant = context.scope.requireRestaurant(nodeId);
  const suppliers = rows.filter((row) => row.supplierName).map((row) => ({ name: row.supplierName }));
  const findSupplierId = await ensureSuppliers(context, nodeId, suppliers);
  const linkedRows = [...indexBy(await linkCatalogEntries(context, rows), getCatalogEntryId).values()];
  const setups = linkedRows.map((row) => ({ supplierId: findSupplierId(row.supplierName), ...row }));

  const createdItems = indexBy(await insertItems(db, nodeId, setups));
  const itemsByEntryId = indexBy(await listRestaurantItemIds(db, nodeId), getCatalogEntryId);
  const lines = setups.map((setup) => ({ itemId: itemsByEntryId.get(setup.catalogEntryId).id, ...setup }));
  const itemsById = await lockItems(context, lines);
  const updates = lines.filter((line) => !createdItems.has(line.itemId)).map((line) => ({ ...line, id: line.itemId }));
  await updateItemSetups(db, updates);

  const costCommands = lines.flatMap((line) => buildCostCommands(itemsById.get(line.itemId), line.unitCost, now));
  const openingCommands = lines
    .filter((line) => !itemsById.get(line.itemId).lastMovedAt)
    .flatMap((line) => buildOpeningCommands(line.itemId, line.onHand, now));
  await postStock(context, itemsById, [...costCommands, ...openingCommands]);

  const result = { createdCount: createdItems.size, updatedCount: updates.length };
  const costChanges = costCommands.map(({ itemId, unitCost }) => {
    const { name, unitCost: previousCost } = itemsById.get(itemId);
    return { name, previousCost, unitCost };
  });
  recordBulkChange(context, "import", restaurant, { after: { ...result, costChanges } });
  return result;
};

/** Copies the items and suppliers that `toNodeId` lacks, without stock. Its existing items stay as they are. */
export const copyItemSetup = async (context, { fromNodeId, toNodeId }) => {
  const { db, scope } = context;
  scope.requireRestaurant(fromNodeId);
  const destination = scope.requireRestaurant(toNodeId);
  if (fromNodeId === toNodeId) throw createFieldProblem("toNodeId", "same_restaurant");
  const suppliers = await listRestaurantSuppliers(db, fromNodeId);
  const suppliersById = indexBy(suppliers);
  const findSupplierId = await ensureSuppliers(context, toNodeId, suppliers);
  const setups = (await listRestaurantItems(db, fromNodeId)).map((item) => ({
    ...item,
    id: undefined,
    supplierId: findSupplierId(suppliersById.get(item.supplierId)?.name),
  }));
  const createdCount = (await insertItems(db, toNodeId, setups)).length;
  const result = { createdCount, skippedCount: setups.length - createdCount };
  recordBulkChange(context, "copy", destination, { after: result });
  return result;
};

/** Numbers `itemIds` in the order given, which is the order in which a count lists them within their storage area. */
export const saveShelfOrder = async (context, { nodeId, itemIds }) => {
  const restaurant = context.scope.requireRestaurant(nodeId);
  await lockActiveItems(
    context,
    nodeId,
    itemIds.map((itemId) => ({ itemId })),
  );
  await updateShelfOrder(context.db, itemIds);
  recordBulkChange(context, "reorder", restaurant, {});
};
