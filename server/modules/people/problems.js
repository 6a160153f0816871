import { defineProblems } from "#server/platform/problems.js";

export const createPeopleProblem = defineProblems({
  employee_terminated: [409, "The employee is terminated"],
  employee_active: [409, "The employee is already active"],
  employee_has_account: [409, "The employee is already linked to a user"],
  employee_has_punches: [409, "An employee with punches cannot be voided; terminate the employee instead"],
  rate_period_closed: [409, ({ from, to }) => `The rate would change pay in the closed period ${from} to ${to}`],
  too_many_pay_rates: [422, ({ max }) => `An employee can have at most ${max} pay rates`],
});
