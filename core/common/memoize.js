/** Caches `calculate(key)` for as long as the returned function lives. An undefined result is not kept. */
export const memoize = (calculate) => {
  const results = new Map();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) {
      result = calculate(key);
      results.set(key, result);
    }
    return result;
  };
};
