import assert from "node:assert/strict";
import { test } from "node:test";
import { buildEditableLine } from "#core/inventory/ordering.js";
import {
  calculatePackPrice,
  convertLineToPacks,
  joinPacks,
  splitPacks,
  stepQuantity,
  sumDeliveryLines,
} from "#core/inventory/quantities.js";

const SUGGESTION = { itemId: "cola", qty: "60", onOrder: "0", packSize: "24", unitCost: "0.5" };

test("packs and loose units join to stock units", () => {
  assert.equal(joinPacks({ packs: "2", units: "5" }, "24"), "53");
});

test("blank packs and units stay blank instead of becoming zero", () => {
  assert.equal(joinPacks({ packs: null, units: null }, "24"), null);
});

test("a quantity splits into whole packs and a decimal remainder", () => {
  assert.deepEqual(splitPacks("5.3", "2.5"), { packs: "2", units: "0.3" });
});

test("a step never goes below zero", () => {
  assert.equal(stepQuantity("3", -10), "0");
});

test("a unit cost that came from a pack price gives that price back", () => {
  assert.equal(calculatePackPrice("1.165833", "12"), "13.99");
});

test("a quantity that is no exact number of packs is left blank instead of rounded", () => {
  assert.equal(convertLineToPacks({ qty: "20", unitCost: "1", packSize: "24" }).qty, null);
});

test("a delivery typed in packs totals to the invoice", () => {
  assert.equal(sumDeliveryLines([{ isInPacks: true, qty: "2", unitCost: "13.99", packSize: "12" }]), "27.98");
});

test("an order line typed in packs orders stock units", () => {
  assert.equal(buildEditableLine(SUGGESTION, "72", "4").qty, "96");
});

test("a draft's quantity that is no exact number of packs is kept, in stock units", () => {
  const { isInPacks, qty } = buildEditableLine(SUGGESTION, "20.0000");
  assert.deepEqual([isInPacks, qty], [false, "20"]);
});
