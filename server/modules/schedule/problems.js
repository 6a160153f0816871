import { defineProblems } from "#server/platform/problems.js";

export const createScheduleProblem = defineProblems({
  shift_overlap: [409, "The employee already has a shift that overlaps start and end"],
  shift_published: [409, "A published shift cannot be deleted; void it"],
  shift_started: [409, "The shift has already started"],
  shift_not_offered: [409, "The shift is neither open nor offered by another employee"],
  shift_already_offered: [409, "The shift already has an offer or a claim"],
  schedule_request_settled: [409, "The request no longer awaits this action"],
  schedule_changed: [409, "The week's shifts, staff or forecast changed while it was being solved"],
  nothing_to_undo: [409, "The week has no unpublished auto-schedule or copy"],
  schedule_too_large: [422, "The employee count, hourly forecast or minimum crew exceeds what auto-schedule accepts"],
  not_on_staff: [422, "The caller has no active employee record at the restaurant"],
  solver_busy: [429, "The auto-schedule queue is full; retry the request"],
});
