import { normalizeSearchText } from "../common/collections.js";
import { convertLineQuantity } from "./units.js";

/** The key on which a sold item's name matches a recipe. */
export const getNameKey = (name) => normalizeSearchText(name.trim());

/**
 * Maps each name key to the menu item that applies at the node with `path` (node ids from the root down).
 * The nearest node wins, and at one node a name wins over an alias. A replacement inherits the aliases above it.
 */
export const resolveMenu = (recipesByNodeId, path) => {
  const menuItemsByName = new Map();
  const namesBySoldKey = new Map();
  for (const nodeId of path) {
    const menuItems = (recipesByNodeId.get(nodeId) ?? []).filter(
      ({ kind, voidedAt }) => kind === "menuItem" && !voidedAt,
    );
    for (const { aliases, nameKey } of menuItems) {
      for (const alias of aliases) namesBySoldKey.set(getNameKey(alias), nameKey);
    }
    for (const recipe of menuItems) {
      namesBySoldKey.set(recipe.nameKey, recipe.nameKey);
      menuItemsByName.set(recipe.nameKey, recipe);
    }
  }
  return new Map([...namesBySoldKey].map(([soldKey, nameKey]) => [soldKey, menuItemsByName.get(nameKey)]));
};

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
