import assert from "node:assert/strict";
import { after, test } from "node:test";
import { addActualUse } from "#core/recipes/actualUse.js";
import { startTestServer } from "../../support/server.js";
import { createKitchen } from "./kitchen.js";

const server = await startTestServer({ now: "2027-01-08T17:00:00Z" });
after(server.stop);

const PERIOD = { from: "2027-01-01", to: "2027-01-08" };

const readTheoreticalCost = (client, nodeId) => client.get("/reports/theoretical-food-cost", { ...PERIOD, nodeId });

test("theoretical cost multiplies recipes, through their sub-recipes, by items sold", async () => {
  const { owner, addRecipe, addSalesDay, buildLine } = await createKitchen(server);
  const sauce = await addRecipe("Sauce", [buildLine("mayonnaise", 2, "qt")], {
    kind: "prep",
    yieldQty: 1,
    yieldUnit: "gal",
  });
  await addRecipe("Burger", [buildLine("patty", 1), { recipeId: sauce.id, qty: 1, unit: "fl oz" }]);
  await addSalesDay("2027-01-06", 640, [{ name: "BURGER ", qty: 128, sales: 640 }]);
  const { data, theoreticalCost, theoreticalPct } = await readTheoreticalCost(owner);

  assert.deepEqual(
    data.map(({ name, qty, cost }) => [name, qty, cost]),
    [
      ["Beef patty", "128.0000", "108.80"],
      ["Mayonnaise", "0.5000", "8.00"],
    ],
  );
  assert.deepEqual([theoreticalCost, theoreticalPct], ["116.80", "18.25"]);
});

test("items with no recipe and days with no item detail are uncovered sales", async () => {
  const { owner, addRecipe, addSalesDay, buildLine } = await createKitchen(server);
  await addRecipe("Burger", [buildLine("patty", 1)]);
  await addSalesDay("2027-01-06", 600, [
    { name: "Burger", qty: 100, sales: 500 },
    { name: "Soda", qty: 50, sales: 100 },
  ]);
  await addSalesDay("2027-01-07", 400);
  const { coveredSales, totalSales, coveragePct, unitemizedDayCount } = await readTheoreticalCost(owner);

  assert.deepEqual([coveredSales, totalSales, coveragePct, unitemizedDayCount], ["500.00", "1000.00", "50.00", 1]);
});

test("a voided sales day uses nothing", async () => {
  const { owner, addRecipe, addSalesDay, buildLine } = await createKitchen(server);
  await addRecipe("Burger", [buildLine("patty", 1)]);
  const day = await addSalesDay("2027-01-06", 500, [{ name: "Burger", qty: 100, sales: 500 }]);
  await owner.post(`/sales-days/${day.id}/void`, { reason: "Wrong restaurant" });
  const { theoreticalCost, theoreticalPct } = await readTheoreticalCost(owner);

  assert.deepEqual([theoreticalCost, theoreticalPct], ["0.00", null]);
});

test("an alias takes a sold item off the list of those without a recipe", async () => {
  const { owner, addRecipe, addSalesDay, buildLine } = await createKitchen(server);
  const burger = await addRecipe("Burger", [buildLine("patty", 1)]);
  await addSalesDay("2027-01-06", 600, [
    { name: "Soda", qty: 50, sales: 100 },
    { name: "BRGR", qty: 100, sales: 500 },
  ]);
  const listNames = async () => (await owner.get("/reports/sold-without-recipe", PERIOD)).data.map((item) => item.name);

  assert.deepEqual(await listNames(), ["BRGR", "Soda"]);
  await owner.patch(`/recipes/${burger.id}`, { aliases: ["brgr"] });
  assert.deepEqual(await listNames(), ["Soda"]);
});

test("a restaurant's own version of a recipe changes only that restaurant's use", async () => {
  const { owner, rootId, restaurant, addNode, addItem, addRecipe, addSalesDay, buildLine } =
    await createKitchen(server);
  const sister = await addNode();
  await addItem("patty", { nodeId: sister.id });
  await addRecipe("Burger", [buildLine("patty", 1)], { nodeId: rootId });
  await addRecipe("Burger", [buildLine("patty", 2)]);
  for (const { id } of [restaurant, sister])
    await addSalesDay("2027-01-06", 50, [{ name: "Burger", qty: 10, sales: 50 }], id);
  const reports = await Promise.all(
    [restaurant.id, sister.id, rootId].map((nodeId) => readTheoreticalCost(owner, nodeId)),
  );

  assert.deepEqual(
    reports.map((report) => report.theoreticalCost),
    ["17.00", "8.50", "25.50"],
  );
});

test("an inherited alias leads to the restaurant's own version of the recipe", async () => {
  const { owner, rootId, addRecipe, addSalesDay, buildLine } = await createKitchen(server);
  await addRecipe("Burger", [buildLine("patty", 1)], { nodeId: rootId, aliases: ["BRGR"] });
  await addRecipe("Burger", [buildLine("patty", 2)]);
  await addSalesDay("2027-01-06", 50, [{ name: "BRGR", qty: 10, sales: 50 }]);

  assert.equal((await readTheoreticalCost(owner)).data[0].qty, "20.0000");
});

test("of 810 patties gone, recipes account for 800 and 10 are unexplained", async () => {
  const { owner, rootId, addNode, addItem, addRecipe, addSalesDay, buildLine } = await createKitchen(server);
  const { id: nodeId } = await addNode();
  const patty = await addItem("patty", { nodeId, unitCost: "2.00", onHand: 1000, at: "2027-01-04T12:00:00Z" });
  await addRecipe("Double burger", [buildLine("patty", 2)], { nodeId: rootId });
  await addSalesDay("2027-01-06", 4000, [{ name: "Double burger", qty: 400, sales: 4000 }], nodeId);
  const count = await owner.post("/counts", { nodeId, lines: [{ itemId: patty.id, counted: 190 }] });
  await owner.post(`/counts/${count.id}/submit`);
  const [{ variance }] = (await owner.get("/reports/gain-loss", { ...PERIOD, nodeId })).data;
  const [row] = (await owner.get("/reports/unexplained-loss", { ...PERIOD, nodeId })).data.map(addActualUse);

  assert.deepEqual([variance, row.actualUse, row.expectedUse, row.unexplained].map(Number), [-810, 810, 800, -10]);
  assert.deepEqual([row.methods, row.unexplainedValue], [["recipe"], "-20.00"]);
});
