import { defineProblems } from "#server/platform/problems.js";

export const createRecipeProblem = defineProblems({
  recipe_in_use: [422, ({ name }) => `The recipe is an ingredient of "${name}"`],
});
