// Figures over submitted forms. Voided and confidential ones never count. Callers check the permission.
import { calculateScore } from "#core/forms/answers.js";
import { deriveAssignment } from "#core/forms/assignments.js";
import { FORM_LIMITS } from "#core/forms/limits.js";
import { createFormProblem } from "../problems.js";
import { listVersions } from "../templates/queries.js";
import { countFailuresByField, listLogEntries, sumAnswerCounts } from "./queries.js";

/**
 * Lists `{ nodeId, date, formCount, answeredCount, failedCount, score }` per restaurant and business date.
 * `groupBy` may be ["nodeId"], ["date"], or [] for one total row. The score divides the sums.
 */
export const listFormScores = async ({ db, scope }, { nodeId, from, to, groupBy = ["nodeId", "date"] }) => {
  const rows = await sumAnswerCounts(db, { nodeIds: scope.listNodeIds(nodeId), from, to, groupBy });
  return rows.map((row) => ({ ...row, score: calculateScore(row) }));
};

/**
 * Lists `{ nodeId, templateId, title, fieldKey, label, failedCount, lastDate, lastAssignmentId }` per restaurant and
 * field, most failures first. The app shows a result at /forms/results/<id>.
 */
export const listFailedChecks = ({ db, scope }, { nodeId, from, to }) =>
  countFailuresByField(db, { nodeIds: scope.listNodeIds(nodeId), from, to });

/** Returns every result of the period with the versions that it was answered against. It never truncates. */
export const readFormLog = async ({ db, scope, now }, { nodeId, ...filter }) => {
  const max = FORM_LIMITS.logSize;
  const rows = await listLogEntries(db, { ...filter, nodeIds: scope.listNodeIds(nodeId), limit: max + 1 });
  if (rows.length > max) throw createFormProblem("form_log_too_long", { max });
  return { data: rows.map((row) => deriveAssignment(row, now)), versions: await listVersions(db, rows) };
};
