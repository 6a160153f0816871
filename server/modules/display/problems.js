import { defineProblems } from "#server/platform/problems.js";

export const createDisplayProblem = defineProblems({
  self_award: [403, "employeeId must not be the caller's own employee record"],
});
