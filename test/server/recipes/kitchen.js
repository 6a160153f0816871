const ITEMS = {
  patty: ["Beef patty", "each", "0.85"],
  bun: ["Brioche bun", "each", "0.32"],
  cheddar: ["Cheddar slice", "each", "0.11"],
  fries: ["Fries", "lb", "1.15"],
  mayonnaise: ["Mayonnaise", "gal", "16.00"],
  pickles: ["Pickles", "case", "24.00"],
};

/** Creates an organization whose first restaurant stocks ITEMS, with functions that add recipes and sales there. */
export const createKitchen = async (server) => {
  const organization = await server.createOrganization();
  const { owner, restaurant } = organization;
  const addItem = (key, values) => {
    const [name, unit, unitCost] = ITEMS[key];
    return owner.post("/items", {
      nodeId: restaurant.id,
      name,
      unit,
      unitCost,
      parLevel: 0,
      storageArea: "Walk-in",
      ...values,
    });
  };
  const items = {};
  for (const key of Object.keys(ITEMS)) items[key] = await addItem(key);

  return {
    ...organization,
    items,
    addItem,
    buildLine: (key, qty, unit) => ({ catalogEntryId: items[key].catalogEntryId, qty, unit }),
    addRecipe: (name, lines, values) => owner.post("/recipes", { nodeId: restaurant.id, name, lines, ...values }),
    addSalesDay: (date, sales, soldItems, nodeId = restaurant.id) =>
      owner.post("/sales-days", { nodeId, date, sales, items: soldItems }),
  };
};
