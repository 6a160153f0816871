import { defineProblems } from "#server/platform/problems.js";

export const createImportProblem = defineProblems({
  import_already_committed: [409, "The import is already committed"],
  import_too_large: [
    413,
    ({ maxMegabytes, maxFileCount }) => `An import takes ${maxFileCount} files and ${maxMegabytes} MB at most`,
  ],
  import_too_many_rows: [413, ({ max }) => `The files have more than ${max} data rows`],
  import_too_many_columns: [413, ({ file, max }) => `"${file}" has more than ${max} columns`],
  import_too_many_days: [413, ({ max }) => `The files have more than ${max} restaurant days`],
  import_too_many_locations: [413, ({ max }) => `The location column has more than ${max} distinct values`],
  import_too_complex: [413, "Reading the files exceeded the time or memory limit"],
  import_workbook: [422, ({ file }) => `"${file}" is a workbook or an archive; paste its cells or save it as CSV`],
  import_not_text: [422, ({ file }) => `"${file}" is not CSV or TSV text`],
  import_empty: [422, "The files have no data rows"],
  import_broken_quotes: [422, ({ file, line }) => `"${file}" has an unbalanced quotation mark on line ${line}`],
  import_not_ready: [422, "The preview has an open question, a missing column, an unmatched location or no valid row"],
  import_has_problem_rows: [422, ({ count }) => `${count} rows have problems; set skipProblemRows to leave them out`],
});
