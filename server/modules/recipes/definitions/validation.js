import { buildStoredLine } from "#core/recipes/lines.js";
import { RECIPE_LIMITS } from "#core/recipes/limits.js";
import { getNameKey } from "#core/recipes/menu.js";
import { createNestingCheck, listSubRecipeIds } from "#core/recipes/nesting.js";
import { convertLineQuantity } from "#core/recipes/units.js";
import { createFieldProblem, requireFound } from "#server/platform/problems.js";
import { loadCatalogEntries } from "../graph/service.js";

export const listParentRecipes = (recipesById, id) =>
  [...recipesById.values()].filter((recipe) => !recipe.voidedAt && listSubRecipeIds(recipe).includes(id));

const appliesAt = (context, recipe, nodeId) => context.tree.nodesById.get(nodeId).path.includes(recipe.nodeId);

export const checkSubRecipes = (context, recipe, recipesById) => {
  for (const [index, { recipeId }] of recipe.lines.entries()) {
    if (!recipeId) continue;
    const subRecipe = requireFound(recipesById.get(recipeId));
    context.scope.requireInheritedNode(subRecipe.nodeId);
    if (subRecipe.voidedAt || !appliesAt(context, subRecipe, recipe.nodeId)) {
      throw createFieldProblem(`lines[${index}].recipeId`, "sub_recipe_unavailable", { name: subRecipe.name });
    }
  }
};

/** Resolves the units of validated `lines` against their ingredients. */
export const buildStoredLines = async (db, lines, recipesById) => {
  const entriesById = await loadCatalogEntries(db, [{ lines }]);
  return lines.map((line, index) => {
    const stockUnit = line.recipeId
      ? recipesById.get(line.recipeId).yieldUnit
      : requireFound(entriesById.get(line.catalogEntryId)).unit;
    const storedLine = buildStoredLine(line, stockUnit);
    if (!storedLine)
      throw createFieldProblem(`lines[${index}].unit`, "unit_not_convertible", { unit: line.unit, stockUnit });
    return storedLine;
  });
};

/** At one node, a name or alias identifies one recipe of a kind. */
export const checkNames = (recipe, recipesById) => {
  const aliasKeys = recipe.aliases.map(getNameKey);
  for (const other of recipesById.values()) {
    if (other.id === recipe.id || other.voidedAt || other.nodeId !== recipe.nodeId || other.kind !== recipe.kind)
      continue;
    const otherKeys = [other.name, ...other.aliases].map(getNameKey);
    if (otherKeys.includes(recipe.nameKey)) throw createFieldProblem("name", "recipe_name_taken", { name: other.name });
    if (otherKeys.some((key) => aliasKeys.includes(key))) {
      throw createFieldProblem("aliases", "recipe_name_taken", { name: other.name });
    }
  }
};

export const checkNesting = (recipe, recipesById) => {
  const code = createNestingCheck(new Map(recipesById).set(recipe.id, recipe))(recipe.id);
  if (code) throw createFieldProblem("lines", code, { max: RECIPE_LIMITS.nestingDepth });
};

/** Rejects a new node or yield unit that would break a recipe which uses this one. */
export const checkParentRecipes = (context, recipe, recipesById) => {
  for (const { name, nodeId, lines } of listParentRecipes(recipesById, recipe.id)) {
    if (!context.scope.hasNode(nodeId)) continue;
    if (!appliesAt(context, recipe, nodeId)) throw createFieldProblem("nodeId", "recipe_needed_elsewhere", { name });
    const brokenLine = lines.find(
      (line) => line.recipeId === recipe.id && !convertLineQuantity(line, recipe.yieldUnit),
    );
    if (brokenLine) throw createFieldProblem("yieldUnit", "yield_unit_in_use", { name, unit: brokenLine.unit });
  }
};
