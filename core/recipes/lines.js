import { convertQuantity } from "./units.js";

/**
 * Returns the stored form of a validated line whose ingredient is measured in `ingredientUnit`,
 * or null when the units have no fixed ratio and the line has no `unitsPer`.
 */
export const buildStoredLine = ({ catalogEntryId, recipeId, qty, unit, unitsPer }, ingredientUnit) => {
  const line = { ...(recipeId ? { recipeId } : { catalogEntryId }), qty, unit: unit || ingredientUnit };
  if (convertQuantity(qty, line.unit, ingredientUnit)) return line;
  return unitsPer ? { ...line, unitsPer, perUnit: ingredientUnit } : null;
};
