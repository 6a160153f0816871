/** Phones have no wheel, and do not scroll to a focused view. */
export const useBrowserInput = () => {};
