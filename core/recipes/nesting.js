import { RECIPE_LIMITS } from "./limits.js";

// Far above the nesting limit. It keeps an imported chain of thousands of recipes from overflowing the stack.
const MAX_RECURSION_DEPTH = 100;

export const listSubRecipeIds = (recipe) => recipe.lines.map((line) => line.recipeId).filter(Boolean);

/** Returns `measure(id)`: the length of the longest chain of `listNextIds` from `id`, or Infinity if it has a cycle. */
const createChainMeasurer = (listNextIds) => {
  const lengthById = new Map();
  const measure = (id, visitedCount = 0) => {
    if (lengthById.has(id)) return lengthById.get(id);
    if (visitedCount > MAX_RECURSION_DEPTH) return visitedCount;
    // A cycle reaches `id` again while this value is still in the map.
    lengthById.set(id, Infinity);
    const length = listNextIds(id).reduce((max, nextId) => Math.max(max, 1 + measure(nextId, visitedCount + 1)), 0);
    lengthById.set(id, length);
    return length;
  };
  return measure;
};

/**
 * Returns `findViolation(id)`, which gives "recipe_cycle", "recipe_too_deep" or null.
 * The depth counts the recipes that use `id` as well as those that it uses.
 */
export const createNestingCheck = (recipesById) => {
  const parentIdsById = new Map([...recipesById.keys()].map((id) => [id, []]));
  for (const recipe of recipesById.values()) {
    for (const subRecipeId of listSubRecipeIds(recipe)) parentIdsById.get(subRecipeId).push(recipe.id);
  }
  const measureBelow = createChainMeasurer((id) => listSubRecipeIds(recipesById.get(id)));
  const measureAbove = createChainMeasurer((id) => parentIdsById.get(id));
  return (id) => {
    if (measureBelow(id) === Infinity) return "recipe_cycle";
    const hasSubRecipes = measureBelow(id) > 0;
    return hasSubRecipes && measureBelow(id) + measureAbove(id) > RECIPE_LIMITS.nestingDepth ? "recipe_too_deep" : null;
  };
};
