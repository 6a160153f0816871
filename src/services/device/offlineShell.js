/** A phone app carries its own code, so it has nothing to cache. */
export const registerOfflineShell = () => {};
