import Big from "big.js";
import { calculatePercent, divideToRate, roundAmount, roundRate, sumDecimals } from "../common/decimal.js";
import { convertLineQuantity } from "./units.js";

/**
 * @typedef {object} Ingredient A catalog entry, or a sub-recipe measured in its yield unit.
 * @property {string} name
 * @property {string} unit
 * @property {string | null} unitCost Null when the restaurant does not stock it.
 * @property {boolean} [isIncomplete] Whether a sub-recipe has a line without a cost.
 */

const findCostIssue = (stockQty, { unitCost, isIncomplete }) => {
  if (stockQty === null) return "unitMismatch";
  if (unitCost === null) return "notStocked";
  if (isIncomplete) return "incomplete";
  return new Big(unitCost).eq(0) ? "noCost" : null;
};

/** Adds the ingredient's details, the quantity in its unit and the cost to `line`. */
export const costLine = (line, ingredient) => {
  const stockQty = convertLineQuantity(line, ingredient.unit);
  const hasCost = stockQty !== null && ingredient.unitCost !== null;
  // A repeating quotient (1 of a dozen) is cut at 20 decimals. Rounding at 12 restores an exact half cent.
  const exactCost = hasCost ? stockQty.times(ingredient.unitCost).round(12).toFixed() : null;
  return {
    ...line,
    name: ingredient.name,
    stockUnit: ingredient.unit,
    stockQty: stockQty && roundRate(stockQty),
    unitCost: ingredient.unitCost,
    exactCost,
    cost: exactCost && roundAmount(exactCost),
    issue: findCostIssue(stockQty, ingredient),
  };
};

/** Totals the results of costLine. The margin is null while a line has no cost, since it would be overstated. */
export const summarizeCost = (lines, { kind, price, yieldQty }) => {
  const plateCost = roundAmount(sumDecimals(lines.map((line) => line.cost ?? 0)));
  // Another recipe can use many batches, which would multiply their rounding.
  const batchCost = kind === "prep" ? sumDecimals(lines.map((line) => line.exactCost ?? 0)) : new Big(plateCost);
  const isIncomplete = lines.some((line) => line.cost === null || line.issue === "incomplete");
  const hasMargin = Boolean(price) && !isIncomplete;
  return {
    plateCost,
    unitCost: divideToRate(batchCost, yieldQty),
    isIncomplete,
    margin: hasMargin ? roundAmount(new Big(price).minus(plateCost)) : null,
    foodCostPct: hasMargin ? calculatePercent(plateCost, price) : null,
  };
};

/** Describes a costed recipe as an Ingredient. */
export const convertToIngredient = ({ name, yieldUnit, unitCost, isIncomplete }) => ({
  name,
  unit: yieldUnit,
  unitCost,
  isIncomplete,
});

/** Returns `costRecipe(id)`. Each recipe is costed once, however many others use it. */
export const createRecipeCoster = (recipesById, entriesById) => {
  const costedById = new Map();
  const getIngredient = ({ recipeId, catalogEntryId }) =>
    recipeId ? convertToIngredient(costRecipe(recipeId)) : entriesById.get(catalogEntryId);
  const costRecipe = (id) => {
    if (!costedById.has(id)) {
      const recipe = recipesById.get(id);
      const lines = recipe.lines.map((line) => costLine(line, getIngredient(line)));
      costedById.set(id, { ...recipe, lines, ...summarizeCost(lines, recipe) });
    }
    return costedById.get(id);
  };
  return costRecipe;
};
