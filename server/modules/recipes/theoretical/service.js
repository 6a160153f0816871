import { groupBy, indexBy } from "#core/common/collections.js";
import { summarizeTheoreticalCost } from "#core/recipes/theoreticalCost.js";
import { listUnitCosts } from "../costs/queries.js";
import { listCatalogEntries } from "../graph/queries.js";
import { calculateRecipeUse, loadMenus } from "../usage/service.js";
import { queryUnmatchedPage } from "./queries.js";

const listRestaurantIds = (context, nodeId) => context.scope.listRestaurants(nodeId).map((restaurant) => restaurant.id);

/** Returns what the period's items sold should have cost, at each restaurant's current unit costs. */
export const getTheoreticalFoodCost = async (context, { nodeId, from, to }) => {
  const restaurantIds = listRestaurantIds(context, nodeId);
  const uses = await calculateRecipeUse(
    context,
    restaurantIds.map((id) => ({ nodeId: id, from, to })),
  );
  const entryIds = [...new Set(uses.flatMap((use) => [...use.useByCatalogEntryId.keys()]))];
  const sources = restaurantIds.map((id) => ({ costNodeId: id, restaurantId: id }));
  const costsByNodeId = groupBy(await listUnitCosts(context.db, sources, entryIds), (row) => row.costNodeId);
  const restaurants = uses.map((use, index) => ({
    ...use,
    unitCostsByEntryId: new Map(
      costsByNodeId.get(restaurantIds[index])?.map((row) => [row.catalogEntryId, row.unitCost]),
    ),
  }));
  return summarizeTheoreticalCost(restaurants, indexBy(await listCatalogEntries(context.db, entryIds)));
};

export const listUnmatchedItems = async (context, query) => {
  const menusByNodeId = await loadMenus(context, listRestaurantIds(context, query.nodeId));
  const menus = [...menusByNodeId].map(([nodeId, menu]) => ({ nodeId, nameKeys: [...menu.keys()] }));
  return queryUnmatchedPage(context.db, menus, query);
};
