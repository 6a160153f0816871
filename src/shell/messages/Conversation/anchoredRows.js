/** The native list keeps the reader's position by itself, through maintainVisibleContentPosition. */
export const selectAnchoredRows = (rows) => rows;
