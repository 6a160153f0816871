import assert from "node:assert/strict";
import { test } from "node:test";
import { listDates } from "#core/common/time.js";
import { getInstant, startStockServer, TODAY } from "./stockClient.js";

const { server, createRestaurant } = await startStockServer();

const readSuggestion = async (stock) => (await stock.get("/order-suggestions", { nodeId: stock.nodeId })).data[0];

const postDailySales = (stock, sales, from, to) =>
  Promise.all(listDates(from, to).map((date) => stock.postSales(sales, date)));

/** The item went from 500 to 430 in the week to Sunday 2026-12-27. */
const createCountedItem = async (stock) => {
  const item = await stock.createItem({ onHand: 500, at: getInstant("22:30", "2026-12-20") });
  await stock.submitCount(item, 430, getInstant("22:30", "2026-12-27"));
  return item;
};

test("a suggestion covers the use from the last count to the next delivery", async () => {
  server.clock.setTime(getInstant("15:00", "2027-01-06"));
  const stock = await createRestaurant();
  const supplier = await stock.post("/suppliers", { nodeId: stock.nodeId, name: "Green Farm", deliveryWeekdays: [5] });
  const item = await stock.createItem({
    onHand: 0,
    at: undefined,
    parLevel: 100,
    dailyUse: 20,
    packSize: 24,
    supplierId: supplier.id,
  });
  await stock.submitCount(item, 120, getInstant("23:00", "2027-01-03"));

  const { qty, packCount, orderQty } = await readSuggestion(stock);
  assert.deepEqual([qty, packCount, orderQty], ["60.0000", 3, "72.0000"]);
});

test("a suggestion shows what is on order without subtracting it", async () => {
  const stock = await createRestaurant();
  await stock.placeOrder(await stock.createItem({ parLevel: 25 }), 12);

  const { qty, onOrder, method } = await readSuggestion(stock);
  assert.deepEqual([qty, onOrder, method], ["15.0000", "12.0000", "unknown"]);
});

test("two counts minutes apart give no rate of use", async () => {
  const stock = await createRestaurant();
  await stock.submitCount(await stock.createItem({ at: getInstant("11:55") }), 8);

  assert.equal((await readSuggestion(stock)).forecastUsage, "0.0000");
});

test("recipes times items sold explain most of a variance", async () => {
  const stock = await createRestaurant();
  const item = await stock.createItem({ name: "Patty", unit: "each", onHand: 1000 });
  const lines = [{ catalogEntryId: item.catalogEntryId, qty: 1, unit: "each" }];
  await stock.post("/recipes", { nodeId: stock.nodeId, name: "Burger", lines });
  await stock.postSales(8000, TODAY, { items: [{ name: "Burger", qty: 800, sales: 8000 }] });
  await stock.submitCount(item, 190);

  const [{ variance, unexplained, unexplainedValue, methods }] = (await stock.readReport("unexplained-loss")).data;
  assert.deepEqual([variance, unexplained, unexplainedValue, methods], ["-810.0000", "-10.0000", "-20.00", ["recipe"]]);
});

test("without recipes, expected use follows sales at the rate of the earlier counts", async () => {
  const stock = await createRestaurant();
  await postDailySales(stock, 1000, "2026-12-21", "2026-12-27");
  await postDailySales(stock, 2000, "2026-12-28", "2027-01-03");
  await stock.submitCount(await createCountedItem(stock), 285, getInstant("22:30", "2027-01-03"));

  const [{ expectedUse, unexplained, methods }] = (await stock.readReport("unexplained-loss")).data;
  assert.deepEqual([expectedUse, unexplained, methods], ["140.0000", "-5.0000", ["sales"]]);
});

test("when most days have no sales, expected use follows the daily rate", async () => {
  const stock = await createRestaurant();
  await stock.postSales(1000, "2026-12-22");
  await postDailySales(stock, 1000, "2026-12-28", "2026-12-30");
  await stock.submitCount(await createCountedItem(stock), 400, getInstant("22:30", "2026-12-30"));

  const [{ expectedUse, methods }] = (await stock.readReport("unexplained-loss")).data;
  assert.deepEqual([expectedUse, methods], ["30.0000", ["days"]]);
});

test("a count is compared with the one before it, however old that is", async () => {
  const stock = await createRestaurant();
  const item = await stock.createItem({ onHand: 500, dailyUse: 2, at: getInstant("22:30", "2026-06-17") });
  await stock.submitCount(item, 90, getInstant("22:30", "2027-01-03"));

  assert.equal((await stock.readReport("unexplained-loss")).data[0].unexplained, "-10.0000");
});

test("the sales since an old count are read from its date on", async () => {
  const stock = await createRestaurant();
  const item = await stock.createItem({ onHand: 500, at: getInstant("22:30", "2026-08-31") });
  await postDailySales(stock, 100, "2026-09-01", "2026-09-30");
  await postDailySales(stock, 100, "2026-11-01", "2027-01-07");
  await stock.submitCount(item, 410, getInstant("22:30", "2026-12-30"));
  await stock.submitCount(item, 400, getInstant("22:30", "2027-01-07"));

  // 90 were used on sales of 9,000, a third of them in September. Sales since then are 800.
  const { data } = await stock.readReport("unexplained-loss", { from: "2027-01-01" });
  assert.equal(data[0].expectedUse, "8.0000");
});

test("the use before an item's first count starts at its first delivery", async () => {
  const stock = await createRestaurant();
  const item = await stock.createItem({ onHand: 0, dailyUse: 10 });
  await stock.receiveItem(item, 100, 2, getInstant("08:00", "2027-01-01"));
  await stock.submitCount(item, 65, getInstant("22:30", "2027-01-03"));

  assert.equal((await stock.readReport("unexplained-loss")).data[0].unexplained, "-5.0000");
});

test("logged waste and voided counts are not part of the rate of use", async () => {
  const stock = await createRestaurant();
  const item = await createCountedItem(stock);
  await stock.logWaste(item, 35, getInstant("12:00", "2026-12-23"));
  await stock.voidRecord("counts", await stock.submitCount(item, 1, getInstant("22:30", "2027-01-03")));

  // 5 a day for the 12 days from Monday 28 December to the start of tomorrow.
  assert.equal((await readSuggestion(stock)).forecastUsage, "60.0000");
});
