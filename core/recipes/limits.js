export const RECIPE_LIMITS = {
  lineCount: 100,
  aliasCount: 20,
  /** The levels of sub-recipes beneath a recipe. */
  nestingDepth: 5,
};
