import Big from "big.js";

export const ZERO = new Big(0);

const RATE_SCALE = 6;

// big.js divides to as many places as its constructor is set to, 20 by default.
const RateBig = Object.assign(Big(), { DP: RATE_SCALE, RM: Big.roundHalfUp });

// Big.roundHalfUp rounds ties away from zero. toFixed keeps the sign of a value that rounds to zero.
const roundTo = (value, scale) => {
  const text = new Big(value).toFixed(scale, Big.roundHalfUp);
  return text.startsWith("-0.0") && Number(text) === 0 ? text.slice(1) : text;
};

export const roundAmount = (value) => roundTo(value, 2);

export const roundQuantity = (value) => roundTo(value, 4);

export const roundRate = (value) => roundTo(value, RATE_SCALE);

/** Returns `amount` / `qty` as roundRate does. */
export const divideToRate = (amount, qty) => roundRate(new RateBig(amount).div(qty));

/** Adds two Bigs. big.js copies an operand even to add zero, which most of a ledger's additions do. */
export const addBigs = (left, right) => {
  if (left === ZERO) return right;
  return right === ZERO ? left : left.plus(right);
};

export const subtractBigs = (left, right) => (right === ZERO ? left : left.minus(right));

/** Returns the exact sum of `values` as a Big. */
export const sumDecimals = (values) => values.reduce((total, value) => addBigs(total, new Big(value)), ZERO);

/** Returns numerator / denominator * 100 with 2 decimals, or null when `denominator` is not positive. */
export const calculatePercent = (numerator, denominator) =>
  new Big(denominator).gt(0) ? roundAmount(new Big(numerator).times(100).div(denominator)) : null;

/** Converts keypad input ("3,5", "−5", ".5") to a decimal string. Other input is returned for the schema to reject. */
export const normalizeTypedDecimal = (text) => text.trim().replace("−", "-").replace(",", ".");
