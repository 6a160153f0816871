// In the app's form, each line also holds its `ingredient`, which the schema strips on submit.
import Big from "big.js";
import { roundAmount } from "../common/decimal.js";
import { costLine, summarizeCost } from "./costing.js";
import { recipeSchema } from "./schemas.js";

const convertToFormLine = ({ catalogEntryId, recipeId, qty, unit, unitsPer, perUnit, ...costedLine }) => {
  const { name, stockUnit, unitCost, issue } = costedLine;
  const reference = recipeId ? { recipeId } : { catalogEntryId };
  const ingredient = {
    id: recipeId ?? catalogEntryId,
    reference,
    name,
    unit: stockUnit,
    unitCost,
    isIncomplete: issue === "incomplete",
  };
  // Saving reads `unitsPer` against the ingredient's current unit, so one that was typed for another is asked again.
  return { ...reference, qty, unit, ...(perUnit === stockUnit && { unitsPer, perUnit }), ingredient };
};

/** Takes a costed recipe, or the few values from which a new one starts. */
export const buildFormValues = ({
  nodeId,
  kind = "menuItem",
  name = "",
  price,
  aliases = [],
  yieldQty = "1",
  yieldUnit = "each",
  lines = [],
}) => ({
  nodeId,
  kind,
  name,
  price: price || null,
  aliases,
  yieldQty: new Big(yieldQty).toFixed(),
  yieldUnit,
  lines: lines.map(convertToFormLine),
});

/** Costs the form's current values. A half-typed price or yield is left out. */
export const previewRecipe = (values) => {
  const getValidValue = (key) => (recipeSchema.fields[key].isValidSync(values[key]) ? values[key] : null);
  const recipe = { ...values, price: getValidValue("price"), yieldQty: getValidValue("yieldQty") ?? "1" };
  const lines = values.lines.map((line) => costLine(line, line.ingredient));
  return { ...recipe, lines, ...summarizeCost(lines, recipe) };
};

/** Returns the mean price at which an item sold, or "" when refunds leave none. */
export const calculateMeanPrice = ({ qty, sales }) =>
  new Big(qty).gt(0) && new Big(sales).gt(0) ? roundAmount(new Big(sales).div(qty)) : "";
