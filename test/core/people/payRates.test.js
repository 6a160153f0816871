import assert from "node:assert/strict";
import { test } from "node:test";
import { findPayRate } from "#core/people/payRates.js";

const RATES = [
  { effectiveDate: "2026-01-01", nodeId: null, rate: "12.00" },
  { effectiveDate: "2026-03-01", nodeId: "airport", rate: "20.00" },
  { effectiveDate: "2026-06-01", nodeId: null, rate: "14.00" },
];

const CASES = [
  ["the first rate covers earlier work", "2025-12-31", "home", "12.00"],
  ["a raise does not apply on the day before its date", "2026-05-31", "home", "12.00"],
  ["a raise applies on its date", "2026-06-01", "home", "14.00"],
  ["a restaurant's rate does not apply before its date", "2026-02-28", "airport", "12.00"],
  ["a restaurant's rate overrides a later general rate", "2026-07-01", "airport", "20.00"],
];

for (const [name, date, nodeId, expectedRate] of CASES) {
  test(name, () => assert.equal(findPayRate(RATES, { date, nodeId }), expectedRate));
}

test("another restaurant's rate is never used", () => {
  assert.equal(findPayRate([RATES[1]], { date: "2026-07-01", nodeId: "home" }), null);
});
