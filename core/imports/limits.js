/** Each limit applies to all the files of one import together. */
export const IMPORT_LIMITS = {
  fileCount: 100,
  uploadBytes: 100 * 1024 * 1024,
  pastedLength: 500000,
  salesRowCount: 500000,
  salesDayCount: 100000,
  /** For every kind but sales. */
  rowCount: 5000,
  columnCount: 200,
  locationCount: 500,
  listedProblemCount: 1000,
  listedEntryCount: 1000,
};
