import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { DAY_MS } from "#core/common/time.js";
import { historyArbitrary, replayByTime } from "../../core/inventory/histories.js";
import { createStockClient, getInstant, startStockServer } from "./stockClient.js";

const { createRestaurant } = await startStockServer();

const RUN_COUNT = Number(process.env.LEDGER_RUN_COUNT ?? 12);
const COLLECTIONS = { count: "counts", waste: "waste-entries", receipt: "orders" };

const getTime = (day) => new Date(Date.parse(getInstant("09:00", "2026-12-29")) + day * DAY_MS).toISOString();

const postHistory = async (stock, item, steps) => {
  const postStep = {
    count: ({ qty, day }) => stock.submitCount(item, qty, getTime(day)),
    waste: ({ qty, day }) => stock.logWaste(item, qty, getTime(day)),
    receipt: ({ qty, unitCost, day }) => stock.receiveItem(item, qty, unitCost, getTime(day)),
    revaluation: ({ unitCost }) => stock.patch(`/items/${item.id}`, { unitCost }),
  };
  const records = new Map();
  for (const { action, event } of steps) {
    if (action === "post") records.set(event, await postStep[event.kind](event));
    else await stock.voidRecord(COLLECTIONS[event.kind], records.get(event));
  }
};

test("a history posted through the API in random order, with voids, agrees with a replay by time", async () => {
  const owner = await createRestaurant();
  let restaurantCount = 0;
  const checkHistory = async (steps) => {
    restaurantCount += 1;
    const node = await owner.post("/nodes", {
      parentId: owner.rootId,
      type: "restaurant",
      name: `Restaurant ${restaurantCount}`,
    });
    const stock = createStockClient(owner, node.id);
    const item = await stock.createItem({ onHand: 0 });
    await postHistory(stock, item, steps);

    const expected = replayByTime(steps);
    const { onHand, value } = await stock.readItem(item);
    const gainLoss = await stock.readReport("gain-loss");
    const foodCost = await stock.readReport("food-cost");
    assert.equal(Number(onHand), expected.onHand);
    assert.equal(Number(gainLoss.data[0]?.variance ?? 0), expected.variance);
    assert.equal(gainLoss.data[0]?.value ?? "0.00", gainLoss.total);
    // Rows come from the running totals and `total` from stock_days. Both ends of this period fall inside the history.
    const partialGainLoss = await stock.readReport("gain-loss", { from: "2026-12-31", to: "2027-01-02" });
    assert.equal(partialGainLoss.data[0]?.value ?? "0.00", partialGainLoss.total);
    assert.equal(foodCost.waste, (await stock.readReport("waste")).total);
    // The period starts with no stock, so this holds only if the ledger's changes add up to the item's value.
    assert.deepEqual([foodCost.openingValue, foodCost.closingValue], [foodCost.adjustments, value]);
  };
  await fc.assert(fc.asyncProperty(historyArbitrary, checkHistory), { seed: 5, numRuns: RUN_COUNT });
});

test("simultaneous counts of different items on different dates all reach gain/loss", async () => {
  const stock = await createRestaurant();
  const days = [1, 2, 3, 4, 5];
  const drafts = await Promise.all(
    days.map(async (day) =>
      stock.startCount(await stock.createItem({ name: `Item ${day}`, at: getTime(0) }), day, getTime(day)),
    ),
  );
  await Promise.all(drafts.map(({ id }) => stock.post(`/counts/${id}/submit`)));

  const { data } = await stock.readReport("gain-loss");
  assert.deepEqual(
    data.map((row) => Number(row.variance)),
    [-9, -8, -7, -6, -5],
  );
});
