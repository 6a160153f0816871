import { INGREDIENTS } from "../menu.js";

export const SUPPLIERS = {
  produce: {
    name: "Greenleaf Produce",
    email: "orders@greenleaf.example",
    phone: "555-0142",
    deliveryWeekdays: [1, 4],
  },
  protein: { name: "Hudson Meat & Dairy", email: "orders@hudson.example", phone: "555-0177", deliveryWeekdays: [2, 5] },
  dry: { name: "Metro Restaurant Supply", email: "orders@metro.example", phone: "555-0109", deliveryWeekdays: [3] },
};

// [name, supplier, storage area, category, pack name, pack size], in shelf order.
const INGREDIENT_SETUPS = [
  ["Lettuce", "produce", "Walk-in cooler", "Produce", "case", 10],
  ["Tomatoes", "produce", "Walk-in cooler", "Produce", "case", 10],
  ["Avocados", "produce", "Walk-in cooler", "Produce", "case", 24],
  ["Limes", "produce", "Walk-in cooler", "Produce", "bag", 30],
  ["Whole milk", "protein", "Walk-in cooler", "Dairy", "crate", 4],
  ["Eggs", "protein", "Walk-in cooler", "Dairy", "flat", 30],
  ["Cheddar slices", "protein", "Walk-in cooler", "Dairy", "pack", 160],
  ["Parmesan", "protein", "Walk-in cooler", "Dairy", "bag", 5],
  ["Bacon", "protein", "Walk-in cooler", "Meat and fish", "case", 15],
  ["Beef patty", "protein", "Walk-in cooler", "Meat and fish", "case", 40],
  ["Chicken breast", "protein", "Walk-in cooler", "Meat and fish", "case", 20],
  ["Cod fillet", "protein", "Freezer", "Meat and fish", "case", 10],
  ["Frozen fries", "dry", "Freezer", "Frozen", "case", 30],
  ["Vanilla ice cream", "protein", "Freezer", "Frozen", "tub", 3],
  ["Brioche bun", "produce", "Dry storage", "Bakery", "tray", 48],
  ["Corn tortillas", "produce", "Dry storage", "Bakery", "pack", 90],
  ["Red onions", "produce", "Dry storage", "Produce", "bag", 10],
  ["Flour", "dry", "Dry storage", "Pantry", "bag", 25],
  ["Pickles", "dry", "Dry storage", "Pantry"],
  ["Mayonnaise", "dry", "Dry storage", "Pantry", "case", 4],
  ["Ketchup", "dry", "Dry storage", "Pantry", "case", 4],
  ["Fryer oil", "dry", "Dry storage", "Pantry", "jug", 5],
  ["Cola syrup", "dry", "Dry storage", "Drinks", "box", 5],
];

// These are in no recipe. [name, unit, unit cost, use per menu item sold, category, pack name, pack size]
const SUPPLY_SETUPS = [
  ["Napkins", "each", 0.00385, 2, "Paper", "case", 5000],
  ["Takeout boxes", "each", 0.16, 0.2, "Paper", "case", 200],
  ["Paper cups", "each", 0.07, 0.28, "Paper", "sleeve", 250],
  ["Nitrile gloves", "box", 6.5, 0.002, "Cleaning", "case", 10],
  ["Sanitizer", "gal", 11.75, 0.0008, "Cleaning"],
];

export const CATALOG = [
  ...INGREDIENT_SETUPS.map(([name, supplierKey, storageArea, category, packName, packSize]) => {
    const [unit, unitCost] = INGREDIENTS[name];
    return { name, unit, unitCost, supplierKey, storageArea, category, packName, packSize };
  }),
  ...SUPPLY_SETUPS.map(([name, unit, unitCost, usePerSale, category, packName, packSize]) => {
    const setup = { supplierKey: "dry", storageArea: "Supply closet", category, packName, packSize };
    return { name, unit, unitCost, usePerSale, ...setup };
  }),
];

// [item name, reason, typical quantity]
export const TYPICAL_WASTE = [
  ["Lettuce", "expired", 3],
  ["Beef patty", "overcooked", 4],
  ["Brioche bun", "expired", 10],
  ["Chicken breast", "expired", 3],
  ["Frozen fries", "dropped", 4],
  ["Avocados", "expired", 5],
  ["Eggs", "dropped", 6],
  ["Cod fillet", "overcooked", 1],
  ["Tomatoes", "other", 2],
];
