import assert from "node:assert/strict";
import { after, test } from "node:test";
import { checkRecipeRows, importRecipes } from "#server/modules/recipes/importing/service.js";
import { runInContext } from "#server/platform/context.js";
import { startTestServer } from "../../support/server.js";
import { createKitchen } from "./kitchen.js";

const server = await startTestServer();
after(server.stop);

const BUILD_ROWS = [
  { menuItem: "Cheeseburger", ingredient: "Beef patty", qty: "1", unit: "each" },
  { menuItem: "", ingredient: "Brioche bun", qty: "1", unit: "each" },
  { menuItem: "", ingredient: "Cheddar slice", qty: "2", unit: "each" },
  { menuItem: "Fries", ingredient: "Fries", qty: "6", unit: "oz" },
];

const runWithRows = ({ owner, restaurant }, action, rows) =>
  runInContext(server.app.services, { token: owner.token }, (context) => action(context, restaurant.id, rows));

const listPlateCosts = async ({ owner }) =>
  (await owner.get("/recipes")).data.map(({ name, plateCost }) => [name, plateCost]);

test("imported builds have their plate costs, and a second run duplicates nothing", async () => {
  const kitchen = await createKitchen(server);

  assert.deepEqual(await runWithRows(kitchen, importRecipes, BUILD_ROWS), { createdCount: 2, updatedCount: 0 });
  assert.deepEqual(await runWithRows(kitchen, importRecipes, BUILD_ROWS), { createdCount: 0, updatedCount: 2 });
  assert.deepEqual(await listPlateCosts(kitchen), [
    ["Cheeseburger", "1.39"],
    ["Fries", "0.43"],
  ]);
});

test("a file without prices keeps the price that was typed", async () => {
  const kitchen = await createKitchen(server);
  const { id } = await kitchen.addRecipe("Fries", [kitchen.buildLine("fries", 1)], { price: "3.75" });
  await runWithRows(kitchen, importRecipes, BUILD_ROWS);
  const { price, plateCost } = await kitchen.owner.get(`/recipes/${id}`);

  assert.deepEqual([price, plateCost], ["3.75", "0.43"]);
});

test("a restaurant's imported version keeps the price of the inherited menu item", async () => {
  const kitchen = await createKitchen(server);
  await kitchen.addRecipe("Fries", [kitchen.buildLine("fries", 1)], { nodeId: kitchen.rootId, price: "3.75" });
  await runWithRows(kitchen, importRecipes, BUILD_ROWS.slice(-1));
  const [{ price, plateCost }] = (await kitchen.owner.get("/recipes", { nodeId: kitchen.restaurant.id })).data;

  assert.deepEqual([price, plateCost], ["3.75", "0.43"]);
});

test("a combo can name a menu item that comes later in the same file", async () => {
  const kitchen = await createKitchen(server);
  await runWithRows(kitchen, importRecipes, [
    { menuItem: "Two pack", ingredient: "cheeseburger", qty: "2" },
    ...BUILD_ROWS,
  ]);

  assert.deepEqual((await listPlateCosts(kitchen)).at(-1), ["Two pack", "2.78"]);
});

test("the preview lists each problem by row and stores nothing", async () => {
  const kitchen = await createKitchen(server);
  const { problems, recipes } = await runWithRows(kitchen, checkRecipeRows, [
    { menuItem: "Burger", ingredient: "Beef patty", qty: "1" },
    { menuItem: "Burger", ingredient: "Truffle", qty: "1" },
    { menuItem: "Burger", ingredient: "Fries", qty: "1", unit: "cup" },
    { menuItem: "Burger", ingredient: "Brioche bun", qty: "0" },
    { menuItem: "First", ingredient: "Second", qty: "1" },
    { menuItem: "Second", ingredient: "First", qty: "1" },
  ]);

  assert.deepEqual(
    problems.map(({ index, code }) => `${index} ${code}`),
    ["1 unknown_ingredient", "2 unit_not_convertible", "3 must_be_positive", "4 recipe_cycle", "5 recipe_cycle"],
  );
  assert.deepEqual(
    recipes.map(({ name, plateCost }) => [name, plateCost]),
    [["Burger", "0.85"]],
  );
  assert.deepEqual(await listPlateCosts(kitchen), []);
});

test("a row that names a menu item with no valid row is a problem too", async () => {
  const { problems } = await runWithRows(await createKitchen(server), checkRecipeRows, [
    { menuItem: "Combo", ingredient: "Shake", qty: "1" },
    { menuItem: "Shake", ingredient: "Ice cream", qty: "1" },
  ]);

  assert.deepEqual(
    problems.map(({ name }) => name),
    ["Shake", "Ice cream"],
  );
});

test("an import with a problem row stores nothing", async () => {
  const kitchen = await createKitchen(server);
  const rows = [...BUILD_ROWS, { menuItem: "Shake", ingredient: "Ice cream", qty: "1" }];

  await assert.rejects(runWithRows(kitchen, importRecipes, rows), { status: 422 });
  assert.deepEqual(await listPlateCosts(kitchen), []);
});
