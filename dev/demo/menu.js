// The demo's menu and demand. Sales, recipes and stock all derive from it, so their figures agree.
import { createRandom } from "../../core/common/random.js";
import { DAY_MS, getWeekday } from "../../core/common/time.js";

/** `dailyQty` is an average day at the first restaurant. `ingredients` are in each item's stock unit. */
export const MENU = [
  {
    name: "Classic burger",
    price: 9.5,
    dailyQty: 70,
    ingredients: {
      "Beef patty": 1,
      "Brioche bun": 1,
      Lettuce: 0.06,
      Tomatoes: 0.1,
      "Red onions": 0.04,
      Pickles: 0.01,
      Mayonnaise: 0.006,
    },
  },
  {
    name: "Bacon cheeseburger",
    price: 12,
    dailyQty: 58,
    ingredients: { "Beef patty": 1, "Brioche bun": 1, Bacon: 0.12, "Cheddar slices": 2, Ketchup: 0.008 },
  },
  {
    name: "Crispy chicken sandwich",
    price: 10.5,
    dailyQty: 46,
    ingredients: {
      "Chicken breast": 0.45,
      "Brioche bun": 1,
      Flour: 0.1,
      Lettuce: 0.06,
      Mayonnaise: 0.008,
      "Fryer oil": 0.015,
    },
  },
  {
    name: "Fish tacos",
    price: 12.5,
    dailyQty: 28,
    ingredients: { "Cod fillet": 0.36, "Corn tortillas": 3, Avocados: 0.5, Limes: 0.5 },
  },
  {
    name: "Caesar salad",
    price: 9,
    dailyQty: 22,
    ingredients: { Lettuce: 0.5, Parmesan: 0.06, "Chicken breast": 0.3, Eggs: 1 },
  },
  {
    name: "Fries",
    price: 3.75,
    dailyQty: 135,
    ingredients: { "Frozen fries": 0.45, "Fryer oil": 0.015, Ketchup: 0.01 },
  },
  { name: "Milkshake", price: 5.5, dailyQty: 38, ingredients: { "Vanilla ice cream": 0.09, "Whole milk": 0.04 } },
  { name: "Fountain soda", price: 2.75, dailyQty: 110, ingredients: { "Cola syrup": 0.022 } },
];

/** `[stock unit, unit cost]` of every ingredient. */
export const INGREDIENTS = {
  "Beef patty": ["each", 1.95],
  "Brioche bun": ["each", 0.58],
  Lettuce: ["lb", 1.85],
  Tomatoes: ["lb", 1.7],
  "Red onions": ["lb", 0.95],
  Pickles: ["gal", 7.4],
  Mayonnaise: ["gal", 15.5],
  Bacon: ["lb", 5.6],
  "Cheddar slices": ["each", 0.19],
  Ketchup: ["gal", 8.2],
  "Chicken breast": ["lb", 3.65],
  Flour: ["lb", 0.48],
  "Fryer oil": ["gal", 9.8],
  "Cod fillet": ["lb", 8.4],
  "Corn tortillas": ["each", 0.09],
  Avocados: ["each", 1.15],
  Limes: ["each", 0.24],
  Parmesan: ["lb", 9.9],
  Eggs: ["each", 0.27],
  "Frozen fries": ["lb", 1.45],
  "Vanilla ice cream": ["gal", 14.2],
  "Whole milk": ["gal", 4.3],
  "Cola syrup": ["gal", 21],
};

/** The share of a day's sales in each local clock hour. The restaurants open from 10:00 to 22:00. */
export const HOURLY_SHARES = [
  0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0.04, 0.09, 0.14, 0.11, 0.06, 0.05, 0.06, 0.1, 0.13, 0.11, 0.07, 0.04, 0, 0,
];

const WEEKDAY_FACTORS = [1.05, 0.78, 0.84, 0.9, 1, 1.24, 1.3];
const RESTAURANT_FACTORS = [1, 0.86, 0.72];

/** Returns the menu with the `qty` sold on a whole `date`. The same arguments always give the same result. */
export const listItemsSold = (restaurantIndex, date) => {
  const random = createRandom((Date.parse(date) / DAY_MS) * 10 + restaurantIndex);
  const dayFactor = RESTAURANT_FACTORS[restaurantIndex] * WEEKDAY_FACTORS[getWeekday(date)] * (0.93 + random() * 0.14);
  return MENU.map((item) => ({ ...item, qty: Math.round(item.dailyQty * dayFactor * (0.9 + random() * 0.2)) }));
};
