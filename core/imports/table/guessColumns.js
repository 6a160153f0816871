import { listLabels, normalizeLabel } from "../cells/text.js";
import { measureFit } from "../cells/types.js";

/**
 * @typedef {object} Field One meaning that a column can have. Earlier fields of a kind claim their column first.
 * @property {string} type A key of CELL_TYPES.
 * @property {string} headers Comma-separated header names, best first.
 * @property {RegExp} [pattern] Matches further headers, which rank below `headers`.
 * @property {{ field: string, headers: string }} [companion] Headers that count only when the other `field` is mapped.
 * @property {(column) => boolean} [matchesValues] The last resort for a required field that no header names.
 * @property {boolean} [isName] Prefers a column with letters: an "Item" column may hold product numbers.
 * @property {boolean} [mustBeUnique] No guess is made between equally good columns: the user chooses.
 * @property {boolean} [isRepeatable] Several columns may have this field, such as two taxes.
 * @property {RegExp} [unitSuffix] Text after a number that is ignored, such as "/hr".
 * @property {Function} [convertValue] Applied once to each distinct parsed value.
 */

// Headers of derived figures and identifiers, which only an exact name may claim.
const DERIVED_PATTERN =
  /\b(avg|average|per|percent|pct|rate|id|number|count|last|prior|ly|ytd|mtd|budget|forecast|target|promedio|meta)\b/;

const labelCache = new Map();

const getLabels = (vocabulary) => {
  if (!labelCache.has(vocabulary)) labelCache.set(vocabulary, listLabels(vocabulary));
  return labelCache.get(vocabulary);
};

/** Returns the rank of `label` as a name of the field, where 0 is best, or -1 when it is no such name. */
const rankLabel = ({ headers, pattern }, label) => {
  const labels = getLabels(headers);
  if (labels.includes(label)) return labels.indexOf(label);
  return pattern?.test(label) && !DERIVED_PATTERN.test(label) ? labels.length : -1;
};

const hasFittingSample = (field, samples) =>
  field.isName ? samples.some((sample) => /\p{L}/u.test(sample)) : samples.length > 0 && measureFit(field, samples) > 0;

/** Counts the `fields` that one of `cells` names. */
export const countNamedFields = (fields, cells) => {
  const labels = cells.map(normalizeLabel);
  return Object.values(fields).filter((field) => labels.some((label) => rankLabel(field, label) >= 0)).length;
};

/** Lists the groups of `definition.requiredFields` of which no field has a column. */
export const listMissingGroups = ({ requiredFields }, columns) =>
  requiredFields.filter((group) => !columns.some((column) => group.includes(column.field)));

/**
 * Returns `sourceColumns` (each `{ header, label, samples }`) with a `field`, which is null for a column that is not read.
 * `corrections` (each `{ header, field }`) win over headers, and headers over values.
 */
export const guessColumns = (definition, sourceColumns, corrections = []) => {
  const { fields } = definition;
  const columns = sourceColumns.map((column) => ({ ...column }));
  const listFreeColumns = () => columns.filter((column) => column.field === undefined);
  const isMapped = (name) => columns.some((column) => column.field === name);
  const assignField = (column, name) => {
    if (fields[name].isRepeatable || !isMapped(name)) column.field = name;
  };
  const claimByHeader = (name, vocabulary, isEligible = () => true) => {
    const matches = listFreeColumns()
      .map((column) => ({ column, rank: rankLabel(vocabulary, column.label) }))
      .filter(({ column, rank }) => rank >= 0 && isEligible(column))
      .sort((left, right) => left.rank - right.rank);
    if (fields[name].mustBeUnique && matches[0]?.rank === matches[1]?.rank) return;
    for (const { column } of matches) assignField(column, name);
  };

  for (const { header, field } of [...corrections].reverse()) {
    const column = columns.find((candidate) => candidate.header === header);
    if (!column || field === undefined) continue;
    column.field = null;
    if (Object.hasOwn(fields, field)) assignField(column, field);
  }

  for (const [name, field] of Object.entries(fields)) {
    claimByHeader(name, field, ({ samples }) => hasFittingSample(field, samples));
  }
  // A named column whose values are blank or invalid is still read, so that its cells are reported and not ignored.
  for (const [name, field] of Object.entries(fields)) claimByHeader(name, field);
  for (const [name, { companion }] of Object.entries(fields)) {
    if (companion && isMapped(companion.field)) claimByHeader(name, companion);
  }

  for (const [name] of listMissingGroups(definition, columns)) {
    const field = fields[name];
    const fittingColumns = listFreeColumns().filter(
      ({ label, samples }) => samples.length > 0 && !DERIVED_PATTERN.test(label) && measureFit(field, samples) > 0.5,
    );
    const candidates = fittingColumns.filter((column) => field.matchesValues?.(column));
    const hasRival = field.mustBeUnique && fittingColumns.length > 1;
    if (candidates.length === 1 && !hasRival) assignField(candidates[0], name);
  }

  return columns.map((column) => ({ ...column, field: column.field ?? null }));
};
