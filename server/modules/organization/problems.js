import { defineProblems } from "#server/platform/problems.js";

export const createOrganizationProblem = defineProblems({
  invalid_code: [401, "The sign-in code is wrong, used or expired"],
  account_disabled: [401, "The user is disabled"],
  already_member: [409, "The email already belongs to an organization"],
  mail_unavailable: [503, "The sign-in code could not be sent"],
});
