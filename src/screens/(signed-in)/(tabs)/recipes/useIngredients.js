import { useMemo } from "react";
import { convertToIngredient } from "#core/recipes/costing.js";
import { useRecipes, useStockedIngredients } from "./api.js";

/** A query for what a recipe can contain, with the costs at `nodeId`: stocked items, then recipes except `recipeId`. */
export const useIngredients = (nodeId, recipeId) => {
  const stockedQuery = useStockedIngredients(nodeId);
  const recipeQuery = useRecipes(nodeId);
  const entries = stockedQuery.data;
  const recipes = recipeQuery.data;
  const data = useMemo(() => {
    if (!entries || !recipes) return undefined;
    return [
      ...entries.map((entry) => ({ ...entry, reference: { catalogEntryId: entry.id } })),
      ...recipes
        .filter(({ id }) => id !== recipeId)
        .map((recipe) => ({
          ...convertToIngredient(recipe),
          id: recipe.id,
          kind: recipe.kind,
          reference: { recipeId: recipe.id },
        })),
    ];
  }, [entries, recipes, recipeId]);
  return { ...(entries ? recipeQuery : stockedQuery), data };
};
