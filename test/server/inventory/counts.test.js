import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { getInstant, startStockServer } from "./stockClient.js";

const { createRestaurant } = await startStockServer();

const createStockedRestaurant = async (values) => {
  const stock = await createRestaurant();
  const readGainLoss = async () => (await stock.readReport("gain-loss")).total;
  return { stock, item: await stock.createItem(values), readGainLoss };
};

test("a count sets the quantity on hand and reports its variance", async () => {
  const { stock, item } = await createStockedRestaurant();
  await stock.submitCount(item, 8);

  const { total, data } = await stock.readReport("gain-loss");
  assert.deepEqual([total, data[0].itemId, data[0].variance, data[0].value], ["-4.00", item.id, "-2.0000", "-4.00"]);
  assert.equal(await stock.readOnHand(item), 8);
});

test("a count that spans several posting batches sets every item and totals them all", async () => {
  const stock = await createRestaurant();
  const lines = [];
  for (let index = 0; index < 140; index += 1) {
    lines.push({ itemId: (await stock.createItem({ name: `Item ${index}`, onHand: 200 })).id, counted: index });
  }
  await stock.post(`/counts/${(await stock.post("/counts", { nodeId: stock.nodeId, lines })).id}/submit`);

  const onHandByItemId = new Map((await stock.listItems()).map((item) => [item.id, Number(item.onHand)]));
  assert.deepEqual(onHandByItemId, new Map(lines.map((line) => [line.itemId, line.counted])));
  assert.equal((await stock.readReport("gain-loss")).total, "-36540.00");
});

test("waste leaves the time of the last count as it is", async () => {
  const { stock, item } = await createStockedRestaurant();
  await stock.submitCount(item, 8, getInstant("10:00"));
  await stock.logWaste(item, 1);

  assert.equal((await stock.readItem(item)).lastCountAt, getInstant("10:00"));
});

test("waste that syncs after a later count corrects the report and leaves the locked count alone", async () => {
  const { stock, item, readGainLoss } = await createStockedRestaurant();
  const count = await stock.submitCount(item, 8, getInstant("10:00"));
  const waste = await stock.logWaste(item, 1, getInstant("09:00"));

  assert.deepEqual([await stock.readOnHand(item), waste.cost, await readGainLoss()], [8, "2.00", "-2.00"]);
  assert.equal((await stock.get(`/counts/${count.id}`)).total, "-4.00");
});

test("a count that syncs after a later delivery keeps that delivery", async () => {
  const { stock, item, readGainLoss } = await createStockedRestaurant();
  await stock.receiveItem(item, 12, 2, getInstant("10:00"));
  await stock.submitCount(item, 8, getInstant("09:00"));

  assert.deepEqual([await stock.readOnHand(item), await readGainLoss()], [20, "-4.00"]);
});

test("the second of two drafts opened together is measured against the first", async () => {
  const { stock, item } = await createStockedRestaurant();
  const drafts = [await stock.startCount(item, 8), await stock.startCount(item, 7)];
  const first = await stock.post(`/counts/${drafts[0].id}/submit`);
  const second = await stock.post(`/counts/${drafts[1].id}/submit`);

  assert.deepEqual([first.lines[0].variance, second.lines[0].variance], ["-2.0000", "-1.0000"]);
  assert.equal(await stock.readOnHand(item), 7);
});

for (const [name, indexes] of Object.entries({ oldest: [0, 1], newest: [1, 0] })) {
  test(`voiding two counts, the ${name} first, restores the opening stock`, async () => {
    const { stock, item, readGainLoss } = await createStockedRestaurant();
    const counts = [await stock.submitCount(item, 8), await stock.submitCount(item, 6)];
    for (const index of indexes) await stock.voidRecord("counts", counts[index]);

    const { onHand, lastCountAt } = await stock.readItem(item);
    assert.deepEqual([onHand, lastCountAt, await readGainLoss()], ["10.0000", getInstant("06:00"), "0.00"]);
  });
}

