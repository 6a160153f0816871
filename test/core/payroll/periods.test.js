import assert from "node:assert/strict";
import { test } from "node:test";
import { listPayPeriods } from "#core/payroll/periods.js";

test("the last half month is the previous month's second half through the 15th", () => {
  assert.deepEqual(listPayPeriods("2028-03-15", 1).lastHalfMonth, { from: "2028-02-16", to: "2028-02-29" });
});

test("the last half month is this month's first half from the 16th", () => {
  assert.deepEqual(listPayPeriods("2028-03-16", 1).lastHalfMonth, { from: "2028-03-01", to: "2028-03-15" });
});

test("the last two weeks follow the workweek's first day", () => {
  assert.deepEqual(listPayPeriods("2027-01-08", 0).lastTwoWeeks, { from: "2026-12-20", to: "2027-01-02" });
});
