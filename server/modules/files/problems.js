import { defineProblems } from "#server/platform/problems.js";

export const createFilesProblem = defineProblems({
  folder_not_empty: [422, ({ count }) => `folder still holds ${count} shared items`],
});
