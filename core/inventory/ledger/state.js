// One item's ledger in memory. An entry is one stock event: its original movement and all that later adjusted it.
import Big from "big.js";
import { addBigs, subtractBigs, ZERO } from "../../common/decimal.js";

/** Kinds that fix the on-hand quantity at their time. */
export const LEVEL_KINDS = ["opening", "count", "removal"];

/** Kinds that arrive at a price of their own and move the weighted average. */
export const INBOUND_KINDS = ["receipt", "transferIn", "transferReturn"];

export const calculateValue = (qty, unitCost) => qty.times(unitCost).round(2, Big.roundHalfUp);

export const addEntry = (ledger, { kind, at, date, sourceId, level }, sequence, unitCost) => {
  const entry = { sequence, kind, at, date, sourceId, level, unitCost, qty: ZERO, value: ZERO, residue: ZERO };
  ledger.entries.set(sequence, entry);
  return entry;
};

// An entry's net quantity is always wholly in the account of its last movement.
const accumulateMovement = (entry, { role, account, unitCost, qty, value, residue }) => {
  entry.account = account;
  entry.unitCost = unitCost;
  entry.qty = addBigs(entry.qty, qty);
  entry.value = addBigs(entry.value, value);
  entry.residue = addBigs(entry.residue, residue);
  if (role === "reversal") entry.isVoided = true;
};

/**
 * Builds the ledger of `item`. `history` is in posting order and holds at least the stored movements dated at or
 * after the events that will be applied. `postedMovements` collects the new ones.
 */
export const createLedger = (item, history = []) => {
  const ledger = {
    itemId: item.id,
    nodeId: item.nodeId,
    onHand: new Big(item.onHand),
    value: new Big(item.value),
    openingCost: item.openingCost,
    unitCost: item.unitCost,
    purchaseCost: item.purchaseCost,
    lastSequence: item.lastSequence,
    baselineSequence: item.baselineSequence,
    lastMovedAt: item.lastMovedAt,
    // Null until a count that is the item's latest is posted.
    lastCountAt: null,
    needsRecount: item.needsRecount,
    history,
    entries: new Map(),
    postedMovements: [],
  };
  for (const movement of history) {
    const { entrySequence, sequence, role, account, unitCost } = movement;
    const [qty, value, residue] = [movement.qty, movement.value, movement.residue].map((text) => new Big(text));
    const entry = ledger.entries.get(entrySequence) ?? addEntry(ledger, movement, sequence, unitCost);
    accumulateMovement(entry, { role, account, unitCost, qty, value, residue });
  }
  return ledger;
};

export const appendMovement = (ledger, entry, { role, account, qty, value, unitCost, residue = ZERO }) => {
  const { kind, at, date, sourceId, level, sequence: entrySequence } = entry;
  const sequence = ledger.lastSequence;
  const movement = {
    itemId: ledger.itemId,
    nodeId: ledger.nodeId,
    sequence,
    entrySequence,
    kind,
    at,
    date,
    sourceId,
    level,
    role,
    account,
    qty,
    unitCost,
    value,
    residue,
  };
  accumulateMovement(entry, movement);
  ledger.onHand = ledger.onHand.plus(qty);
  ledger.value = addBigs(ledger.value.plus(value), residue);
  if (!ledger.lastMovedAt || at > ledger.lastMovedAt) ledger.lastMovedAt = at;
  ledger.postedMovements.push(movement);
};

/** Appends the movements that bring the net figures of `entry` to `target`. Omitted figures keep their value. */
export const restateEntry = (ledger, entry, role, target) => {
  const { qty, account = entry.account, unitCost = entry.unitCost, residue = entry.residue } = target;
  const value = target.value ?? calculateValue(qty, unitCost);
  if (account !== entry.account && !entry.qty.eq(ZERO)) {
    const removal = { role, unitCost, account: entry.account, qty: entry.qty.neg(), value: entry.value.neg() };
    appendMovement(ledger, entry, removal);
  }
  appendMovement(ledger, entry, {
    role,
    unitCost,
    account,
    qty: subtractBigs(qty, entry.qty),
    value: subtractBigs(value, entry.value),
    residue: subtractBigs(residue, entry.residue),
  });
};

/** Adds to the last posted movement the residue that leaves the ledger's value at round(onHand * unitCost). */
export const reconcileValue = (ledger) => {
  const value = calculateValue(ledger.onHand, ledger.unitCost);
  if (value.eq(ledger.value)) return;
  const residue = value.minus(ledger.value);
  const movement = ledger.postedMovements.at(-1);
  const entry = ledger.entries.get(movement.entrySequence);
  movement.residue = movement.residue.plus(residue);
  entry.residue = entry.residue.plus(residue);
  ledger.value = value;
};

const compareByTime = (left, right) => left.at.getTime() - right.at.getTime() || left.sequence - right.sequence;

/** Lists the unvoided entries after `entry` in time order. Equal times go by posting order. */
export const listLaterEntries = (ledger, entry) =>
  [...ledger.entries.values()]
    .filter((other) => !other.isVoided && compareByTime(other, entry) > 0)
    .sort(compareByTime);
