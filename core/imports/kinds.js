/** The permission that each kind of import requires. */
export const IMPORT_PERMISSIONS = {
  sales: "sales.edit",
  items: "inventory.edit",
  people: "people.edit",
  assets: "equipment.edit",
  recipes: "recipes.edit",
};

export const IMPORT_KINDS = Object.keys(IMPORT_PERMISSIONS);
