import assert from "node:assert/strict";
import { test } from "node:test";
import { getInstant, startStockServer, TODAY } from "./stockClient.js";

const { server, createRestaurant } = await startStockServer();

const readUsageRow = async (stock, query) => (await stock.readReport("unexplained-loss", query)).data[0];

const listMonthVersions = async ({ nodeId }) =>
  (await server.pool.query("SELECT month, version FROM usage_months WHERE node_id = $1 ORDER BY month", [nodeId])).rows;

/** 810 patties are gone and 800 burgers were sold. The report has been read, so its -10 is cached. */
const createCachedRecipeLoss = async () => {
  const stock = await createRestaurant();
  const item = await stock.createItem({ name: "Patty", unit: "each", onHand: 1000 });
  const line = { catalogEntryId: item.catalogEntryId, qty: 1, unit: "each" };
  const prepValues = { kind: "prep", name: "Grilled patty", yieldQty: 1, yieldUnit: "each", lines: [line] };
  const prep = await stock.post("/recipes", { nodeId: stock.rootId, ...prepValues });
  const lines = [{ recipeId: prep.id, qty: 1, unit: "each" }];
  const recipe = await stock.post("/recipes", { nodeId: stock.nodeId, name: "Burger", lines });
  const salesDay = await stock.postSales(8000, TODAY, { items: [{ name: "Burger", qty: 800, sales: 8000 }] });
  const count = await stock.submitCount(item, 190);
  assert.equal((await readUsageRow(stock, { from: TODAY })).unexplained, "-10.0000");
  return { stock, item, line, prep, recipe, salesDay, count };
};

/** The item has a typed use of 10 a day. 75 went in the week to 27 December, and 80 in the week to 3 January. */
const createWeeklyCounts = async (stock) => {
  const item = await stock.createItem({ onHand: 500, dailyUse: 10, at: getInstant("22:30", "2026-12-20") });
  await stock.submitCount(item, 425, getInstant("22:30", "2026-12-27"));
  await stock.submitCount(item, 345, getInstant("22:30", "2027-01-03"));
  return item;
};

// First in the file, because recurring tasks run for every organization in the database.
test("after the recurring task, a request for recent weeks recalculates nothing", async () => {
  const stock = await createRestaurant();
  await createWeeklyCounts(stock);
  await server.runRecurringTasks();
  const versions = await listMonthVersions(stock);

  assert.equal((await stock.readReport("unexplained-loss")).total, "-20.00");
  assert.deepEqual(await listMonthVersions(stock), versions);
});

// Each is [description, change, expected unexplainedValue]. The value is undefined when the row must disappear.
const CHANGES = [
  ["a recount", ({ stock, item }) => stock.submitCount(item, 185), "-30.00"],
  ["a voided count", ({ stock, count }) => stock.voidRecord("counts", count), undefined],
  ["waste dated before the count", ({ stock, item }) => stock.logWaste(item, 4, getInstant("09:00")), "-12.00"],
  [
    "a corrected opening cost",
    ({ stock, item }) => stock.post(`/items/${item.id}/correct-opening-cost`, { unitCost: 3 }),
    "-30.00",
  ],
  ["a voided item", ({ stock, item }) => stock.voidRecord("items", item), undefined],
  [
    "corrected items sold",
    ({ stock, salesDay }) =>
      stock.patch(`/sales-days/${salesDay.id}`, { items: [{ name: "Burger", qty: 805, sales: 8000 }] }),
    "-10.00",
  ],
  ["a voided sales day", ({ stock, salesDay }) => stock.voidRecord("sales-days", salesDay), undefined],
  [
    "an edited sub-recipe",
    ({ stock, prep, line }) => stock.patch(`/recipes/${prep.id}`, { lines: [{ ...line, qty: 0.5 }] }),
    "-820.00",
  ],
  ["a voided recipe", ({ stock, recipe }) => stock.voidRecord("recipes", recipe), undefined],
];

