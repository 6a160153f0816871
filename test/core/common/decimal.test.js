import assert from "node:assert/strict";
import { test } from "node:test";
import { calculatePercent, divideToRate, roundAmount } from "#core/common/decimal.js";

test("amounts round half away from zero", () => {
  assert.deepEqual(["1.005", "-1.005", "2.674999"].map(roundAmount), ["1.01", "-1.01", "2.67"]);
});

test("a negative amount that rounds to zero has no sign", () => {
  assert.equal(roundAmount("-0.004"), "0.00");
});

test("a quotient rounds half away from zero to six places", () => {
  const quotients = [divideToRate("2", "3"), divideToRate("0.000001", "2"), divideToRate("-0.000001", "2")];

  assert.deepEqual(quotients, ["0.666667", "0.000001", "-0.000001"]);
});

test("a percentage of no sales is null", () => {
  assert.equal(calculatePercent("10", "0"), null);
});
