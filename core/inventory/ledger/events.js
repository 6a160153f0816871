import Big from "big.js";
import { divideToRate, roundRate, subtractBigs, sumDecimals, ZERO } from "../../common/decimal.js";
import {
  addEntry,
  calculateValue,
  INBOUND_KINDS,
  LEVEL_KINDS,
  listLaterEntries,
  reconcileValue,
  restateEntry,
} from "./state.js";

/**
 * @typedef {object} StockEvent
 * @property {string} kind A movement kind.
 * @property {Date} at
 * @property {string} date The business date of `at`.
 * @property {string} sourceId The record that caused the event.
 * @property {string} [level] For LEVEL_KINDS: the on-hand quantity at `at`.
 * @property {string} [qty] For waste, receipts and transfers: the unsigned quantity.
 * @property {string} [unitCost] For INBOUND_KINDS and revaluations.
 */

const FIXED_ACCOUNTS = {
  receipt: "received",
  waste: "waste",
  transferIn: "transferIn",
  transferOut: "transferOut",
  transferReturn: "transferOut",
  revaluation: "opening",
  removal: "opening",
};

const selectAccount = (ledger, entry, qty) => {
  const isBaselineSurplus = entry.sequence === ledger.baselineSequence && qty.gt(ZERO);
  return FIXED_ACCOUNTS[entry.kind] ?? (isBaselineSurplus ? "opening" : "variance");
};

const findLevelEntry = (entries) => entries.find((entry) => LEVEL_KINDS.includes(entry.kind));

/** Corrects `levelEntry` for an earlier change of `changedQty`, so that on-hand stays at its level. */
const offsetAtLevel = (ledger, levelEntry, changedQty) => {
  const qty = levelEntry.qty.minus(changedQty);
  const account = selectAccount(ledger, levelEntry, qty);
  if (changedQty.eq(ZERO) && account === levelEntry.account) return;
  restateEntry(ledger, levelEntry, "correction", { qty, account });
};

const moveAverageCost = (ledger, { kind, unitCost }, qty) => {
  const { onHand } = ledger;
  const totalValue = onHand.times(ledger.unitCost).plus(qty.times(unitCost));
  ledger.unitCost = onHand.gt(ZERO) ? divideToRate(totalValue, onHand.plus(qty)) : roundRate(unitCost);
  const isPurchase = kind === "receipt" && ZERO.lt(unitCost);
  if (isPurchase || ZERO.eq(ledger.purchaseCost)) ledger.purchaseCost = unitCost;
};

const trackLevelEntry = (ledger, entry, nextLevelEntry) => {
  if (!ledger.baselineSequence || ledger.baselineSequence === nextLevelEntry?.sequence) {
    ledger.baselineSequence = entry.sequence;
  }
  if (!nextLevelEntry) {
    ledger.lastCountAt = entry.at;
    ledger.needsRecount = false;
  }
};

const calculateSignedQty = (ledger, event, laterEntries) => {
  if (LEVEL_KINDS.includes(event.kind)) {
    const expected = subtractBigs(ledger.onHand, sumDecimals(laterEntries.map((entry) => entry.qty)));
    return new Big(event.level).minus(expected);
  }
  return INBOUND_KINDS.includes(event.kind) ? new Big(event.qty) : ZERO.minus(event.qty);
};

const postRevaluation = (ledger, entry) => {
  ledger.unitCost = entry.unitCost;
  ledger.purchaseCost = entry.unitCost;
  const value = calculateValue(ledger.onHand, entry.unitCost).minus(ledger.value);
  restateEntry(ledger, entry, "original", { account: FIXED_ACCOUNTS.revaluation, qty: ZERO, value });
};

const postQuantity = (ledger, entry, event) => {
  const laterEntries = listLaterEntries(ledger, entry);
  const nextLevelEntry = findLevelEntry(laterEntries);
  const qty = calculateSignedQty(ledger, event, laterEntries);
  if (LEVEL_KINDS.includes(event.kind)) trackLevelEntry(ledger, entry, nextLevelEntry);
  if (INBOUND_KINDS.includes(event.kind)) moveAverageCost(ledger, event, qty);
  restateEntry(ledger, entry, "original", { qty, account: selectAccount(ledger, entry, qty) });
  if (nextLevelEntry) offsetAtLevel(ledger, nextLevelEntry, qty);
  if (ledger.onHand.lt(ZERO)) ledger.needsRecount = true;
  reconcileValue(ledger);
};

/** Posts the StockEvent `event` as posting number `ledger.lastSequence`, and returns its entry. */
export const postEvent = (ledger, event) => {
  const entry = addEntry(ledger, event, ledger.lastSequence, event.unitCost ?? ledger.unitCost);
  if (event.kind === "revaluation") postRevaluation(ledger, entry);
  else postQuantity(ledger, entry, event);
  return entry;
};

/** Reverses `entry` and its corrections at its original time. An inbound entry needs a replay instead. */
export const reverseEntry = (ledger, entry) => {
  const nextLevelEntry = findLevelEntry(listLaterEntries(ledger, entry));
  const changedQty = entry.qty.neg();
  if (entry.sequence === ledger.baselineSequence) ledger.baselineSequence = nextLevelEntry?.sequence ?? null;
  restateEntry(ledger, entry, "reversal", { qty: ZERO });
  if (nextLevelEntry) offsetAtLevel(ledger, nextLevelEntry, changedQty);
  ledger.needsRecount = ledger.onHand.lt(ZERO);
  reconcileValue(ledger);
};
