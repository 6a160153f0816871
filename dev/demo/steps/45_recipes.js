import Big from "big.js";
import { convertQuantity } from "../../../core/recipes/units.js";
import { MENU } from "../menu.js";

// Left without a recipe, so that the list of such items has an entry.
const UNMATCHED_ITEM = "Fountain soda";

// Each prep recipe takes these ingredients of its menu item, multiplied by `portionCount`.
const PREP_RECIPES = [
  {
    name: "House burger sauce",
    menuItem: "Classic burger",
    ingredientNames: ["Mayonnaise", "Pickles"],
    portionCount: 125,
  },
  { name: "Guacamole", menuItem: "Fish tacos", ingredientNames: ["Avocados", "Limes"], portionCount: 24 },
];

const PORTION = { qty: 2, unit: "fl oz" };

const KITCHEN_UNITS = { lb: "oz", gal: "fl oz" };

export const loadStep = async ({ owner, rootId: nodeId, dates, setClock }) => {
  setClock(dates[0], "08:00");
  const { data: entries } = await owner.get("/recipe-ingredients");
  const buildLine = (name, stockQty) => {
    const entry = entries.find((candidate) => candidate.name === name);
    const unit = KITCHEN_UNITS[entry.unit] ?? entry.unit;
    return { catalogEntryId: entry.id, qty: convertQuantity(stockQty, entry.unit, unit).toFixed(), unit };
  };

  for (const { name, price, ingredients } of MENU.filter((item) => item.name !== UNMATCHED_ITEM)) {
    const prep = PREP_RECIPES.find(({ menuItem }) => menuItem === name);
    const lines = Object.entries(ingredients)
      .filter(([ingredientName]) => !prep?.ingredientNames.includes(ingredientName))
      .map(([ingredientName, qty]) => buildLine(ingredientName, qty));
    if (prep) {
      const { id } = await owner.post("/recipes", {
        nodeId,
        kind: "prep",
        name: prep.name,
        yieldQty: prep.portionCount * PORTION.qty,
        yieldUnit: PORTION.unit,
        lines: prep.ingredientNames.map((ingredientName) =>
          buildLine(ingredientName, new Big(ingredients[ingredientName]).times(prep.portionCount)),
        ),
      });
      lines.push({ recipeId: id, ...PORTION });
    }
    await owner.post("/recipes", { nodeId, name, price, lines });
  }
};
