/** Groups `values` into a Map of arrays. Node 20 and Hermes lack Map.groupBy. */
export const groupBy = (values, getKey) => {
  const groups = new Map();
  for (const value of values) {
    const key = getKey(value);
    if (groups.has(key)) groups.get(key).push(value);
    else groups.set(key, [value]);
  }
  return groups;
};

export const indexBy = (values, getKey = (value) => value.id) => new Map(values.map((value) => [getKey(value), value]));

export const splitIntoBatches = (values, batchSize) =>
  Array.from({ length: Math.ceil(values.length / batchSize) }, (_, index) =>
    values.slice(index * batchSize, (index + 1) * batchSize),
  );

/** Lower-cases `text` and removes diacritics, so that "jalapeno" matches "Jalapeño". */
export const normalizeSearchText = (text) =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();

/** Keeps the values whose text contains every word of `searchText`. */
export const filterBySearch = (values, searchText, getText) => {
  const words = normalizeSearchText(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) return values;
  return values.filter((value) => {
    const text = normalizeSearchText(getText(value));
    return words.every((word) => text.includes(word));
  });
};
