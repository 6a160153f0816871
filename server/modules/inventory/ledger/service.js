import { groupBy, indexBy } from "#core/common/collections.js";
import { LIMITS } from "#core/common/limits.js";
import { getBusinessDate } from "#core/common/time.js";
import { applyCommand, needsFullHistory } from "#core/inventory/ledger/commands.js";
import { createLedger } from "#core/inventory/ledger/state.js";
import { createFieldProblem, requireFound } from "#server/platform/problems.js";
import { createInventoryProblem } from "../problems.js";
import { addVarianceTotals, listMovementsSince, lockItemRows, refreshLastCountTimes, writePosting } from "./queries.js";
import { repriceSourceRecords } from "./repricing.js";

/** Returns `{ at, isAhead }` for a device time. `at` is never after now; `isAhead` is true beyond the tolerance. */
export const resolveDeviceTime = ({ now }, deviceTime) => {
  const at = deviceTime ? new Date(deviceTime) : now;
  return { at: at > now ? now : at, isAhead: at - now > LIMITS.clockToleranceMs };
};

/** Returns a time that a person typed, or now. Throws 422 when it is in the future. */
export const resolveTypedTime = (context, typedTime) => {
  const { at, isAhead } = resolveDeviceTime(context, typedTime);
  if (isAhead) throw createFieldProblem("at", "in_future");
  return at;
};

/** Locks the items that `lines` name by `itemId`, and returns them by id. */
export const lockItems = async ({ db }, lines) =>
  indexBy(
    await lockItemRows(
      db,
      lines.map((line) => line.itemId),
    ),
  );

/** Throws unless every line's item is in `itemsById`, belongs to restaurant `nodeId` and is not voided. */
export const requireActiveItems = (context, nodeId, lines, itemsById) => {
  for (const { itemId } of lines) {
    const item = requireFound(itemsById.get(itemId));
    if (item.nodeId !== nodeId) {
      context.scope.requireNode(item.nodeId);
      throw createFieldProblem("itemId", "other_restaurant");
    }
    if (item.voidedAt) throw createInventoryProblem("item_voided", { itemId, itemName: item.name });
  }
};

export const lockActiveItems = async (context, nodeId, lines) => {
  const itemsById = await lockItems(context, lines);
  requireActiveItems(context, nodeId, lines, itemsById);
  return itemsById;
};

/** Returns the time from which `commands` need the movements of `item`, or undefined when they need none. */
const findHistoryStart = (item, commands) => {
  if (!item.lastMovedAt) return undefined;
  if (commands.some(needsFullHistory)) return "-infinity";
  const times = commands.filter(({ action, at }) => action === "void" || at < item.lastMovedAt).map(({ at }) => at);
  return times.length > 0 ? new Date(Math.min(...times)) : undefined;
};

const loadLedgers = async (db, itemsById, commands) => {
  const commandsByItemId = groupBy(commands, (command) => command.itemId);
  const ranges = [...commandsByItemId]
    .map(([itemId, itemCommands]) => ({ itemId, since: findHistoryStart(itemsById.get(itemId), itemCommands) }))
    .filter((range) => range.since);
  const histories = groupBy(ranges.length > 0 ? await listMovementsSince(db, ranges) : [], (row) => row.itemId);
  return new Map([...commandsByItemId.keys()].map((id) => [id, createLedger(itemsById.get(id), histories.get(id))]));
};

const buildPosting = (itemsById, ledgers) => {
  const posting = { statesByItemId: {}, movements: [] };
  for (const [id, { history, entries, postedMovements, ...state }] of ledgers) {
    const { nodeId } = itemsById.get(id);
    posting.statesByItemId[id] = state;
    for (const movement of postedMovements) posting.movements.push({ itemId: id, nodeId, ...movement });
  }
  return posting;
};

/** Takes each restaurant's lock in id order, and must run before writePosting locks rows of stock_days. */
const postVariances = async (db, movements) => {
  const variances = movements.filter((movement) => movement.account === "variance");
  const variancesByNodeId = groupBy(variances, (movement) => movement.nodeId);
  for (const nodeId of [...variancesByNodeId.keys()].sort()) {
    await addVarianceTotals(db, nodeId, variancesByNodeId.get(nodeId));
  }
};

/**
 * The one function that changes stock. Each of `commands` is a ledger command (see applyCommand) with an `itemId`.
 * `itemsById` must come from lockItems, and is stale afterwards. Returns the entry of each "post" command, by index.
 */
export const postStock = async (context, itemsById, commands) => {
  if (commands.length === 0) return [];
  const { db, tree } = context;
  const ledgers = await loadLedgers(db, itemsById, commands);
  const nodeIds = new Set();
  const entries = commands.map((command) => {
    const { nodeId } = itemsById.get(command.itemId);
    nodeIds.add(nodeId);
    const date = command.at && getBusinessDate(command.at, tree.nodesById.get(nodeId));
    return applyCommand(ledgers.get(command.itemId), { date, ...command });
  });
  const posting = buildPosting(itemsById, ledgers);
  await postVariances(db, posting.movements);
  await writePosting(db, posting);
  for (const nodeId of nodeIds) context.publishChange("stock", { nodeId });

  const voidedCounts = commands.filter(({ action, kind }) => action === "void" && kind === "count");
  if (voidedCounts.length > 0)
    await refreshLastCountTimes(
      db,
      voidedCounts.map((command) => command.itemId),
    );
  const followUpCommands = await repriceSourceRecords(context, posting.movements);
  if (followUpCommands.length > 0) await lockAndPostStock(context, followUpCommands);
  return entries;
};

/** postStock for items that the caller has already checked against its scope. */
export const lockAndPostStock = async (context, commands) =>
  commands.length === 0 ? [] : postStock(context, await lockItems(context, commands), commands);
