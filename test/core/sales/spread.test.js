import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { roundAmount, sumDecimals } from "#core/common/decimal.js";
import { summarizeMonth } from "#core/sales/month.js";
import { listOpenMinutes, spreadAmount } from "#core/sales/spread.js";

test("the parts of a spread add up to the amount", () => {
  const weights = fc.array(fc.nat(1e9), { minLength: 24, maxLength: 24 }).filter((values) => values.some(Boolean));
  const property = fc.property(fc.integer({ min: -1e11, max: 1e11 }), weights, (cents, values) => {
    const amount = (cents / 100).toFixed(2);
    assert.equal(roundAmount(sumDecimals(spreadAmount(amount, values))), amount);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test("opening hours may cross midnight and start within an hour", () => {
  const minutes = listOpenMinutes({ opensAt: "22:30", closesAt: "01:00" });
  assert.deepEqual([minutes[21], minutes[22], minutes[23], minutes[0], minutes[1]], [0, 30, 60, 60, 0]);
});

test("today and later days are not missing from a month", () => {
  const days = [
    { date: "2026-12-31", sales: "5.00" },
    { date: "2027-01-02", sales: "10.50" },
  ];
  assert.deepEqual(summarizeMonth(days, { month: "2027-01-01", today: "2027-01-04" }), {
    days: [days[1]],
    total: "10.50",
    missingDates: ["2027-01-01", "2027-01-03"],
  });
});
