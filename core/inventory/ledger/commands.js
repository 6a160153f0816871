import Big from "big.js";
import { ZERO } from "../../common/decimal.js";
import { postEvent, reverseEntry } from "./events.js";
import { createLedger, INBOUND_KINDS, restateEntry } from "./state.js";

const isInbound = (entry) => INBOUND_KINDS.includes(entry.kind);

/** Posts the whole history again on an empty ledger, without the inbound entries that are voided. */
const replayHistory = (ledger, { voidedEntry, repricedEntry, unitCost }) => {
  const { openingCost } = ledger;
  const replayed = createLedger({ onHand: ZERO, value: ZERO, unitCost: openingCost, purchaseCost: openingCost });
  for (const movement of [...ledger.history, ...ledger.postedMovements]) {
    const entry = ledger.entries.get(movement.entrySequence);
    if (isInbound(entry) && (entry.isVoided || entry === voidedEntry)) continue;
    replayed.lastSequence = movement.sequence;
    if (movement.role === "original") {
      const hasOwnPrice = isInbound(entry) || entry.kind === "revaluation";
      const price = entry === repricedEntry ? unitCost : entry.unitCost;
      postEvent(replayed, { ...movement, qty: new Big(movement.qty).abs(), unitCost: hasOwnPrice ? price : undefined });
    } else if (movement.role === "reversal") {
      reverseEntry(replayed, replayed.entries.get(entry.sequence));
    }
  }
  return replayed;
};

const hasSameFigures = (entry, target) =>
  ["qty", "value", "residue"].every((key) => entry[key].eq(target[key])) &&
  (entry.isVoided || new Big(entry.unitCost).eq(target.unitCost));

/** Replays the history with `change`, and posts to each entry its difference from the replayed one. */
const restateHistory = (ledger, change = {}) => {
  const replayed = replayHistory(ledger, change);
  if (change.voidedEntry) restateEntry(ledger, change.voidedEntry, "reversal", { qty: ZERO, residue: ZERO });
  for (const target of replayed.entries.values()) {
    const entry = ledger.entries.get(target.sequence);
    if (hasSameFigures(entry, target)) continue;
    restateEntry(ledger, entry, entry.qty.eq(target.qty) ? "repricing" : "correction", target);
  }
  ledger.unitCost = replayed.unitCost;
  ledger.purchaseCost = replayed.purchaseCost;
  ledger.needsRecount = Boolean(replayed.needsRecount);
};

const findEntry = (ledger, { kind, sourceId }) =>
  [...ledger.entries.values()].find((entry) => entry.kind === kind && entry.sourceId === sourceId);

const COMMAND_HANDLERS = {
  post: postEvent,
  void: (ledger, command) => {
    const entry = findEntry(ledger, command);
    if (isInbound(entry)) restateHistory(ledger, { voidedEntry: entry });
    else reverseEntry(ledger, entry);
  },
  reprice: (ledger, command) =>
    restateHistory(ledger, { repricedEntry: findEntry(ledger, command), unitCost: command.unitCost }),
  correctOpeningCost: (ledger, { unitCost }) => {
    ledger.openingCost = unitCost;
    restateHistory(ledger);
  },
};

/** Whether `command` needs the item's whole history. Any other needs only the movements at or after its `at`. */
export const needsFullHistory = (command) =>
  command.action !== "post" && (command.action !== "void" || isInbound(command));

/**
 * Applies one command to `ledger`, by its `action`:
 * - "post", with the fields of a StockEvent. Returns the new entry.
 * - "void", with the `kind`, `sourceId` and `at` of an entry.
 * - "reprice", with the `kind` and `sourceId` of an inbound entry and its new `unitCost`.
 * - "correctOpeningCost", with the `unitCost` that the item should have started with.
 */
export const applyCommand = (ledger, command) => {
  ledger.lastSequence += 1;
  return COMMAND_HANDLERS[command.action](ledger, command);
};
