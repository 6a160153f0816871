import { normalizeSearchText } from "../common/collections.js";
import { convertLineQuantity } from "./units.js";

/** The key on which a sold item's name matches a recipe. */
export const getNameKey = (name) => normalizeSearchText(name.trim());

/**
 * Maps each name key to the menu item that applies at the node with `path` (node ids from the root down).
 * The nearest node wins, and at one node a name wins over an alias.
 */
export const resolveMenu = (recipesByNodeId, path) =>
  new Map(
    path.flatMap((nodeId) => {
      const menuItems = (recipesByNodeId.get(nodeId) ?? []).filter(
        ({ kind, voidedAt }) => kind === "menuItem" && !voidedAt,
      );
      return [
        ...menuItems.flatMap((recipe) => recipe.aliases.map((alias) => [getNameKey(alias), recipe])),
        ...menuItems.map((recipe) => [getNameKey(recipe.name), recipe]),
      ];
    }),
  );

/**
 * Returns `flattenRecipe(id)`: a Map from catalog entry id to the Big quantity, in stock units, in one unit of the
 * recipe's yield. It gives null when a line at any depth cannot be converted.
 */
export const createRecipeFlattener = (recipesById, entriesById) => {
  const quantitiesById = new Map();

  const listLineQuantities = (line) => {
    if (line.catalogEntryId) {
      const stockQty = convertLineQuantity(line, entriesById.get(line.catalogEntryId).unit);
      return stockQty && [[line.catalogEntryId, stockQty]];
    }
    const usedQty = convertLineQuantity(line, recipesById.get(line.recipeId).yieldUnit);
    const quantities = flattenRecipe(line.recipeId);
    return usedQty && quantities && [...quantities].map(([entryId, qty]) => [entryId, qty.times(usedQty)]);
  };

  const sumQuantities = ({ lines, yieldQty }) => {
    const lineQuantities = lines.map(listLineQuantities);
    if (lineQuantities.includes(null)) return null;
    const totals = new Map();
    for (const [entryId, qty] of lineQuantities.flat()) {
      totals.set(entryId, qty.div(yieldQty).plus(totals.get(entryId) ?? 0));
    }
    return totals;
  };

  const flattenRecipe = (id) => {
    if (!quantitiesById.has(id)) quantitiesById.set(id, sumQuantities(recipesById.get(id)));
    return quantitiesById.get(id);
  };
  return flattenRecipe;
};
