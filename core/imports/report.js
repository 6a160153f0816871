import { IMPORT_LIMITS } from "./limits.js";

/** Every data row of an import is counted under exactly one key of `rowCounts`. */
export const createReport = () => ({
  rowCounts: { imported: 0, repeated: 0, excluded: 0, summary: 0, unassigned: 0, problem: 0 },
  errors: [],
  warnings: [],
  warningCount: 0,
  questions: [],
  missingColumns: [],
});

/** Records a row that cannot be imported. `problem` is `{ file, line, header, value, code, ...params }`. */
export const addError = (report, problem) => {
  report.rowCounts.problem += 1;
  if (report.errors.length < IMPORT_LIMITS.listedProblemCount) report.errors.push({ ...problem, severity: "error" });
};

/** Records something to check about a row that does not prevent the import. */
export const addWarning = (report, problem) => {
  report.warningCount += 1;
  if (report.warnings.length < IMPORT_LIMITS.listedProblemCount) {
    report.warnings.push({ ...problem, severity: "warning" });
  }
};

/** Adds `question`, unless an earlier file has the same one with the same answer. */
export const addQuestion = (report, question) => {
  const isSame = (other) => ["setting", "header", "answer"].every((key) => other[key] === question[key]);
  if (!report.questions.some(isSame)) report.questions.push(question);
};
