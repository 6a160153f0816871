import { indexBy } from "#core/common/collections.js";
import { LIMITS } from "#core/common/limits.js";
import { createFieldProblem, requireFound } from "#server/platform/problems.js";
import { createInventoryProblem } from "../problems.js";
import { writePosting } from "./posting.js";
import { lockItemRows, refreshLastCountTimes } from "./queries.js";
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

/**
 * The one function that changes stock. Each of `commands` is a ledger command (see applyCommand) with an `itemId`.
 * `itemsById` must come from lockItems, and is stale afterwards. Returns the entry of each "post" command, by index.
 */
export const postStock = async (context, itemsById, commands) => {
  if (commands.length === 0) return [];
  const { entries, movements } = await writePosting(context, itemsById, commands);
  const nodeIds = new Set(commands.map((command) => itemsById.get(command.itemId).nodeId));
  for (const nodeId of nodeIds) context.publishChange("stock", { nodeId });

  const uncountedItemIds = commands
    .filter(({ action, kind }) => action === "void" && kind === "count")
    .map((command) => command.itemId);
  if (uncountedItemIds.length > 0) await refreshLastCountTimes(context.db, uncountedItemIds);
  const followUpCommands = await repriceSourceRecords(context, movements);
  if (followUpCommands.length > 0) await lockAndPostStock(context, followUpCommands);
  return entries;
};

/** postStock for items that the caller has already checked against its scope. */
export const lockAndPostStock = async (context, commands) =>
  commands.length === 0 ? [] : postStock(context, await lockItems(context, commands), commands);
