import { indexBy } from "#core/common/collections.js";
import { listCatalogEntries, listRecipesWithSubRecipes } from "./queries.js";

export const listCatalogEntryIds = (recipes) => [
  ...new Set(recipes.flatMap((recipe) => recipe.lines.map((line) => line.catalogEntryId)).filter(Boolean)),
];

/** Returns a Map by id of the unvoided recipes at `nodeIds`, the recipes `recipeIds` and all their sub-recipes. */
export const loadRecipeGraph = async (db, { nodeIds = [], recipeIds = [] }) =>
  indexBy(await listRecipesWithSubRecipes(db, { nodeIds, recipeIds }));

/** Returns a Map by id of the catalog entries that `recipes` name. */
export const loadCatalogEntries = async (db, recipes) => {
  const ids = listCatalogEntryIds(recipes);
  return indexBy(ids.length > 0 ? await listCatalogEntries(db, ids) : []);
};
