/** Caches `calculate(key)` for as long as the returned function lives. */
export const memoize = (calculate) => {
  const results = new Map();
  return (key) => {
    if (!results.has(key)) results.set(key, calculate(key));
    return results.get(key);
  };
};