for (const [description, applyChange, expectedValue] of CHANGES) {
  test(`cached usage follows ${description}`, async () => {
    const records = await createCachedRecipeLoss();
    await applyChange(records);

    assert.equal((await readUsageRow(records.stock, { from: TODAY }))?.unexplainedValue, expectedValue);
  });
}

test("cached usage follows an edited daily use", async () => {
  const stock = await createRestaurant();
  const item = await createWeeklyCounts(stock);
  await readUsageRow(stock);
  await stock.patch(`/items/${item.id}`, { dailyUse: 5 });

  assert.equal((await readUsageRow(stock, { to: "2026-12-31" })).expectedUse, "35.0000");
});

test("cached usage follows edited opening hours", async () => {
  const stock = await createRestaurant();
  await stock.submitCount(await stock.createItem({ dailyUse: 8 }), 5);
  await readUsageRow(stock);
  await stock.patch(`/nodes/${stock.nodeId}`, { opensAt: "08:00", closesAt: "16:00" });

  assert.equal(Math.round((await readUsageRow(stock)).expectedUse), 4);
});

test("a change in one month reaches the later months whose rate of use it affects", async () => {
  const stock = await createRestaurant();
  const item = await createWeeklyCounts(stock);
  await readUsageRow(stock);
  await stock.logWaste(item, 15, getInstant("12:00", "2026-12-23"));
  // Reading December alone empties the queue without recalculating January.
  await readUsageRow(stock, { to: "2026-12-31" });

  assert.equal((await readUsageRow(stock, { from: "2027-01-01" })).expectedUse, "60.0000");
});

test("a change that commits after a concurrent recalculation is not lost", async (context) => {
  const { stock, item, salesDay } = await createCachedRecipeLoss();
  const client = await server.pool.connect();
  context.after(() => client.release(true));
  await client.query("BEGIN");
  await client.query("UPDATE sales_days SET voided_at = now() WHERE id = $1", [salesDay.id]);
  await stock.logWaste(item, 4, getInstant("09:00"));
  assert.equal((await readUsageRow(stock)).unexplained, "-6.0000");
  await client.query("COMMIT");

  assert.equal(await readUsageRow(stock), undefined);
});

test("sales, deliveries and waste after the last count recalculate nothing", async () => {
  const stock = await createRestaurant();
  const item = await createWeeklyCounts(stock);
  await readUsageRow(stock);
  const versions = await listMonthVersions(stock);
  await stock.postSales(1000);
  await stock.receiveItem(item, 50, 3);
  await stock.logWaste(item, 1);
  await readUsageRow(stock);

  assert.equal(versions.length, 3);
  assert.deepEqual(await listMonthVersions(stock), versions);
});

test("a period sums its whole months and its remaining days", async () => {
  const stock = await createRestaurant();
  await createWeeklyCounts(stock);
  const periods = [
    { from: "2026-12-01", to: "2027-01-03" },
    { from: "2026-12-27", to: "2027-01-31" },
    { from: "2026-12-01", to: "2027-01-02" },
  ];

  const reports = await Promise.all(periods.map((period) => stock.readReport("unexplained-loss", period)));
  assert.deepEqual(
    reports.map(({ total }) => total),
    ["-20.00", "-20.00", "-10.00"],
  );
});

test("the totals cover the restaurants whose rows are beyond the limit", async () => {
  const stock = await createRestaurant();
  const sister = await stock.addRestaurant();
  await createWeeklyCounts(stock);
  await sister.logWaste(await createWeeklyCounts(sister), 13, getInstant("12:00", "2027-01-02"));

  const { total, lossTotal, rowCount, data } = await stock.readReport("unexplained-loss", {
    nodeId: stock.rootId,
    limit: 1,
  });
  assert.deepEqual([total, lossTotal, rowCount], ["-14.00", "-20.00", 2]);
  assert.deepEqual(
    data.map((row) => row.nodeId),
    [stock.nodeId],
  );
});
