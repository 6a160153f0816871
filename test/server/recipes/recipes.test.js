import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../../support/server.js";
import { createKitchen } from "./kitchen.js";

const server = await startTestServer();
after(server.stop);

const PREP = { kind: "prep", yieldQty: 1, yieldUnit: "qt" };

const buildSubRecipeLine = (recipe, qty = 1, unit) => ({ recipeId: recipe.id, qty, unit });

const assertFieldError = (promise, path, code) =>
  assert.rejects(promise, ({ errors }) => {
    assert.equal(errors?.[path]?.code, code);
    return true;
  });

test("a menu item has a plate cost, a margin and a food cost percentage", async () => {
  const { addRecipe, buildLine } = await createKitchen(server);
  const lines = [buildLine("patty", 1), buildLine("bun", 1), buildLine("cheddar", 2)];
  const { plateCost, margin, foodCostPct } = await addRecipe("Cheeseburger", lines, { price: "5.00" });

  assert.deepEqual({ plateCost, margin, foodCostPct }, { plateCost: "1.39", margin: "3.61", foodCostPct: "27.80" });
});

test("a prep recipe is costed by the share of its yield that is used", async () => {
  const { addRecipe, buildLine } = await createKitchen(server);
  const sauce = await addRecipe("Sauce", [buildLine("mayonnaise", 3, "cup")], PREP);
  const dip = await addRecipe("Dip", [buildSubRecipeLine(sauce, 4, "fl oz")]);

  assert.deepEqual([sauce.plateCost, dip.plateCost], ["3.00", "0.38"]);
});

test("a prep recipe's rounding is not multiplied by the recipe that uses it", async () => {
  const { addRecipe, buildLine } = await createKitchen(server);
  const blanched = await addRecipe("Blanched", [buildLine("fries", 1, "oz")], { ...PREP, yieldUnit: "oz" });
  const basket = await addRecipe("Basket", [buildSubRecipeLine(blanched, 1, "lb")]);

  assert.deepEqual([blanched.plateCost, basket.plateCost], ["0.07", "1.15"]);
});

test("a unit with no fixed ratio needs the line's own conversion", async () => {
  const { addRecipe, buildLine } = await createKitchen(server);
  const line = buildLine("pickles", 3, "slice");

  await assertFieldError(addRecipe("Pickles", [line]), "lines[0].unit", "unit_not_convertible");
  assert.equal((await addRecipe("Pickles", [{ ...line, unitsPer: 600 }])).plateCost, "0.12");
});

test("an organization's recipe is costed at each restaurant's own prices", async () => {
  const { owner, rootId, restaurant, addNode, addItem, addRecipe, buildLine } = await createKitchen(server);
  const sister = await addNode();
  await addItem("patty", { nodeId: sister.id, unitCost: "1.05" });
  const { id } = await addRecipe("Patty", [buildLine("patty", 1)], { nodeId: rootId });
  const readPlateCost = async (nodeId) => (await owner.get(`/recipes/${id}`, { nodeId })).plateCost;

  assert.deepEqual(await Promise.all([restaurant.id, sister.id, rootId].map(readPlateCost)), ["0.85", "1.05", "0.95"]);
});

test("an ingredient that the restaurant lacks has no cost there, and hides the margin", async () => {
  const { rootId, addNode, addUser, addRecipe, buildLine } = await createKitchen(server);
  const manager = await addUser("manager", (await addNode()).id);
  await addRecipe("Patty", [buildLine("patty", 1)], { nodeId: rootId, price: 4 });
  const [{ lines, margin, isIncomplete }] = (await manager.get("/recipes")).data;

  assert.deepEqual([lines[0].unitCost, lines[0].issue, margin, isIncomplete], [null, "notStocked", null, true]);
});

test("a restaurant's menu item replaces the inherited one of the same name in its list", async () => {
  const { owner, rootId, restaurant, addRecipe, buildLine } = await createKitchen(server);
  await addRecipe("Burger", [buildLine("patty", 1)], { nodeId: rootId });
  const local = await addRecipe("BURGER", [buildLine("patty", 2)]);
  const { data } = await owner.get("/recipes", { nodeId: restaurant.id });

  assert.deepEqual(
    data.map((recipe) => recipe.id),
    [local.id],
  );
});

