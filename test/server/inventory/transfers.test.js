import assert from "node:assert/strict";
import { test } from "node:test";
import { createStockClient, startStockServer } from "./stockClient.js";

const { createRestaurant } = await startStockServer();

/** The sender holds 7 at 2.00. */
const createRestaurantPair = async () => {
  const owner = await createRestaurant();
  const sender = await owner.addStaff("manager");
  const receiver = await owner.addRestaurant();
  const item = await sender.createItem({ onHand: 7 });
  return { owner, sender, receiver, item, sendQty: (qty) => sender.sendTransfer(item, qty, receiver.nodeId) };
};

test("a transfer above the quantity on hand names the item and the shortage", async () => {
  const { sendQty } = await createRestaurantPair();

  await assert.rejects(sendQty(9), { status: 422, code: "insufficient_stock", itemName: "Tomatoes", missingQty: "2" });
});

test("of two simultaneous transfers that together exceed the stock, one is refused", async () => {
  const { sendQty } = await createRestaurantPair();
  const results = await Promise.allSettled([sendQty(5), sendQty(5)]);

  assert.deepEqual(results.map((result) => result.value?.status ?? result.reason.code).sort(), [
    "insufficient_stock",
    "pending",
  ]);
});

test("sending and validating answer with the transfer as it reads back", async () => {
  const { sender, receiver, sendQty } = await createRestaurantPair();
  const sent = await sendQty(5);
  assert.deepEqual(sent, await sender.get(`/transfers/${sent.id}`));

  assert.deepEqual(await receiver.validateTransfer(sent, 4), await sender.get(`/transfers/${sent.id}`));
});

test("a refused transfer sends no notice", async () => {
  const { receiver, sendQty } = await createRestaurantPair();
  await assert.rejects(sendQty(9), { status: 422 });

  assert.deepEqual((await receiver.get("/notices")).data, []);
});

test("two lines of one item are checked as their sum", async () => {
  const { sender, receiver, item } = await createRestaurantPair();
  const line = { itemId: item.id, sentQty: 4 };
  const body = { fromNodeId: sender.nodeId, toNodeId: receiver.nodeId, lines: [line, line] };

  await assert.rejects(sender.post("/transfers", body), { code: "insufficient_stock" });
});

test("simultaneous validations of an item that the receiver lacks create it once", async () => {
  const { receiver, sendQty } = await createRestaurantPair();
  const transfers = [await sendQty(3), await sendQty(3)];
  await Promise.all(transfers.map((transfer) => receiver.validateTransfer(transfer, 3)));

  assert.deepEqual(
    (await receiver.listItems()).map((item) => item.onHand),
    ["6.0000"],
  );
});

test("a refused validation creates no item at the receiver", async () => {
  const { receiver, sendQty } = await createRestaurantPair();
  await assert.rejects(receiver.validateTransfer(await sendQty(5), 6), { status: 422 });

  assert.deepEqual(await receiver.listItems(), []);
});

test("more than was sent cannot be received", async () => {
  const { receiver, sendQty } = await createRestaurantPair();

  await assert.rejects(receiver.validateTransfer(await sendQty(5), 6), {
    errors: { "lines[0].receivedQty": { code: "too_large", max: "5" } },
  });
});

test("a shortfall is deducted once and shown as a loss at both ends", async () => {
  const { sender, receiver, item, sendQty } = await createRestaurantPair();
  const { status, lines } = await receiver.validateTransfer(await sendQty(5), 4);

  assert.deepEqual([status, lines[0].lossQty], ["completed", "1.0000"]);
  assert.deepEqual([await sender.readOnHand(item), (await receiver.listItems())[0].onHand], [2, "4.0000"]);
  for (const end of [sender, receiver]) assert.equal((await end.readReport("transfer-loss")).total, "2.00");
});

test("after transfers, the shortfall is the sender's cost only", async () => {
  const { sender, receiver, sendQty } = await createRestaurantPair();
  await receiver.validateTransfer(await sendQty(5), 4);

  assert.equal((await sender.readReport("food-cost")).foodCostAfterTransfers, "2.00");
  assert.equal((await receiver.readReport("food-cost")).foodCostAfterTransfers, "0.00");
});

test("a transfer arrives at the sender's cost", async () => {
  const { receiver, sendQty } = await createRestaurantPair();
  const item = await receiver.createItem({ onHand: 5, unitCost: 4 });
  await receiver.validateTransfer(await sendQty(5), 5);

  assert.equal((await receiver.readItem(item)).unitCost, "3.000000");
});

test("rejecting returns the stock, also after the sender has counted", async () => {
  const { sender, receiver, item, sendQty } = await createRestaurantPair();
  const transfer = await sendQty(5);
  await sender.submitCount(item, 2);
  await receiver.post(`/transfers/${transfer.id}/reject`, { nodeId: receiver.nodeId, reason: "Not needed" });

  assert.equal(await sender.readOnHand(item), 7);
});

test("the sender's manager cannot validate", async () => {
  const { sender, receiver, sendQty } = await createRestaurantPair();
  const transfer = await sendQty(5);

  await assert.rejects(sender.validateTransfer(transfer, 5), { status: 403, code: "not_receiving_restaurant" });
  await assert.rejects(createStockClient(sender, receiver.nodeId).validateTransfer(transfer, 5), {
    code: "out_of_scope",
  });
});

test("a transfer validated by its sender is marked in the audit trail", async () => {
  const { owner, receiver, item } = await createRestaurantPair();
  const transfer = await owner.sendTransfer(item, 5, receiver.nodeId);
  await createStockClient(owner, receiver.nodeId).validateTransfer(transfer, 5);

  assert.equal((await owner.get("/audit-entries")).data[0].action, "validateOwn");
});

test("a third restaurant cannot read the transfer", async () => {
  const { owner, sendQty } = await createRestaurantPair();
  const outsider = await owner.addRestaurant({ name: "Third Street" });

  await assert.rejects(outsider.get(`/transfers/${(await sendQty(5)).id}`), { status: 403 });
  assert.deepEqual((await outsider.get("/transfers")).data, []);
});

test("the receiver has a notice until the transfer is settled", async () => {
  const { receiver, sendQty } = await createRestaurantPair();
  const transfer = await sendQty(5);
  assert.equal((await receiver.get("/notices")).unreadCount, 1);

  await receiver.validateTransfer(transfer, 5);
  assert.equal((await receiver.get("/notices")).unreadCount, 0);
});

test("voiding a completed transfer needs both ends in scope, and restores both", async () => {
  const { owner, sender, receiver, item, sendQty } = await createRestaurantPair();
  const transfer = await receiver.validateTransfer(await sendQty(5), 4);
  await assert.rejects(sender.voidRecord("transfers", transfer), { status: 403 });
  await owner.voidRecord("transfers", transfer);

  assert.deepEqual([await sender.readOnHand(item), (await receiver.listItems())[0].onHand], [7, "0.0000"]);
});

test("voiding a mistyped receipt also restates the restaurant that the stock was sent to", async () => {
  const { sender, receiver, item, sendQty } = await createRestaurantPair();
  const receipt = await sender.receiveItem(item, 7, 200);
  await receiver.validateTransfer(await sendQty(5), 4);
  await receiver.logWaste((await receiver.listItems())[0], 1);
  await sender.voidRecord("orders", receipt);

  const { closingValue, transfersIn, waste } = await receiver.readReport("food-cost");
  assert.deepEqual([closingValue, transfersIn, waste], ["6.00", "8.00", "2.00"]);
  assert.equal((await sender.readReport("transfer-loss")).total, "2.00");
});
