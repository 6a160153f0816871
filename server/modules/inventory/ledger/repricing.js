import { groupBy, indexBy } from "#core/common/collections.js";
import { roundRate } from "#core/common/decimal.js";
import { valueTransfer } from "#core/inventory/lines.js";
import { findRow, updateRow } from "#server/platform/rows.js";
import { repriceWasteEntries } from "./queries.js";

/** Returns the command that reprices the arrival of `line`, or none while nothing has arrived. */
const buildArrivalCommands = (transfer, { itemId, toItemId, unitCost }) => {
  const command = { action: "reprice", sourceId: transfer.id, unitCost };
  if (transfer.status === "rejected") return [{ ...command, kind: "transferReturn", itemId }];
  return toItemId ? [{ ...command, kind: "transferIn", itemId: toItemId }] : [];
};

const repriceTransfer = async (context, id, movements) => {
  const transfer = await findRow(context.db, "transfers", id, { lock: true });
  if (transfer.voidedAt) return [];
  const costsByItemId = new Map(movements.map((movement) => [movement.itemId, roundRate(movement.unitCost)]));
  const { lines, total, lossValue } = valueTransfer(
    transfer.lines.map((line) => ({ ...line, unitCost: costsByItemId.get(line.itemId) ?? line.unitCost })),
  );
  await updateRow(context.db, "transfers", id, { lines: JSON.stringify(lines), total, lossValue });
  for (const nodeId of [transfer.fromNodeId, transfer.toNodeId]) context.publishChange("transfer", { nodeId });
  return lines
    .filter((line, index) => line.unitCost !== transfer.lines[index].unitCost)
    .flatMap((line) => buildArrivalCommands(transfer, line));
};

/**
 * Copies the costs that a replay changed to their waste entries and transfers.
 * Returns the commands that carry a transfer's new cost to the restaurant where it arrived.
 */
export const repriceSourceRecords = async (context, movements) => {
  const listRepricings = (kind) => movements.filter((row) => row.role === "repricing" && row.kind === kind);

  const wasteMovements = [...indexBy(listRepricings("waste"), (movement) => movement.sourceId).values()];
  if (wasteMovements.length > 0) await repriceWasteEntries(context.db, wasteMovements);
  for (const { nodeId } of wasteMovements) context.publishChange("wasteEntry", { nodeId });

  const commands = [];
  for (const [id, group] of groupBy(listRepricings("transferOut"), (movement) => movement.sourceId)) {
    commands.push(...(await repriceTransfer(context, id, group)));
  }
  return commands;
};