test("a manager cannot change a recipe that was placed above the restaurant", async () => {
  const { rootId, addUser, addRecipe, buildLine } = await createKitchen(server);
  const { id } = await addRecipe("Burger", [buildLine("patty", 1)], { nodeId: rootId });

  await assert.rejects((await addUser("manager")).patch(`/recipes/${id}`, { price: 1 }), { status: 403 });
});

test("a sister restaurant's recipe can be neither read nor used as an ingredient", async () => {
  const { addNode, addUser, addRecipe, buildLine } = await createKitchen(server);
  const sauce = await addRecipe("Sauce", [buildLine("mayonnaise", 1)], PREP);
  const sister = await addNode();
  const manager = await addUser("manager", sister.id);

  await assert.rejects(manager.get(`/recipes/${sauce.id}`), { status: 403 });
  await assert.rejects(
    manager.post("/recipes", { nodeId: sister.id, name: "Dip", lines: [buildSubRecipeLine(sauce)] }),
    { status: 403 },
  );
});

test("another organization's catalog entry is unknown", async () => {
  const [kitchen, other] = [await createKitchen(server), await createKitchen(server)];

  await assert.rejects(kitchen.addRecipe("Burger", [other.buildLine("patty", 1)]), { status: 404 });
});

test("two menu items at one node cannot share a name or an alias", async () => {
  const { addRecipe, buildLine } = await createKitchen(server);
  const lines = [buildLine("patty", 1)];
  await addRecipe("Jalapeño burger", lines, { aliases: ["JAL BRG"] });

  await assertFieldError(addRecipe("jalapeno burger", lines), "name", "recipe_name_taken");
  await assertFieldError(addRecipe("Other", lines, { aliases: ["jal brg"] }), "aliases", "recipe_name_taken");
});

test("of two simultaneous edits that would form a cycle, one is refused", async () => {
  const { owner, addRecipe, buildLine } = await createKitchen(server);
  const first = await addRecipe("First", [buildLine("mayonnaise", 1)], PREP);
  const second = await addRecipe("Second", [buildLine("mayonnaise", 1)], PREP);
  const results = await Promise.allSettled([
    owner.patch(`/recipes/${first.id}`, { lines: [buildSubRecipeLine(second)] }),
    owner.patch(`/recipes/${second.id}`, { lines: [buildSubRecipeLine(first)] }),
  ]);

  assert.deepEqual(
    results.flatMap(({ reason }) => reason?.errors.lines.code ?? []),
    ["recipe_cycle"],
  );
});

test("a chain of five sub-recipes cannot be extended at either end", async () => {
  const { owner, addRecipe, buildLine } = await createKitchen(server);
  const spare = await addRecipe("Spare", [buildLine("mayonnaise", 1)], PREP);
  const chain = [await addRecipe("Level 0", [buildLine("mayonnaise", 1)], PREP)];
  while (chain.length <= 5)
    chain.push(await addRecipe(`Level ${chain.length}`, [buildSubRecipeLine(chain.at(-1))], PREP));

  await assertFieldError(addRecipe("Level 6", [buildSubRecipeLine(chain.at(-1))]), "lines", "recipe_too_deep");
  await assertFieldError(
    owner.patch(`/recipes/${chain[0].id}`, { lines: [buildSubRecipeLine(spare)] }),
    "lines",
    "recipe_too_deep",
  );
});

test("a prep recipe cannot be voided, narrowed or given another kind of unit while it is used", async () => {
  const { owner, rootId, restaurant, addRecipe, buildLine } = await createKitchen(server);
  const sauce = await addRecipe("Sauce", [buildLine("mayonnaise", 1)], { ...PREP, nodeId: rootId });
  const dip = await addRecipe("Dip", [buildSubRecipeLine(sauce, 1, "cup")], { nodeId: rootId });
  const voidRecipe = ({ id }) => owner.post(`/recipes/${id}/void`, { reason: "Off the menu" });

  await assert.rejects(voidRecipe(sauce), { status: 422, code: "recipe_in_use" });
  await assertFieldError(
    owner.patch(`/recipes/${sauce.id}`, { nodeId: restaurant.id }),
    "nodeId",
    "recipe_needed_elsewhere",
  );
  await assertFieldError(owner.patch(`/recipes/${sauce.id}`, { yieldUnit: "lb" }), "yieldUnit", "yield_unit_in_use");
  await voidRecipe(dip);
  assert.equal((await voidRecipe(sauce)).voidReason, "Off the menu");
});
