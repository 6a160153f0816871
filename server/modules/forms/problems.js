import { defineProblems } from "#server/platform/problems.js";

export const createFormProblem = defineProblems({
  form_not_assignee: [403, "The assignment's assigneeId is another user"],
  form_not_submitted: [409, "The action requires a submitted assignment"],
  form_needs_no_action: [409, "The assignment has no failed answer that awaits a follow-up"],
  form_not_shareable: [409, "The assignment is not confidential, or is already shared"],
  template_version_conflict: [409, "version is not the template's current version"],
  form_log_too_long: [422, ({ max }) => `The range from..to holds more than ${max} submitted forms`],
});