test("a first count's shortfall is a loss", async () => {
  const { stock, item, readGainLoss } = await createStockedRestaurant({ onHand: 0 });
  await stock.receiveItem(item, 10, 2);
  await stock.submitCount(item, 8);

  assert.equal(await readGainLoss(), "-4.00");
});

test("a first count's surplus is opening value and not a gain", async () => {
  const { stock, item } = await createStockedRestaurant({ onHand: 0 });
  await stock.submitCount(item, 8);

  const { openingValue, gainLoss, foodCost } = await stock.readReport("food-cost");
  assert.deepEqual([openingValue, gainLoss, foodCost], ["16.00", "0.00", "0.00"]);
});

test("voiding the first count makes the next one the baseline", async () => {
  const { stock, item } = await createStockedRestaurant({ onHand: 0 });
  const first = await stock.submitCount(item, 80);
  await stock.submitCount(item, 8);
  await stock.voidRecord("counts", first);

  const { openingValue, gainLoss } = await stock.readReport("food-cost");
  assert.deepEqual([openingValue, gainLoss], ["16.00", "0.00"]);
});

test("a blank line leaves its item uncounted", async () => {
  const { stock, item } = await createStockedRestaurant();
  const other = await stock.createItem({ name: "Limes" });
  const draft = await stock.startCount(item, null);
  await stock.post(`/counts/${draft.id}/submit`, { lines: [{ itemId: other.id, counted: 0 }] });

  assert.deepEqual([await stock.readOnHand(item), await stock.readOnHand(other)], [10, 0]);
});

test("two people's lines merge into one draft", async () => {
  const { stock, item } = await createStockedRestaurant();
  const other = await stock.createItem({ name: "Limes" });
  const manager = await stock.addStaff("manager");
  const draft = { id: randomUUID(), nodeId: stock.nodeId };
  await Promise.all([
    stock.post("/counts/sync", { ...draft, lines: [{ itemId: item.id, counted: 8 }] }),
    manager.post("/counts/sync", { ...draft, lines: [{ itemId: other.id, counted: 3 }] }),
  ]);

  assert.equal((await manager.post("/counts/sync", { ...draft, submit: true })).total, "-18.00");
});

test("of two entries for one line, the later device time wins", async () => {
  const { stock, item } = await createStockedRestaurant();
  const draft = await stock.startCount(item, 8, getInstant("10:00"));
  const lines = [{ itemId: item.id, counted: 5, at: getInstant("09:00") }];

  assert.equal((await stock.patch(`/counts/${draft.id}`, { lines })).lines[0].counted, "8.0000");
});

test("a submitted count is locked and answers with the server's version", async () => {
  const { stock, item } = await createStockedRestaurant();
  const count = await stock.submitCount(item, 8);
  const change = stock.patch(`/counts/${count.id}`, { lines: [{ itemId: item.id, counted: 1 }] });

  await assert.rejects(change, { status: 409, code: "record_locked", current: count });
});

test("a negative quantity is refused", async () => {
  const { stock, item } = await createStockedRestaurant();

  await assert.rejects(stock.startCount(item, -1), { errors: { "lines[0].counted": { code: "too_small", min: "0" } } });
});

test("a voided count's copy posts a corrected line at its original time", async () => {
  const { stock, item } = await createStockedRestaurant();
  const count = await stock.submitCount(item, 8, getInstant("09:00"));
  await stock.receiveItem(item, 12, 2, getInstant("10:00"));
  const { draftId } = await stock.voidRecord("counts", count, { copyToDraft: true });
  await stock.post(`/counts/${draftId}/submit`, { lines: [{ itemId: item.id, counted: 7 }] });

  assert.equal(await stock.readOnHand(item), 19);
});

test("only its author deletes a draft", async () => {
  const { stock, item } = await createStockedRestaurant();
  const manager = await stock.addStaff("manager");
  const draft = await manager.startCount(item, 8);

  await assert.rejects(stock.delete(`/counts/${draft.id}`), { status: 403 });
  await manager.delete(`/counts/${draft.id}`);
  assert.deepEqual((await stock.get("/counts")).data, []);
});
