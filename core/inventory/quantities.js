import Big from "big.js";
import { divideToRate, roundAmount, roundQuantity, roundRate } from "../common/decimal.js";
import { quantityField, rateField } from "../common/fields.js";
import { calculateLineValue, sumAmounts } from "./lines.js";

/** Whether typed `text` is a complete, valid quantity. */
export const isQuantity = (text) => Boolean(text) && quantityField.isValidSync(text);

export const isRate = (text) => Boolean(text) && rateField.isValidSync(text);

export const exceedsOnHand = (qty, item) => new Big(qty).gt(item.onHand);

export const isBelowPar = (item) => Number(item.onHand) < Number(item.parLevel);

/** Drops trailing zeros for an input field: "8.5000" becomes "8.5". A blank value stays null. */
export const trimDecimal = (value) => (value ? new Big(value).toFixed() : null);

export const subtractQuantity = (minuend, subtrahend) => roundQuantity(new Big(minuend).minus(subtrahend));

/** Adds `step` to typed `text`, which counts as zero unless it is a quantity. The result is never negative. */
export const stepQuantity = (text, step) => {
  const result = new Big(isQuantity(text) ? text : 0).plus(step);
  return result.lt(0) ? "0" : result.toFixed();
};

/** Splits `qty` into whole `packs` and loose `units`. */
export const splitPacks = (qty, packSize) => {
  const units = new Big(qty).mod(packSize);
  return { packs: new Big(qty).minus(units).div(packSize).toFixed(), units: units.toFixed() };
};

/** The inverse of splitPacks for typed input. Two blanks give null, and an invalid part is returned unchanged. */
export const joinPacks = ({ packs, units }, packSize) => {
  if (!packs) return units ?? null;
  const invalidPart = [packs, units].find((part) => part && !isQuantity(part));
  return invalidPart ?? trimDecimal(roundQuantity(new Big(packs).times(packSize).plus(units ?? 0)));
};

export const calculateUnitPrice = (packPrice, packSize) => trimDecimal(divideToRate(packPrice, packSize));

/** Returns the price in cents that gives `unitCost` back, if there is one: 1.165833 * 12 is 13.99. */
export const calculatePackPrice = (unitCost, packSize) => {
  const exactPrice = new Big(unitCost).times(packSize);
  const isReversible = new Big(calculateUnitPrice(roundAmount(exactPrice), packSize)).eq(unitCost);
  return isReversible ? roundAmount(exactPrice) : trimDecimal(roundRate(exactPrice));
};

/** Formats a unit cost for an input field, with at least two decimals. */
export const trimRate = (unitCost) => calculatePackPrice(unitCost, 1);

/** Returns `qty` in packs, or null when four decimals cannot hold that number exactly. */
export const countPacks = (qty, packSize) => {
  const packs = new Big(qty).div(packSize).round(4);
  return packs.times(packSize).eq(qty) ? packs.toFixed() : null;
};

/** Converts a typed `{ qty, unitCost, packSize }` from stock units to packs. What does not convert becomes blank. */
export const convertLineToPacks = (line) => ({
  ...line,
  isInPacks: true,
  qty: isQuantity(line.qty) ? countPacks(line.qty, line.packSize) : null,
  unitCost: isRate(line.unitCost) ? calculatePackPrice(line.unitCost, line.packSize) : null,
});

export const convertLineToUnits = (line) => ({
  ...line,
  isInPacks: false,
  qty: joinPacks({ packs: line.qty }, line.packSize),
  unitCost: isRate(line.unitCost) ? trimRate(calculateUnitPrice(line.unitCost, line.packSize)) : null,
});

export const getLineInUnits = (line) => (line.isInPacks ? convertLineToUnits(line) : line);

/** Sums the values of those typed delivery lines that are complete. */
export const sumDeliveryLines = (lines) =>
  sumAmounts(
    lines
      .map(getLineInUnits)
      .filter(({ qty, unitCost }) => isQuantity(qty) && isRate(unitCost))
      .map(({ qty, unitCost }) => ({ value: calculateLineValue(qty, unitCost) })),
  );
