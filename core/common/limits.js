/** Limits shared by every module. docs/limits.md lists them with the per-module ones. */
export const LIMITS = {
  bodyBytes: 2 * 1024 * 1024,
  uploadBytes: 25 * 1024 * 1024,
  socketFrameBytes: 32 * 1024,
  jsonDepth: 16,
  nameLength: 200,
  textLength: 4000,
  lineCount: 5000,
  pageSize: 1000,
  defaultPageSize: 500,
  dateRangeDays: 731,
  treeDepth: 8,
  requestsPerMinute: 30000,
  clockToleranceMs: 5 * 60 * 1000,
};
