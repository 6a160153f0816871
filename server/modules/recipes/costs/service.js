import { groupBy, indexBy } from "#core/common/collections.js";
import { createRecipeCoster } from "#core/recipes/costing.js";
import { loadCatalogEntries } from "../graph/service.js";
import { listUnitCosts, queryIngredientPage } from "./queries.js";

const listActiveRestaurantIds = (scope, nodeId) =>
  scope
    .listRestaurants(nodeId)
    .filter((restaurant) => !restaurant.voidedAt)
    .map((restaurant) => restaurant.id);

/**
 * Returns `recipes` with their costs at the restaurants that are beneath both `nodeId` and the recipe's own node.
 * `recipesById` must hold every sub-recipe.
 */
export const costRecipes = async ({ db, scope }, { recipes, recipesById, nodeId }) => {
  if (recipes.length === 0) return [];
  const node = scope.requireNode(nodeId);
  const getCostNodeId = (recipe) => (node.path.includes(recipe.nodeId) ? node.id : recipe.nodeId);
  const costNodeIds = [...new Set(recipes.map(getCostNodeId))];
  const sources = costNodeIds.flatMap((costNodeId) =>
    listActiveRestaurantIds(scope, costNodeId).map((restaurantId) => ({ costNodeId, restaurantId })),
  );
  const entriesById = await loadCatalogEntries(db, [...recipesById.values()]);
  const costsByNodeId = groupBy(await listUnitCosts(db, sources, [...entriesById.keys()]), (row) => row.costNodeId);

  const createCoster = (costNodeId) => {
    const costsByEntryId = indexBy(costsByNodeId.get(costNodeId) ?? [], (row) => row.catalogEntryId);
    const addCost = (entry) => ({ ...entry, unitCost: costsByEntryId.get(entry.id)?.unitCost ?? null });
    return createRecipeCoster(recipesById, indexBy([...entriesById.values()].map(addCost)));
  };
  const costersByNodeId = new Map(costNodeIds.map((costNodeId) => [costNodeId, createCoster(costNodeId)]));
  return recipes.map((recipe) => costersByNodeId.get(getCostNodeId(recipe))(recipe.id));
};

export const listIngredients = ({ db, scope }, query) =>
  queryIngredientPage(db, listActiveRestaurantIds(scope, query.nodeId), query);
