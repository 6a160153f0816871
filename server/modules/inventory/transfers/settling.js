import Big from "big.js";
import { indexBy } from "#core/common/collections.js";
import { getBusinessDate } from "#core/common/time.js";
import { mergeQuantityLines, valueTransfer } from "#core/inventory/lines.js";
import { resolveNotices, sendNotice } from "#server/modules/inbox/service.js";
import { createFieldProblem } from "#server/platform/problems.js";
import { requireStatus } from "../documents.js";
import { lockActiveItems, lockAndPostStock, postStock } from "../ledger/service.js";
import { createInventoryProblem } from "../problems.js";
import { insertMissingItems, listCounterparts } from "./queries.js";
import { getTransferLink, lockTransfer, recordTransferChange, updateTransfer } from "./store.js";

const getItemId = (line) => line.itemId;

/** Locks a pending transfer for a caller who is acting at its receiving restaurant `nodeId`. */
const lockIncomingTransfer = async (context, id, nodeId) => {
  const transfer = await lockTransfer(context, id);
  context.scope.requireNode(nodeId);
  if (nodeId !== transfer.toNodeId) throw createInventoryProblem("not_receiving_restaurant");
  return requireStatus(transfer, "pending");
};

const notifySender = (context, transfer) => {
  const hasLoss = transfer.lines.some((line) => Number(line.lossQty) > 0);
  return sendNotice(context, {
    kind: "transferSettled",
    params: { restaurant: transfer.toNodeName, context: hasLoss ? "short" : transfer.status },
    link: getTransferLink(transfer),
    nodeId: transfer.fromNodeId,
    recordId: transfer.id,
    userIds: [transfer.createdBy],
  });
};

const settleTransfer = async (context, action, before, values) => {
  const { now, caller, tree } = context;
  const settledDate = getBusinessDate(now, tree.nodesById.get(before.fromNodeId));
  const settled = updateTransfer(context, before, {
    validatedBy: caller.userId,
    settledAt: now,
    settledDate,
    ...values,
  });
  await Promise.all([
    resolveNotices(context, { kind: "transferPending", recordId: before.id }),
    before.createdBy !== caller.userId && notifySender(context, settled),
  ]);
  const after = { ...settled, validatedByName: caller.displayName };
  return recordTransferChange(context, { action, nodeId: before.toNodeId, before, after, reason: values.rejectReason });
};

/** Returns the transfer's lines with their `receivedQty`. `inputLines` must cover exactly those lines. */
const applyReceivedQuantities = (transfer, inputLines) => {
  const sentLines = indexBy(transfer.lines, getItemId);
  const receivedLines = indexBy(mergeQuantityLines(inputLines, "receivedQty"), getItemId);
  inputLines.forEach(({ itemId }, index) => {
    if (!sentLines.has(itemId)) throw createFieldProblem(`lines[${index}].itemId`, "invalid");
    const sentQty = new Big(sentLines.get(itemId).sentQty);
    if (sentQty.lt(receivedLines.get(itemId).receivedQty)) {
      throw createFieldProblem(`lines[${index}].receivedQty`, "too_large", { max: sentQty.toFixed() });
    }
  });
  if (receivedLines.size < sentLines.size) throw createFieldProblem("lines", "too_few", { min: sentLines.size });
  return transfer.lines.map((line) => ({ ...line, receivedQty: receivedLines.get(line.itemId).receivedQty }));
};

/** Maps the sender's items to the same items at restaurant `nodeId`. Those missing from `knownPairs` are created. */
const ensureCounterparts = async (context, nodeId, knownPairs) => {
  const itemIds = knownPairs.map(getItemId);
  let pairs = knownPairs;
  if (pairs.some((pair) => !pair.toItemId)) {
    await insertMissingItems(context.db, nodeId, itemIds);
    pairs = await listCounterparts(context.db, nodeId, itemIds);
    context.publishChange("item", { nodeId });
  }
  return new Map(pairs.map((pair) => [pair.itemId, pair.toItemId]));
};

/** Adds what arrived to the receiver's stock at the sender's cost. The shortfall already left the sender's stock. */
export const validateTransfer = async (context, id, { nodeId, lines: inputLines }) => {
  const arrivedItemIds = inputLines.filter((line) => Number(line.receivedQty) > 0).map(getItemId);
  const [transfer, pairs] = await Promise.all([
    lockIncomingTransfer(context, id, nodeId),
    listCounterparts(context.db, nodeId, arrivedItemIds),
  ]);
  context.scope.requireRestaurant(nodeId);
  const receivedLines = applyReceivedQuantities(transfer, inputLines);
  const arrivedLines = receivedLines.filter((line) => Number(line.receivedQty) > 0);
  const toItemIds = await ensureCounterparts(context, nodeId, pairs);
  const commands = arrivedLines.map(({ itemId, receivedQty, unitCost }) => ({
    action: "post",
    kind: "transferIn",
    itemId: toItemIds.get(itemId),
    sourceId: id,
    qty: receivedQty,
    unitCost,
    at: context.now,
  }));

  const lines = receivedLines.map((line) => ({ toItemId: toItemIds.get(line.itemId) ?? null, ...line }));
  const action = transfer.createdBy === context.caller.userId ? "validateOwn" : "validate";
  const [, settled] = await Promise.all([
    lockActiveItems(context, nodeId, commands).then((itemsById) => postStock(context, itemsById, commands)),
    settleTransfer(context, action, transfer, { status: "completed", ...valueTransfer(lines) }),
  ]);
  return settled;
};

/** Returns the stock to the sender as of now. */
export const rejectTransfer = async (context, id, { nodeId, reason }) => {
  const transfer = await lockIncomingTransfer(context, id, nodeId);
  const command = { action: "post", kind: "transferReturn", sourceId: id, at: context.now };
  await lockAndPostStock(
    context,
    transfer.lines.map(({ itemId, sentQty, unitCost }) => ({ ...command, itemId, qty: sentQty, unitCost })),
  );
  return settleTransfer(context, "reject", transfer, { status: "rejected", rejectReason: reason });
};
