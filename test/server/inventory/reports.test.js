import assert from "node:assert/strict";
import { test } from "node:test";
import { getInstant, startStockServer, TODAY } from "./stockClient.js";

const { server, createRestaurant } = await startStockServer();

const ONLY_TODAY = { from: TODAY, to: TODAY };
const YESTERDAY = "2027-01-07";

test("food cost is opening value plus received less closing value, over sales", async () => {
  const stock = await createRestaurant();
  const item = await stock.createItem({ unitCost: 1, onHand: 750, at: getInstant("22:00", YESTERDAY) });
  await stock.receiveItem(item, 500, 1);
  await stock.submitCount(item, 625);
  await stock.postSales(1850);

  const { openingValue, received, closingValue, sales, foodCostPct } = await stock.readReport("food-cost", ONLY_TODAY);
  assert.deepEqual(
    [openingValue, received, closingValue, sales, foodCostPct],
    ["750.00", "500.00", "625.00", "1850.00", "33.78"],
  );
});

test("stock sent to a sister restaurant is left out of the figure after transfers", async () => {
  const stock = await createRestaurant();
  const sister = await stock.addRestaurant();
  const item = await stock.createItem({ unitCost: 1, onHand: 8000 });
  await stock.receiveItem(item, 9000, 1);
  await sister.validateTransfer(await stock.sendTransfer(item, 900, sister.nodeId), 900);
  await stock.submitCount(item, 7000);
  await stock.postSales(30000);

  const { foodCostPct, afterTransfersPct } = await stock.readReport("food-cost");
  assert.deepEqual([foodCostPct, afterTransfersPct], ["33.33", "30.33"]);
});

test("a past period closes at the value that the stock had then", async () => {
  const stock = await createRestaurant();
  await stock.logWaste(await stock.createItem({ at: getInstant("09:00", YESTERDAY) }), 4);

  assert.equal((await stock.readReport("food-cost", { to: YESTERDAY })).closingValue, "20.00");
});

test("the live figure leaves out sales from before the first stock record", async () => {
  const stock = await createRestaurant();
  await stock.submitCount(await stock.createItem(), 5);
  await stock.postSales(5000, YESTERDAY);
  await stock.postSales(40);
  await (await stock.addRestaurant()).postSales(9000);

  assert.equal((await stock.get("/dashboard")).foodCostPct, "25.00");
});

test("a spot count does not reset the age of the last count", async () => {
  const stock = await createRestaurant();
  const items = await Promise.all(["Apples", "Kale", "Limes"].map((name) => stock.createItem({ name })));
  const { id } = await stock.post("/counts", {
    nodeId: stock.nodeId,
    lines: items.map((item) => ({ itemId: item.id, counted: 9 })),
  });
  await stock.post(`/counts/${id}/submit`);
  server.clock.setTime(getInstant("15:00"));
  await stock.submitCount(items[0], 8);

  assert.equal((await stock.get("/dashboard")).foodCost.lastCountAt, getInstant("12:00"));
});

test("without sales the tile shows zero and says why", async () => {
  const { foodCostPct, foodCost } = await (await createRestaurant()).get("/dashboard");

  assert.deepEqual([foodCostPct, foodCost], ["0.00", { hasSales: false, lastCountAt: null }]);
});

test("gain/loss includes exactly the days of the period, across whole and partial months", async () => {
  const stock = await createRestaurant();
  const item = await stock.createItem({ unitCost: 1, onHand: 100, at: getInstant("09:00", "2026-11-01") });
  const countsByDate = {
    "2026-11-29": 99,
    "2026-11-30": 97,
    "2026-12-01": 93,
    "2026-12-31": 85,
    "2027-01-01": 69,
    "2027-01-02": 37,
  };
  for (const [date, counted] of Object.entries(countsByDate))
    await stock.submitCount(item, counted, getInstant("23:00", date));
  const readValue = async (from, to) => (await stock.readReport("gain-loss", { from, to })).data[0].value;

  assert.equal(await readValue("2026-11-30", "2027-01-01"), "-30.00");
  assert.equal(await readValue("2026-12-01", "2026-12-31"), "-12.00");
  assert.equal(await readValue("2026-12-02", "2027-01-01"), "-24.00");
});

test("the opportunities are the ten largest net losses", async () => {
  const stock = await createRestaurant();
  const items = await Promise.all(
    Array.from({ length: 12 }, (_, index) => stock.createItem({ name: `Item ${index}`, onHand: 11 })),
  );
  const lines = items.map(({ id }, index) => ({ itemId: id, counted: index === 11 ? 500 : index }));
  await stock.post(`/counts/${(await stock.post("/counts", { nodeId: stock.nodeId, lines })).id}/submit`);

  const { data } = await stock.readReport("opportunities");
  assert.deepEqual(
    data.map((row) => row.itemId),
    items.slice(0, 10).map((item) => item.id),
  );
});

test("waste is totalled by reason", async () => {
  const stock = await createRestaurant();
  const item = await stock.createItem();
  for (const [qty, reason] of [
    [1, "expired"],
    [2, "expired"],
    [4, "other"],
  ])
    await stock.logWaste(item, qty, undefined, reason);

  assert.deepEqual(
    (await stock.readReport("waste")).reasons.map((row) => row.cost),
    ["6.00", "0.00", "0.00", "8.00"],
  );
});

test("a manager's totals, chart and file hold only their restaurant's waste", async () => {
  const owner = await createRestaurant();
  const manager = await owner.addRestaurant();
  await manager.logWaste(await manager.createItem(), 1);
  await owner.logWaste(await owner.createItem({ onHand: 30 }), 25);
  const wholeScope = { ...ONLY_TODAY, nodeId: undefined };

  assert.equal((await owner.readReport("waste", wholeScope)).total, "52.00");
  assert.equal((await manager.readReport("waste", wholeScope)).total, "2.00");
  assert.equal((await manager.readReport("stock-trend", wholeScope)).data[0].waste, "2.00");
  assert.deepEqual((await manager.readReport("waste.csv", wholeScope)).split("\r\n").slice(1), [
    "Second Street,Tomatoes,lb,dropped,1,1.0000,2.00",
    "",
  ]);
});

test("a day without sales is a gap in the trend", async () => {
  const stock = await createRestaurant();
  await stock.logWaste(await stock.createItem(), 5);
  await stock.postSales(40);

  const { data } = await stock.readReport("stock-trend", { from: YESTERDAY, bucket: "day" });
  assert.deepEqual(
    data.map((day) => day.foodCostPct),
    [null, "25.00"],
  );
});

test("a price rise costs the difference on every delivery since", async () => {
  const stock = await createRestaurant();
  const item = await stock.createItem();
  await stock.receiveItem(item, 10, "2.50");
  await stock.receiveItem(item, 20, "2.50");

  const [{ risePct, extraCost }] = (await stock.readReport("price-rises")).data;
  assert.deepEqual([risePct, extraCost], ["25.00", "15.00"]);
});

test("the gain/loss file keeps a formula-like name as text and a loss as a number", async () => {
  const stock = await createRestaurant();
  await stock.submitCount(await stock.createItem({ name: "=1+1" }), 8);

  assert.equal((await stock.readReport("gain-loss.csv")).split("\r\n")[1], `Main Street,"'=1+1",lb,-2.0000,-4.00`);
});
