import assert from "node:assert/strict";
import { test } from "node:test";
import { getInstant, startStockServer } from "./stockClient.js";

const { server, createRestaurant } = await startStockServer();

test("two managers who receive one order at once add it to stock once", async () => {
  const stock = await createRestaurant();
  const item = await stock.createItem({ onHand: 7 });
  const path = `/orders/${(await stock.placeOrder(item, 12)).id}/receive`;
  const responses = await Promise.all(
    [stock, await stock.addStaff("manager")].map((user) => user.sendRequest("POST", path)),
  );

  assert.deepEqual(responses.map((response) => response.status).sort(), [200, 409]);
  assert.equal(await stock.readOnHand(item), 19);
});

test("receipts move the weighted average cost", async () => {
  const stock = await createRestaurant();
  const item = await stock.createItem({ onHand: 0 });
  await stock.receiveItem(item, 8, 10);
  await stock.receiveItem(item, 4, 16);
  await stock.logWaste(item, 10);

  const { unitCost, value } = await stock.readItem(item);
  assert.deepEqual([unitCost, value], ["12.000000", "24.00"]);
});

test("receiving into negative stock takes the new price", async () => {
  const stock = await createRestaurant();
  const item = await stock.createItem();
  await stock.logWaste(item, 12);
  await stock.receiveItem(item, 20, "3.30");

  const { onHand, unitCost } = await stock.readItem(item);
  assert.deepEqual([onHand, unitCost], ["18.0000", "3.300000"]);
});

test("voiding a mistyped receipt restates the waste that followed it", async () => {
  const stock = await createRestaurant();
  const item = await stock.createItem();
  const receipt = await stock.receiveItem(item, 10, 200);
  await stock.logWaste(item, 5);
  await stock.voidRecord("orders", receipt);

  const { onHand, value, purchaseCost } = await stock.readItem(item);
  assert.deepEqual([onHand, value, purchaseCost], ["5.0000", "10.00", "2.000000"]);
  assert.equal((await stock.readReport("waste")).total, "10.00");
  assert.equal((await stock.readReport("food-cost")).foodCost, "10.00");
});

test("a voided receipt leaves the price history", async () => {
  const stock = await createRestaurant();
  const item = await stock.createItem();
  await stock.receiveItem(item, 1, "2.10");
  await stock.voidRecord("orders", await stock.receiveItem(item, 1, 200));

  assert.deepEqual(
    (await stock.get(`/items/${item.id}/prices`)).data.map((row) => row.unitCost),
    ["2.100000"],
  );
});

test("an order can arrive short, repriced and with an extra item", async () => {
  const stock = await createRestaurant();
  const [ordered, missing, extra] = await Promise.all(
    ["Apples", "Kale", "Limes"].map((name) => stock.createItem({ name, onHand: 0 })),
  );
  const order = await stock.placeOrder(ordered, 12, {
    lines: [ordered, missing].map(({ id }) => ({ itemId: id, qty: 12 })),
  });
  const lines = [
    { itemId: ordered.id, qty: 10, unitCost: "2.50" },
    { itemId: extra.id, qty: 3 },
  ];

  assert.equal((await stock.post(`/orders/${order.id}/receive`, { lines })).total, "31.00");
  assert.deepEqual(
    (await stock.listItems()).map((item) => item.onHand),
    ["10.0000", "0.0000", "3.0000"],
  );
});

test("a receipt points out a price above the last one paid", async () => {
  const stock = await createRestaurant();
  const item = await stock.createItem();

  assert.equal((await stock.receiveItem(item, 10, "2.50")).priceRises[0].risePct, "25.00");
  assert.deepEqual((await stock.receiveItem(item, 10, "2.50")).priceRises, []);
});

test("a delivery cannot arrive in the future", async () => {
  const stock = await createRestaurant();
  const receipt = stock.receiveItem(await stock.createItem(), 1, 2, getInstant("13:00"));

  await assert.rejects(receipt, { errors: { at: { code: "in_future" } } });
});

test("a submitted order cannot be edited", async () => {
  const stock = await createRestaurant();
  const order = await stock.placeOrder(await stock.createItem(), 12);

  await assert.rejects(stock.patch(`/orders/${order.id}`, { note: "Back door" }), { status: 409, current: order });
});

const placeSupplierOrder = async (stock, email) => {
  const { id: supplierId } = await stock.post("/suppliers", { nodeId: stock.nodeId, name: "Green Farm", email });
  const item = await stock.createItem({ supplierId, productCode: "T-1", packName: "case", packSize: 24 });
  return stock.placeOrder(item, 48, { supplierId });
};

test("mailing an order queues it for the supplier, in packs", async () => {
  const stock = await createRestaurant();
  await stock.post(`/orders/${(await placeSupplierOrder(stock, "orders@farm.example")).id}/mail`);

  const { rows } = await server.pool.query(
    "SELECT payload FROM graphile_worker._private_jobs WHERE payload->>'to' = $1",
    ["orders@farm.example"],
  );
  assert.match(rows[0].payload.text, /- Tomatoes \[T-1\]: 2 × case \(24 lb\)/);
});

test("an order cannot be mailed to a supplier without an address", async () => {
  const stock = await createRestaurant();
  const order = await placeSupplierOrder(stock, null);

  await assert.rejects(stock.post(`/orders/${order.id}/mail`), { code: "supplier_email_missing" });
});

test("the order's file lists quantities and packs", async () => {
  const stock = await createRestaurant();
  const csv = await stock.get(`/orders/${(await placeSupplierOrder(stock, null)).id}/sheet.csv`);

  assert.equal(csv.split("\r\n")[1], "T-1,Tomatoes,48,lb,2,case (24 lb)");
});
