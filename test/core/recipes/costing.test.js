import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { costLine, summarizeCost } from "#core/recipes/costing.js";
import { convertQuantity, listCompatibleUnits } from "#core/recipes/units.js";

const CONVERSIONS = [
  ["6", "oz", "lb", "0.375"],
  ["1", "LBS.", "g", "453.59237"],
  ["250", "gramos", "Kilo", "0.25"],
  ["3", "tsp", "tbsp", "1"],
  ["16", "cups", "gallon", "1"],
  ["32", "oz", "qt", "1"],
  ["1", "Fl. Oz.", "ml", "29.5735295625"],
  ["6", "ea", "dozen", "0.5"],
  ["2", "Bunches", "bunch", "2"],
];

for (const [qty, fromUnit, toUnit, expected] of CONVERSIONS) {
  test(`${qty} ${fromUnit} is ${expected} ${toUnit}`, () => {
    assert.equal(convertQuantity(qty, fromUnit, toUnit).toFixed(), expected);
  });
}

for (const [fromUnit, toUnit] of [
  ["cup", "lb"],
  ["cup", "oz"],
  ["each", "case"],
  ["slice", "loaf"],
  ["g", "l"],
]) {
  test(`${fromUnit} does not convert to ${toUnit}`, () => {
    assert.equal(convertQuantity("1", fromUnit, toUnit), null);
  });
}

test("converting there and back gives the original quantity", () => {
  const unit = fc.constantFrom(...["lb", "gal", "each"].flatMap(listCompatibleUnits));
  const property = fc.property(fc.integer({ min: 1, max: 1e6 }), unit, unit, (qty, fromUnit, toUnit) => {
    fc.pre(convertQuantity(1, fromUnit, toUnit) !== null && convertQuantity(1, toUnit, fromUnit) !== null);
    const restoredQty = convertQuantity(convertQuantity(qty, fromUnit, toUnit), toUnit, fromUnit);
    assert.equal(restoredQty.round(10).toNumber(), qty);
  });
  fc.assert(property, { seed: 1 });
});

test("an exact half cent rounds up after a conversion with a repeating quotient", () => {
  const { cost } = costLine({ qty: "1", unit: "each" }, { name: "Eggs", unit: "dozen", unitCost: "3.30" });

  assert.equal(cost, "0.28");
});

test("the plate cost is the sum of the rounded lines", () => {
  const line = costLine({ qty: "1", unit: "each" }, { name: "Napkin", unit: "each", unitCost: "0.005" });

  assert.equal(summarizeCost([line, line], { price: null, yieldQty: "1" }).plateCost, "0.02");
});

test("a line's own conversion is not applied to another stock unit", () => {
  const line = { qty: "3", unit: "slice", unitsPer: "600", perUnit: "case" };
  const { cost, issue } = costLine(line, { name: "Pickles", unit: "jar", unitCost: "4.00" });

  assert.deepEqual([cost, issue], [null, "unitMismatch"]);
});
