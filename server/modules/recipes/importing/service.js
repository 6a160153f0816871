import { indexBy } from "#core/common/collections.js";
import { planRecipeImport } from "#core/recipes/importPlan.js";
import { createId } from "#server/platform/ids.js";
import { createFieldProblem } from "#server/platform/problems.js";
import { costRecipes } from "../costs/service.js";
import { lockRecipeGraph } from "../graph/queries.js";
import { loadRecipeGraph } from "../graph/service.js";
import { listCatalog, upsertMenuItems } from "./queries.js";

const loadPlan = async (context, nodeId, rows) => {
  const { db, scope } = context;
  context.requirePermission("recipes.edit");
  const node = scope.requireNode(nodeId);
  const recipesById = await loadRecipeGraph(db, { nodeIds: scope.listInheritedNodeIds(nodeId) });
  const entries = await listCatalog(db, scope.listNodeIds(nodeId));
  return { recipesById, ...planRecipeImport(rows, { node, recipesById, entries, createId }) };
};

const countChanges = (recipes) => {
  const updatedCount = recipes.filter((recipe) => recipe.before).length;
  return { createdCount: recipes.length - updatedCount, updatedCount };
};

/**
 * Previews importRecipes and writes nothing. Returns `problems` (`{ index, field, code, ...params }`, where `index`
 * is into `rows` and `code` is a field error) and, for the other rows, `createdCount`, `updatedCount` and `recipes`
 * (`{ name, lineCount, price, plateCost, isIncomplete, isReplacement }`).
 */
export const checkRecipeRows = async (context, nodeId, rows) => {
  const { problems, recipes, recipesById } = await loadPlan(context, nodeId, rows);
  const plannedById = new Map([...recipesById, ...indexBy(recipes)]);
  const costedRecipes = await costRecipes(context, { recipes, recipesById: plannedById, nodeId });
  return {
    problems,
    ...countChanges(recipes),
    recipes: costedRecipes.map(({ name, lines, price, plateCost, isIncomplete, before }) => ({
      name,
      lineCount: lines.length,
      price,
      plateCost,
      isIncomplete,
      isReplacement: Boolean(before),
    })),
  };
};

/**
 * Stores `rows` (`{ menuItem, ingredient, qty, unit?, price? }`) as menu items at `nodeId`, which may be any node.
 * A menu item of the same name there has its lines replaced. Throws 422 for a row that checkRecipeRows reports.
 */
export const importRecipes = async (context, nodeId, rows) => {
  await lockRecipeGraph(context.db);
  const { problems, recipes } = await loadPlan(context, nodeId, rows);
  if (problems.length > 0) {
    const { index, field, code, ...params } = problems[0];
    throw createFieldProblem(`rows[${index}].${field}`, code, params);
  }
  await upsertMenuItems(context.db, recipes);
  for (const { before, ...after } of recipes) {
    const action = before ? "update" : "create";
    context.recordChange({
      kind: "recipe",
      action,
      nodeId: after.nodeId,
      recordId: after.id,
      label: after.name,
      before,
      after,
    });
  }
  return countChanges(recipes);
};
