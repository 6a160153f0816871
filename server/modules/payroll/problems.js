import { defineProblems } from "#server/platform/problems.js";

export const createPayrollProblem = defineProblems({
  period_already_closed: [409, "Every restaurant of the node is already closed for the whole range"],
  period_not_ended: [422, "`to` must be before the current business date of every restaurant"],
  period_has_open_punches: [422, "The period has open or held punches; close, approve or void them first"],
});
