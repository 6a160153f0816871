/**
 * react-native-web ignores maintainVisibleContentPosition, so the `arrivedCount` newest rows are left out until the
 * reader returns to the end of the list.
 */
export const selectAnchoredRows = (rows, arrivedCount) => (arrivedCount > 0 ? rows.slice(arrivedCount) : rows);
