// A mapping is `{ columns: [{ header, field, dateOrder, decimalMark }], locations: [{ name, nodeId }], ...answers }`.

/** The possible answers to each question of a preview. The first one is assumed until the question is answered. */
export const QUESTION_OPTIONS = {
  dateOrder: ["monthFirst", "dayFirst"],
  decimalMark: ["point", "comma"],
  tips: ["excluded", "included"],
  overlap: ["keepLargest", "add"],
};

const mergeEntries = (key, baseEntries = [], changedEntries = []) => {
  const entries = new Map();
  for (const entry of [...baseEntries, ...changedEntries]) {
    const merged = { ...entries.get(entry[key]), ...entry };
    // Reinsertion keeps the latest change last, where it wins over an earlier column with the same field.
    entries.delete(entry[key]);
    entries.set(entry[key], merged);
  }
  return [...entries.values()];
};

/** Applies `changes` over `base`. Both may be partial. */
export const mergeMappings = (base = {}, changes = {}) => ({
  ...base,
  ...changes,
  columns: mergeEntries("header", base.columns, changes.columns),
  locations: mergeEntries("name", base.locations, changes.locations),
});

/** Returns the partial mapping that answers one of a preview's `questions`. */
export const buildAnswer = ({ setting, header }, answer) =>
  header ? { columns: [{ header, [setting]: answer }] } : { [setting]: answer };
