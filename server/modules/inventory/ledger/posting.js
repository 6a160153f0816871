import { groupBy, splitIntoBatches } from "#core/common/collections.js";
import { sumDecimals } from "#core/common/decimal.js";
import { getBusinessDate } from "#core/common/time.js";
import { applyCommand, needsFullHistory } from "#core/inventory/ledger/commands.js";
import { createLedger, LEVEL_KINDS, ZERO } from "#core/inventory/ledger/state.js";
import { addDayTotals, addVarianceTotals, listMovementsSince, queueUsageChanges, writeMovements } from "./queries.js";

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
  for (const { account, value } of movements) values[account] = values[account].plus(value);
  const netChange = sumDecimals([...Object.values(values), ...movements.map((movement) => movement.residue)]);
  return { nodeId, date, netChange, ...values };
};

const groupByDay = (movements) => {
  const groupsByKey = groupBy(movements, ({ nodeId, date }) => nodeId + date);
  return [...groupsByKey.keys()].sort().map((key) => groupsByKey.get(key));
};

/** Locks the restaurants' variance totals in id order and then their days, so that postings cannot deadlock. */
const updateRollups = (db, movements) => {
  const variances = movements.filter((movement) => movement.account === "variance");
  const variancesByNodeId = groupBy(variances, (movement) => movement.nodeId);
  for (const nodeId of [...variancesByNodeId.keys()].sort()) {
    addVarianceTotals(db, nodeId, variancesByNodeId.get(nodeId));
  }
  const days = groupByDay(movements);
  addDayTotals(db, days.map(sumDay));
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

  const movements = splitItemIds([...commandsByItemId.keys()]).flatMap((itemIds) => {
    const ledgers = itemIds.map(applyItemCommands);
    const batchMovements = ledgers.flatMap((ledger) => ledger.postedMovements);
    writeMovements(db, { movements: batchMovements, states: ledgers });
    return batchMovements;
  });
  updateRollups(db, movements);
  return { entries: commands.map((command) => entriesByCommand.get(command)), movements };
};
