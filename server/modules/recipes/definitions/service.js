import { getNameKey } from "#core/recipes/menu.js";
import { listSubRecipeIds } from "#core/recipes/nesting.js";
import { createCollection } from "#server/platform/collection.js";
import { createId } from "#server/platform/ids.js";
import { requireFound } from "#server/platform/problems.js";
import { insertRow, updateRow } from "#server/platform/rows.js";
import { costRecipes } from "../costs/service.js";
import { lockRecipeGraph } from "../graph/queries.js";
import { loadRecipeGraph } from "../graph/service.js";
import { createRecipeProblem } from "../problems.js";
import { queryRecipeIdPage } from "./queries.js";
import {
  buildStoredLines,
  checkNames,
  checkNesting,
  checkParentRecipes,
  checkSubRecipes,
  listParentRecipes,
} from "./validation.js";

// A menu item is one portion, and a prep recipe is not sold.
const FIXED_VALUES_BY_KIND = { menuItem: { yieldQty: "1", yieldUnit: "each" }, prep: { price: null, aliases: [] } };

const presentRecipe = (context, { nameKey, ...recipe }) => ({
  ...recipe,
  nodeName: context.tree.nodesById.get(recipe.nodeId).name,
  isInherited: !context.scope.hasNode(recipe.nodeId),
});

const collection = createCollection({ table: "recipes", kind: "recipe", presentRecord: presentRecipe });

/** Returns the readable recipes `recipeIds` with their costs at `nodeId` (default: the caller's node). */
export const readRecipes = async (context, recipeIds, nodeId) => {
  const recipesById = await loadRecipeGraph(context.db, { recipeIds });
  const recipes = recipeIds.map((id) => requireFound(recipesById.get(id)));
  for (const recipe of recipes) context.scope.requireInheritedNode(recipe.nodeId);
  const costedRecipes = await costRecipes(context, { recipes, recipesById, nodeId });
  return costedRecipes.map((recipe) => presentRecipe(context, recipe));
};

const readRecipe = async (context, id, nodeId) => (await readRecipes(context, [id], nodeId))[0];

const listRecipes = async (context, { nodeId, ...query }) => {
  const { db, scope } = context;
  const { path } = scope.requireNode(nodeId);
  const page = await queryRecipeIdPage(db, { ...query, path, nodeIds: scope.listInheritedNodeIds(nodeId) });
  const recipeIds = page.data.map((row) => row.id);
  return { ...page, data: await readRecipes(context, recipeIds, nodeId) };
};

/** Checks the recipe that results from applying `changes` to `before`, and returns the column values to write. */
const buildColumnValues = async (context, changes, before) => {
  const { db, scope } = context;
  const merged = { ...before, ...changes };
  const derivedValues = { ...FIXED_VALUES_BY_KIND[merged.kind], nameKey: getNameKey(merged.name) };
  const recipe = { ...merged, ...derivedValues };
  scope.requireNode(recipe.nodeId);
  const nodeIds = [recipe.nodeId, ...(before ? scope.listNodeIds(before.nodeId) : [])];
  const recipesById = await loadRecipeGraph(db, { nodeIds, recipeIds: listSubRecipeIds(recipe) });

  checkSubRecipes(context, recipe, recipesById);
  checkNames(recipe, recipesById);
  checkNesting(recipe, recipesById);
  checkParentRecipes(context, recipe, recipesById);
  const lines = changes.lines && JSON.stringify(await buildStoredLines(db, changes.lines, recipesById));
  return { ...changes, ...derivedValues, lines };
};

const createRecipe = async (context, { id = createId(), ...values }) => {
  await lockRecipeGraph(context.db);
  const after = await insertRow(context.db, "recipes", await buildColumnValues(context, { ...values, id }));
  collection.recordChange(context, "create", { after });
  return readRecipe(context, id);
};

const updateRecipe = async (context, id, changes) => {
  await lockRecipeGraph(context.db);
  const before = await collection.lockRow(context, id);
  const after = await updateRow(context.db, "recipes", id, await buildColumnValues(context, changes, before));
  collection.recordChange(context, "update", { before, after });
  return readRecipe(context, id);
};

const voidRecipe = async (context, id, values) => {
  await lockRecipeGraph(context.db);
  const { nodeId } = await collection.lockRow(context, id);
  const recipesById = await loadRecipeGraph(context.db, { nodeIds: context.scope.listNodeIds(nodeId) });
  const parent = listParentRecipes(recipesById, id).find((recipe) => context.scope.hasNode(recipe.nodeId));
  if (parent) throw createRecipeProblem("recipe_in_use", { name: parent.name });
  return collection.voidRecord(context, id, values);
};

export const recipeService = {
  listRecords: listRecipes,
  readRecord: readRecipe,
  createRecord: createRecipe,
  updateRecord: updateRecipe,
  voidRecord: voidRecipe,
};
