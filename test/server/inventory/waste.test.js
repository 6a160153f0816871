import assert from "node:assert/strict";
import { test } from "node:test";
import { getInstant, startStockServer } from "./stockClient.js";

const { createRestaurant } = await startStockServer();

test("waste is deducted from stock at the unit cost", async () => {
  const stock = await createRestaurant();
  const item = await stock.createItem({ onHand: 8 });

  assert.equal((await stock.logWaste(item, 1)).cost, "2.00");
  assert.equal(await stock.readOnHand(item), 7);
});

test("the response to logging waste equals the stored entry", async () => {
  const stock = await createRestaurant();
  const entry = await stock.logWaste(await stock.createItem(), "1.5");

  assert.deepEqual(entry, await stock.get(`/waste-entries/${entry.id}`));
});

test("waste keeps its cost when the item's cost changes", async () => {
  const stock = await createRestaurant();
  const item = await stock.createItem();
  await stock.logWaste(item, 1);
  await stock.patch(`/items/${item.id}`, { unitCost: 3 });

  assert.equal((await stock.readReport("waste")).total, "2.00");
});

test("waste above the quantity on hand flags the item until it is counted", async () => {
  const stock = await createRestaurant();
  const item = await stock.createItem();
  await stock.logWaste(item, 12);
  await stock.receiveItem(item, 5, 2);
  assert.equal((await stock.readItem(item)).needsRecount, true);

  await stock.submitCount(item, 4);
  assert.equal((await stock.readItem(item)).needsRecount, false);
});

test("a device time more than five minutes ahead is taken as now and flagged", async () => {
  const stock = await createRestaurant();
  const { at, clockFlagged } = await stock.logWaste(await stock.createItem(), 1, getInstant("12:06"));

  assert.deepEqual([at, clockFlagged], [getInstant("12:00"), true]);
});

test("simultaneous entries all reach the ledger", async () => {
  const stock = await createRestaurant();
  const item = await stock.createItem();
  await Promise.all([1, 2, 3].map((qty) => stock.logWaste(item, qty)));

  assert.equal(await stock.readOnHand(item), 4);
});

test("two simultaneous voids return the stock once", async () => {
  const stock = await createRestaurant();
  const item = await stock.createItem();
  const waste = await stock.logWaste(item, 3);
  await Promise.allSettled([stock.voidRecord("waste-entries", waste), stock.voidRecord("waste-entries", waste)]);

  assert.equal(await stock.readOnHand(item), 10);
});

test("waste of a voided item is refused with the item's name", async () => {
  const stock = await createRestaurant();
  const item = await stock.createItem();
  await stock.voidRecord("items", item);

  await assert.rejects(stock.logWaste(item, 1), { status: 422, code: "item_voided", itemName: "Tomatoes" });
});

test("a manager cannot waste another restaurant's item under their own restaurant", async () => {
  const stock = await createRestaurant();
  const manager = await stock.addRestaurant();

  await assert.rejects(manager.logWaste(await stock.createItem(), 1), { status: 403, code: "out_of_scope" });
});
