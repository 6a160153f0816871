import assert from "node:assert/strict";
import { test } from "node:test";
import { previewCountLine, reviewCount, sortByShelf } from "#core/inventory/countReview.js";

const ITEM = { id: "kale", onHand: "100", unitCost: "2", parLevel: "20", lastCountAt: "2027-01-01T00:00:00.000Z" };

const listOutlierFlags = (item, quantities) => quantities.map((counted) => previewCountLine(item, counted).isOutlier);

test("a loss is an outlier from 80% of the expected quantity", () => {
  assert.deepEqual(listOutlierFlags(ITEM, ["21", "20", "19"]), [false, true, true]);
});

test("a gain is an outlier from 25% of the expected quantity", () => {
  assert.deepEqual(listOutlierFlags(ITEM, ["124", "125", "126"]), [false, true, true]);
});

test("a variance worth less than 10.00 is never an outlier", () => {
  assert.deepEqual(listOutlierFlags({ ...ITEM, unitCost: "0.09" }, ["0"]), [false]);
});

test("the surplus of an item's first count is previewed as opening stock", () => {
  const { isOpeningStock, value } = previewCountLine({ ...ITEM, onHand: "0", lastCountAt: null }, "30");
  assert.deepEqual([isOpeningStock, value], [true, "0.00"]);
});

test("a review lists the items whose entry is not a quantity", () => {
  assert.deepEqual(reviewCount([ITEM], new Map([[ITEM.id, { counted: "-3" }]])).invalidItems, [ITEM]);
});

test("items sort by storage area and shelf order, with unplaced ones last", () => {
  const items = [
    { id: "no area", storageArea: "", shelfOrder: 1 },
    { id: "no shelf", storageArea: "Cooler", shelfOrder: null },
    { id: "second", storageArea: "Cooler", shelfOrder: 10 },
    { id: "first", storageArea: "Cooler", shelfOrder: 2 },
  ];
  assert.deepEqual(
    sortByShelf(items).map((item) => item.id),
    ["first", "second", "no shelf", "no area"],
  );
});
