import assert from "node:assert/strict";
import { test } from "node:test";
import { getInstant, startStockServer } from "./stockClient.js";

const { createRestaurant } = await startStockServer();

test("unit costs keep enough decimals for pack prices", async () => {
  const stock = await createRestaurant();
  const cans = await stock.createItem({ name: "Cola", onHand: 24, unitCost: "1.165833" });
  const napkins = await stock.createItem({ name: "Napkins", onHand: 10000, unitCost: "0.00385" });

  assert.deepEqual([cans.value, napkins.value], ["27.98", "38.50"]);
});

test("restaurants that create the same item share its catalog entry", async () => {
  const stock = await createRestaurant();
  const item = await stock.createItem({ name: "Jalapeños" });
  const other = await (await stock.addRestaurant()).createItem({ name: "jalapenos" });

  assert.equal(other.catalogEntryId, item.catalogEntryId);
});

test("a restaurant cannot stock one item twice", async () => {
  const stock = await createRestaurant();
  await stock.createItem();

  await assert.rejects(stock.createItem(), { errors: { name: { code: "item_exists" } } });
});

test("a rename reaches every restaurant that stocks the item", async () => {
  const stock = await createRestaurant();
  const other = await (await stock.addRestaurant()).createItem();
  await stock.patch(`/items/${(await stock.createItem()).id}`, { name: "Roma tomatoes" });

  assert.equal((await stock.readItem(other)).name, "Roma tomatoes");
});

test("a manager cannot rename an item that another restaurant stocks", async () => {
  const stock = await createRestaurant();
  await stock.createItem();
  const manager = await stock.addRestaurant();
  const rename = manager.patch(`/items/${(await manager.createItem()).id}`, { name: "Roma tomatoes" });

  await assert.rejects(rename, { errors: { name: { code: "name_shared" } } });
});

test("the unit is fixed once the item has moved", async () => {
  const stock = await createRestaurant();
  const item = await stock.createItem({ onHand: 0 });
  assert.equal((await stock.patch(`/items/${item.id}`, { unit: "kg", unitCost: 4 })).unit, "kg");
  await stock.receiveItem(item, 1, 4);

  await assert.rejects(stock.patch(`/items/${item.id}`, { unit: "lb" }), { errors: { unit: { code: "unit_fixed" } } });
});

test("a revaluation adjusts opening value and not food cost", async () => {
  const stock = await createRestaurant();
  await stock.patch(`/items/${(await stock.createItem()).id}`, { unitCost: 3 });

  const { openingValue, closingValue, foodCost } = await stock.readReport("food-cost");
  assert.deepEqual([openingValue, closingValue, foodCost], ["30.00", "30.00", "0.00"]);
});

test("correcting the opening price restates later waste and counts", async () => {
  const stock = await createRestaurant();
  const item = await stock.createItem({ unitCost: 200 });
  await stock.logWaste(item, 1);
  await stock.submitCount(item, 7);
  await stock.post(`/items/${item.id}/correct-opening-cost`, { unitCost: 2 });

  const { openingValue, closingValue, waste, gainLoss } = await stock.readReport("food-cost");
  assert.deepEqual([openingValue, closingValue, waste, gainLoss], ["20.00", "14.00", "2.00", "-4.00"]);
});

test("voiding an item removes its stock without adding to food cost", async () => {
  const stock = await createRestaurant();
  await stock.voidRecord("items", await stock.createItem());

  const { closingValue, foodCost } = await stock.readReport("food-cost");
  assert.deepEqual([closingValue, foodCost, await stock.listItems()], ["0.00", "0.00", []]);
});

test("an item on an open order cannot be voided", async () => {
  const stock = await createRestaurant();
  const item = await stock.createItem();
  await stock.placeOrder(item, 5);

  await assert.rejects(stock.voidRecord("items", item), { status: 409, code: "item_in_use" });
});

test("an item on an open order keeps the unit that it was ordered in", async () => {
  const stock = await createRestaurant();
  const item = await stock.createItem({ onHand: 0 });
  await stock.placeOrder(item, 5);

  await assert.rejects(stock.patch(`/items/${item.id}`, { unit: "kg" }), { code: "item_in_use" });
});

test("an opening quantity cannot be dated in the future", async () => {
  const stock = await createRestaurant();

  await assert.rejects(stock.createItem({ at: getInstant("13:00") }), { errors: { at: { code: "in_future" } } });
});

test("copying a set-up brings items and suppliers but no stock", async () => {
  const stock = await createRestaurant();
  const supplier = await stock.post("/suppliers", { nodeId: stock.nodeId, name: "Green Farm", deliveryWeekdays: [2] });
  await stock.createItem({ supplierId: supplier.id, parLevel: 30 });
  const other = await stock.addRestaurant();
  await stock.post("/items/copy", { fromNodeId: stock.nodeId, toNodeId: other.nodeId });

  const [copy] = await other.listItems();
  assert.deepEqual([copy.onHand, copy.parLevel, copy.unitCost], ["0.0000", "30.0000", "2.000000"]);
  assert.deepEqual((await other.get(`/suppliers/${copy.supplierId}`)).deliveryWeekdays, [2]);
});

test("the shelf order numbers items as listed", async () => {
  const stock = await createRestaurant();
  const apples = await stock.createItem({ name: "Apples" });
  const limes = await stock.createItem({ name: "Limes" });
  await stock.post("/items/shelf-order", { nodeId: stock.nodeId, itemIds: [limes.id, apples.id] });

  assert.deepEqual(
    (await stock.listItems()).map((item) => item.shelfOrder),
    [2, 1],
  );
});
