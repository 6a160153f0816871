import { roundAmount, roundQuantity } from "../../common/decimal.js";
import { recipeRowSchema } from "../../recipes/schemas.js";
import { IMPORT_LIMITS } from "../limits.js";
import { createRecordCollector } from "./recordCollector.js";
import { validateRecord } from "./validateRecord.js";

const fields = {
  menuItem: {
    type: "text",
    headers: "menu item, recipe, recipe name, dish, plato, platillo, receta, artículo del menú",
    companion: { field: "ingredient", headers: "item, product, name, artículo, producto, nombre" },
  },
  ingredient: {
    type: "text",
    headers: "ingredient, ingredient name, ingredients, inventory item, component, ingrediente, ingredientes, insumo",
    companion: { field: "menuItem", headers: "item, product, artículo, producto" },
  },
  qty: { type: "measure", headers: "quantity, qty, amount, portion, cantidad, cant, porción" },
  unit: { type: "text", headers: "unit, units, uom, unit of measure, measure, unidad, unidad de medida, medida" },
  price: {
    type: "number",
    headers: "menu price, selling price, sale price, price, precio de venta, precio, pvp",
    convertValue: roundAmount,
  },
};

/** A row with a blank menu item continues the one above, which may stand on a heading row of its own. */
const createRowParser = (row) => {
  let menuItem = null;
  let headingPrice = null;
  return () => {
    const price = row.readValue("price");
    if (row.readText("menuItem")) {
      menuItem = row.readValue("menuItem");
      headingPrice = price;
      if (!row.readText("ingredient") && !row.readText("qty")) return { outcome: "summary" };
    }
    const measure = row.readValue("qty");
    return validateRecord(row, recipeRowSchema, {
      menuItem,
      ingredient: row.readValue("ingredient"),
      qty: measure && roundQuantity(measure.qty),
      unit: measure?.unit ?? row.readValue("unit")?.normalize("NFKC"),
      price: price ?? headingPrice,
    });
  };
};

export const recipesDefinition = {
  fields,
  nameField: "ingredient",
  requiredFields: [["menuItem"], ["ingredient"], ["qty"]],
  maxRowCount: IMPORT_LIMITS.rowCount,
  createRowParser,
  createCollector: (report) => createRecordCollector(report),
};
