import Big from "big.js";
import { mergeQuantityLines, valueTransfer } from "#core/inventory/lines.js";
import { exceedsOnHand } from "#core/inventory/quantities.js";
import { resolveNotices, sendNotice } from "#server/modules/inbox/service.js";
import { createId } from "#server/platform/ids.js";
import { createFieldProblem, createProblem, requireFound } from "#server/platform/problems.js";
import { buildInsert } from "#server/platform/rows.js";
import { lockActiveItems, lockAndPostStock, postStock } from "../ledger/service.js";
import { createInventoryProblem } from "../problems.js";
import { queryTransferPage } from "./queries.js";
import {
  getTransferLink,
  lockTransfer,
  presentTransfer,
  readTransfer,
  recordTransferChange,
  updateTransfer,
} from "./store.js";

const isActiveRestaurant = (node) => node.type === "restaurant" && !node.voidedAt;

/** Lists every restaurant of the organization by name only, whatever the caller's scope. */
export const listTransferDestinations = ({ tree }) => ({
  data: tree.nodes.filter(isActiveRestaurant).map(({ id, name }) => ({ id, name })),
});

const createShortageProblem = ({ source, item, sentQty, lineIndex }) => {
  const onHand = new Big(item.onHand).toFixed();
  return createInventoryProblem("insufficient_stock", {
    itemId: item.id,
    itemName: item.name,
    nodeName: source.name,
    unit: item.unit,
    onHand,
    missingQty: new Big(sentQty).minus(onHand).toFixed(),
    errors: { [`lines[${lineIndex}].sentQty`]: { code: "exceeds_on_hand", onHand, unit: item.unit } },
  });
};

/** Returns one line per locked item, with its cost. Throws when `source` does not have enough of one. */
const buildSentLines = (source, inputLines, itemsById) =>
  mergeQuantityLines(inputLines, "sentQty").map(({ itemId, sentQty }) => {
    const item = itemsById.get(itemId);
    if (exceedsOnHand(sentQty, item)) {
      const lineIndex = inputLines.findLastIndex((line) => line.itemId === itemId);
      throw createShortageProblem({ source, item, sentQty, lineIndex });
    }
    return { itemId, name: item.name, unit: item.unit, sentQty, receivedQty: null, unitCost: item.unitCost };
  });

/** Takes the stock out of the source at once, and tells the receiver. */
const sendTransfer = async (context, { id = createId(), fromNodeId, toNodeId, note = null, lines: inputLines }) => {
  const { db, now, caller } = context;
  const source = context.scope.requireRestaurant(fromNodeId);
  const destination = requireFound(context.tree.nodesById.get(toNodeId));
  if (!isActiveRestaurant(destination)) throw createProblem("restaurant_required");
  if (destination.id === source.id) throw createFieldProblem("toNodeId", "same_restaurant");

  const [itemsById] = await Promise.all([
    lockActiveItems(context, source.id, inputLines),
    sendNotice(context, {
      kind: "transferPending",
      params: { restaurant: source.name, destination: destination.name },
      link: getTransferLink({ id }),
      nodeId: destination.id,
      recordId: id,
    }),
  ]);
  const row = {
    id,
    fromNodeId,
    toNodeId,
    status: "pending",
    note,
    createdBy: caller.userId,
    createdAt: now,
    validatedBy: null,
    settledAt: null,
    settledDate: null,
    rejectReason: null,
    voidedAt: null,
    voidReason: null,
    ...valueTransfer(buildSentLines(source, inputLines, itemsById)),
  };
  // PostgreSQL writes the transfer while its movements are being calculated.
  db.executeDeferred(buildInsert("transfers", { ...row, lines: JSON.stringify(row.lines) }));
  const command = { action: "post", kind: "transferOut", sourceId: id, at: now };
  const commands = row.lines.map(({ itemId, sentQty }) => ({ itemId, qty: sentQty, ...command }));
  await postStock(context, itemsById, commands);
  const after = presentTransfer(context, { createdByName: caller.displayName, validatedByName: null, ...row });
  return recordTransferChange(context, { action: "create", nodeId: source.id, after });
};

/** Reverses a pending transfer for its sender, or a completed one for a caller whose scope covers both ends. */
const voidTransfer = async (context, id, { reason }) => {
  const before = await lockTransfer(context, id);
  context.scope.requireNode(before.fromNodeId);
  if (before.status === "completed") context.scope.requireNode(before.toNodeId);
  if (before.status === "rejected") throw createProblem("record_locked", { current: before });

  const command = { action: "void", sourceId: id };
  const commands = before.lines.flatMap(({ itemId, toItemId }) => [
    { ...command, kind: "transferOut", itemId, at: before.createdAt },
    ...(toItemId ? [{ ...command, kind: "transferIn", itemId: toItemId, at: before.settledAt }] : []),
  ]);
  const after = updateTransfer(context, before, { voidedAt: context.now, voidReason: reason });
  await lockAndPostStock(context, commands);
  await resolveNotices(context, { kind: "transferPending", recordId: id });
  return recordTransferChange(context, { action: "void", nodeId: before.fromNodeId, before, after, reason });
};

export const transferService = {
  listRecords: async (context, query) => {
    const page = await queryTransferPage(context.db, context.scope.listNodeIds(query.nodeId), query);
    return { ...page, data: page.data.map((transfer) => presentTransfer(context, transfer)) };
  },
  readRecord: readTransfer,
  createRecord: sendTransfer,
  voidRecord: voidTransfer,
};
