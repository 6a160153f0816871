import Big from "big.js";
import { normalizeSearchText } from "../common/collections.js";

// `size` is exact, in grams, milliliters or pieces. Volumes are US customary.
const UNITS = [
  { symbol: "oz", dimension: "mass", size: "28.349523125", aliases: ["ounce", "onza", "wt oz"] },
  { symbol: "lb", dimension: "mass", size: "453.59237", aliases: ["#", "pound", "libra"] },
  { symbol: "g", dimension: "mass", size: "1", aliases: ["gr", "gram", "gramo"] },
  { symbol: "kg", dimension: "mass", size: "1000", aliases: ["kilo", "kilogram", "kilogramo"] },
  { symbol: "tsp", dimension: "volume", size: "4.92892159375", aliases: ["teaspoon", "cdta", "cucharadita"] },
  { symbol: "tbsp", dimension: "volume", size: "14.78676478125", aliases: ["tbs", "tablespoon", "cda", "cucharada"] },
  { symbol: "fl oz", dimension: "volume", size: "29.5735295625", aliases: ["oz fl", "fluid ounce", "onza liquida"] },
  { symbol: "cup", dimension: "volume", size: "236.5882365", aliases: ["taza"] },
  { symbol: "pt", dimension: "volume", size: "473.176473", aliases: ["pint", "pinta"] },
  { symbol: "qt", dimension: "volume", size: "946.352946", aliases: ["quart"] },
  { symbol: "gal", dimension: "volume", size: "3785.411784", aliases: ["gallon", "galon"] },
  { symbol: "ml", dimension: "volume", size: "1", aliases: ["milliliter", "millilitre", "mililitro"] },
  { symbol: "cl", dimension: "volume", size: "10", aliases: ["centiliter", "centilitre", "centilitro"] },
  { symbol: "l", dimension: "volume", size: "1000", aliases: ["lt", "ltr", "liter", "litre", "litro"] },
  {
    symbol: "each",
    dimension: "count",
    size: "1",
    aliases: ["ea", "pc", "piece", "ct", "unit", "pza", "pieza", "unidad"],
  },
  { symbol: "dozen", dimension: "count", size: "12", aliases: ["dz", "doz", "docena"] },
];

const getUnitKey = (name) => normalizeSearchText(name).replace(/[\s.-]/g, "");

const listInflections = (key) => [key, `${key}s`, `${key}es`];

const UNITS_BY_KEY = new Map(
  UNITS.flatMap((unit) =>
    [unit.symbol, ...unit.aliases].flatMap((name) => listInflections(getUnitKey(name))).map((key) => [key, unit]),
  ),
);

/** Returns `qty` of `fromUnit` in `toUnit` as a Big, or null when no fixed ratio exists (cups to pounds, cases). */
export const convertQuantity = (qty, fromUnit, toUnit) => {
  if (fromUnit === toUnit) return new Big(qty);
  const [fromKey, toKey] = [getUnitKey(fromUnit), getUnitKey(toUnit)];
  if (listInflections(fromKey).includes(toKey) || listInflections(toKey).includes(fromKey)) return new Big(qty);

  const target = UNITS_BY_KEY.get(toKey);
  // Kitchens write "oz" for fluid ounces of anything that is stocked by volume.
  const isFluidOunce = target?.dimension === "volume" && /^(oz|ounce|onza)s?$/.test(fromKey);
  const source = UNITS_BY_KEY.get(isFluidOunce ? "floz" : fromKey);
  if (!source || source.dimension !== target?.dimension) return null;
  return new Big(qty).times(source.size).div(target.size);
};

/** Lists `stockUnit`, then the other standard units that convert to it. */
export const listCompatibleUnits = (stockUnit) => {
  const stock = UNITS_BY_KEY.get(getUnitKey(stockUnit));
  return [
    stockUnit,
    ...UNITS.filter((unit) => unit !== stock && unit.dimension === stock?.dimension).map((unit) => unit.symbol),
  ];
};

/**
 * Returns a recipe line's quantity in `toUnit` as a Big, or null when it cannot be converted.
 * Where no fixed ratio exists, the line's own applies: `unitsPer` of its `unit` make one `perUnit`.
 */
export const convertLineQuantity = ({ qty, unit, unitsPer, perUnit }, toUnit) =>
  convertQuantity(qty, unit, toUnit) ??
  (unitsPer ? convertQuantity(new Big(qty).div(unitsPer), perUnit, toUnit) : null);
