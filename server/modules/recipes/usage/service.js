import { groupBy } from "#core/common/collections.js";
import { roundAmount } from "#core/common/decimal.js";
import { createRecipeFlattener, resolveMenu } from "#core/recipes/menu.js";
import { listRecipeVersions } from "../graph/queries.js";
import { loadCatalogEntries, loadRecipeGraph } from "../graph/service.js";
import { sumRecipeUse } from "./queries.js";

/**
 * Returns a Map from each of `nodeIds` to its menu: a Map from name key to `{ recipe, quantities }`.
 * Nodes that inherit the same recipes share one menu. A recipe whose units no longer convert is left out.
 */
export const loadMenus = async ({ db, tree }, nodeIds) => {
  const paths = [...new Set(nodeIds)].map((nodeId) => tree.nodesById.get(nodeId).path);
  const recipesById = await loadRecipeGraph(db, { nodeIds: [...new Set(paths.flat())] });
  const recipes = [...recipesById.values()];
  const recipesByNodeId = groupBy(recipes, (recipe) => recipe.nodeId);
  const flattenRecipe = createRecipeFlattener(recipesById, await loadCatalogEntries(db, recipes));

  const buildMenu = (path) =>
    new Map(
      [...resolveMenu(recipesByNodeId, path)]
        .map(([nameKey, recipe]) => [nameKey, { recipe, quantities: flattenRecipe(recipe.id) }])
        .filter(([, { quantities }]) => quantities),
    );
  const pathGroups = groupBy(paths, (path) => path.findLast((nodeId) => recipesByNodeId.has(nodeId)));
  return new Map(
    [...pathGroups.values()].flatMap((group) => {
      const menu = buildMenu(group[0]);
      return group.map((path) => [path.at(-1), menu]);
    }),
  );
};

/** Returns a Map from each of `nodeIds` to a text that changes whenever its menu can have changed. */
export const loadMenuVersions = async ({ db, tree }, nodeIds) => {
  const paths = nodeIds.map((nodeId) => tree.nodesById.get(nodeId).path);
  const rows = await listRecipeVersions(db, [...new Set(paths.flat())]);
  const versionsByNodeId = new Map(rows.map(({ nodeId, version }) => [nodeId, version]));
  return new Map(paths.map((path) => [path.at(-1), path.map((nodeId) => versionsByNodeId.get(nodeId)).join()]));
};

const serializeMenu = (menu) =>
  Object.fromEntries([...menu].map(([nameKey, { quantities }]) => [nameKey, Object.fromEntries(quantities)]));

/**
 * Multiplies recipes by items sold for each of `windows` (`{ nodeId, from, to }`: a restaurant and inclusive business
 * dates), in three queries. The caller checks scope. Returns, per window:
 * - `useByCatalogEntryId`: a Map to decimal strings in stock units, for the ingredients of the items that were sold
 * - `menuEntryIds`: a Set of the catalog entries in any menu item of that restaurant, sold or not
 * - `coveredSales` and `totalSales`: the sales of items that have a recipe, and all sales
 * - `itemizedDayCount` and `dayCount`: the days with items sold, and all days with sales
 */
export const calculateRecipeUse = async (context, windows) => {
  if (windows.length === 0) return [];
  const menusByNodeId = await loadMenus(
    context,
    windows.map((window) => window.nodeId),
  );
  const menus = [...new Set(menusByNodeId.values())];
  const entryIdSets = menus.map(
    (menu) => new Set([...menu.values()].flatMap(({ quantities }) => [...quantities.keys()])),
  );
  const periods = windows.map(({ nodeId, from, to }) => ({
    nodeId,
    from,
    to,
    menuIndex: menus.indexOf(menusByNodeId.get(nodeId)),
  }));

  const rows = await sumRecipeUse(context.db, periods, menus.map(serializeMenu));
  return rows.map(({ quantities, coveredSales, totalSales, ...dayCounts }, index) => ({
    useByCatalogEntryId: new Map(Object.entries(quantities ?? {})),
    menuEntryIds: entryIdSets[periods[index].menuIndex],
    coveredSales: roundAmount(coveredSales),
    totalSales: roundAmount(totalSales),
    ...dayCounts,
  }));
};
