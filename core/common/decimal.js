import Big from "big.js";

// Big.roundHalfUp rounds ties away from zero. Rounding before toFixed avoids "-0.00".
const roundTo = (value, scale) => new Big(value).round(scale, Big.roundHalfUp).toFixed(scale);

export const roundAmount = (value) => roundTo(value, 2);

export const roundQuantity = (value) => roundTo(value, 4);

export const roundRate = (value) => roundTo(value, 6);

/** Returns the exact sum of `values` as a Big. */
export const sumDecimals = (values) => values.reduce((total, value) => total.plus(value), new Big(0));

/** Returns numerator / denominator * 100 with 2 decimals, or null when `denominator` is not positive. */
export const calculatePercent = (numerator, denominator) =>
  new Big(denominator).gt(0) ? roundAmount(new Big(numerator).times(100).div(denominator)) : null;

/** Converts keypad input ("3,5", "−5", ".5") to a decimal string. Other input is returned for the schema to reject. */
export const normalizeTypedDecimal = (text) => text.trim().replace("−", "-").replace(",", ".");
