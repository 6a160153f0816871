import { groupBy, splitIntoBatches } from "#core/common/collections.js";
import { addBigs, ZERO } from "#core/common/decimal.js";
import { getBusinessDate } from "#core/common/time.js";
import { applyCommand, needsFullHistory } from "#core/inventory/ledger/commands.js";
import { createLedger, LEVEL_KINDS } from "#core/inventory/ledger/state.js";
import { addVarianceTotals, listMovementsSince, queueUsageChanges, writeMovements } from "./queries.js";

// PostgreSQL writes one batch while the next is being calculated. It is idle during the first, so that one is small.
const FIRST_BATCH_SIZE = 30;
const BATCH_SIZE = 100;

const splitItemIds = (itemIds) => [
  itemIds.slice(0, FIRST_BATCH_SIZE),
  ...splitIntoBatches(itemIds.slice(FIRST_BATCH_SIZE), BATCH_SIZE),
];

/** Returns the time from which `commands` need the movements of `item`, or undefined when they need none. */
const findHistoryStart = (item, commands) => {
  if (!item.lastMovedAt) return undefined;
  if (commands.some(needsFullHistory)) return "-infinity";
  const times = commands.filter(({ action, at }) => action === "void" || at < item.lastMovedAt).map(({ at }) => at);
  return times.length > 0 ? new Date(Math.min(...times)) : undefined;
};

const loadHistories = async (db, itemsById, commandsByItemId) => {
  const ranges = [...commandsByItemId]
    .map(([itemId, commands]) => ({ itemId, since: findHistoryStart(itemsById.get(itemId), commands) }))
    .filter((range) => range.since);
  return groupBy(ranges.length > 0 ? await listMovementsSince(db, ranges) : [], (row) => row.itemId);
};

const sumDay = (movements) => {
  const [{ nodeId, date }] = movements;
  const values = { opening: ZERO, received: ZERO, transferIn: ZERO, transferOut: ZERO, waste: ZERO, variance: ZERO };
  let residues = ZERO;
  for (const { account, value, residue } of movements) {
    values[account] = addBigs(values[account], value);
    residues = addBigs(residues, residue);
  }
  const netChange = Object.values(values).reduce(addBigs, residues);
  return { nodeId, date, netChange, ...values };
};

const groupByDay = (movements) => {
  const groupsByKey = groupBy(movements, ({ nodeId, date }) => nodeId + date);
  return [...groupsByKey.keys()].sort().map((key) => groupsByKey.get(key));
};

/**
 * Writes `lastBatch` and the rollups of all `movements`. It locks the restaurants' variance totals in id order and
 * then their days, so that postings cannot deadlock.
 */
const finishPosting = (db, lastBatch, movements) => {
  const variances = movements.filter((movement) => movement.account === "variance");
  const variancesByNodeId = groupBy(variances, (movement) => movement.nodeId);
  for (const nodeId of [...variancesByNodeId.keys()].sort()) {
    addVarianceTotals(db, nodeId, variancesByNodeId.get(nodeId));
  }
  const days = groupByDay(movements);
  writeMovements(db, lastBatch, days.map(sumDay));
  const levelMovements = days.flatMap((group) => group.find(({ kind }) => LEVEL_KINDS.includes(kind)) ?? []);
  if (levelMovements.length > 0) queueUsageChanges(db, levelMovements);
};

/** Applies `commands` to the ledgers of the locked items and writes the result. Returns `{ entries, movements }`. */
export const writePosting = async ({ db, tree }, itemsById, commands) => {
  const commandsByItemId = groupBy(commands, (command) => command.itemId);
  const historiesByItemId = await loadHistories(db, itemsById, commandsByItemId);
  const entriesByCommand = new Map();

  const applyItemCommands = (itemId) => {
    const item = itemsById.get(itemId);
    const ledger = createLedger(item, historiesByItemId.get(itemId));
    for (const command of commandsByItemId.get(itemId)) {
      const date = command.at && getBusinessDate(command.at, tree.nodesById.get(item.nodeId));
      entriesByCommand.set(command, applyCommand(ledger, { date, ...command }));
    }
    return ledger;
  };

  const calculateBatch = (itemIds) => {
    const ledgers = itemIds.map(applyItemCommands);
    return { movements: ledgers.flatMap((ledger) => ledger.postedMovements), states: ledgers };
  };

  const itemIdBatches = splitItemIds([...commandsByItemId.keys()]);
  const earlierMovements = itemIdBatches.slice(0, -1).flatMap((itemIds) => {
    const batch = calculateBatch(itemIds);
    writeMovements(db, batch);
    return batch.movements;
  });
  const lastBatch = calculateBatch(itemIdBatches.at(-1));
  const movements = earlierMovements.concat(lastBatch.movements);
  finishPosting(db, lastBatch, movements);
  return { entries: commands.map((command) => entriesByCommand.get(command)), movements };
};
