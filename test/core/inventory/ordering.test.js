import assert from "node:assert/strict";
import { test } from "node:test";
import { calculateOrderQty, findNextDeliveryDate, subtractOnOrder } from "#core/inventory/ordering.js";

const WEDNESDAY = "2027-01-06";

test("a need that is exactly whole in decimals is not rounded up further", () => {
  assert.equal(calculateOrderQty({ parLevel: "1.1", forecastUsage: "2.2", onHand: "0.3" }).qty, "3.0000");
});

test("a fractional need is rounded up to a whole unit", () => {
  assert.equal(calculateOrderQty({ parLevel: "3", forecastUsage: "0.0001", onHand: "0" }).qty, "4.0000");
});

test("negative stock counts as zero", () => {
  assert.equal(calculateOrderQty({ parLevel: "10", forecastUsage: "0", onHand: "-4" }).qty, "10.0000");
});

test("stock above the need orders nothing", () => {
  assert.equal(calculateOrderQty({ parLevel: "10", forecastUsage: "2", onHand: "30", packSize: "24" }).packCount, 0);
});

test("subtracting what is on order rounds up to whole packs again", () => {
  assert.equal(subtractOnOrder({ qty: "60", onOrder: "30", packSize: "24" }).orderQty, "48.0000");
});

test("with no supplier the next delivery is tomorrow", () => {
  assert.equal(findNextDeliveryDate(WEDNESDAY), "2027-01-07");
});

test("a delivery day inside the lead time is skipped", () => {
  assert.equal(findNextDeliveryDate(WEDNESDAY, { leadDays: 2, deliveryWeekdays: [1, 4] }), "2027-01-11");
});
