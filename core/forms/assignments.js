import { calculateScore } from "./answers.js";

/** An assignment becomes overdue after the instant `due`, not at it. */
export const getAssignmentStatus = ({ due, submittedAt }, now) => {
  if (submittedAt) return "submitted";
  return new Date(due) < now ? "overdue" : "assigned";
};

/** Adds the derived `status`, `score` and `needsAction` to an assignment. */
export const deriveAssignment = (assignment, now) => ({
  ...assignment,
  status: getAssignmentStatus(assignment, now),
  score: calculateScore(assignment),
  needsAction: assignment.failedCount > 0 && !assignment.followedUpAt,
});

export const isAssignedTo = ({ assigneeId }, userId) => !assigneeId || assigneeId === userId;

/** Returns the fields of the version, among `versions`, that `assignment` is answered against. */
export const findVersionFields = (versions, { templateId, templateVersion }) =>
  versions.find((version) => version.templateId === templateId && version.version === templateVersion).fields;
