import { defineProblems } from "#server/platform/problems.js";

export const createTimeClockProblem = defineProblems({
  punch_out_of_order: [
    409,
    ({ punchType, clockState }) => `type "${punchType}" is not allowed in state "${clockState}"`,
  ],
});
