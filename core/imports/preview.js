import { roundAmount, sumDecimals } from "../common/decimal.js";
import { IMPORT_LIMITS } from "./limits.js";
import { mergeMappings } from "./mapping.js";

const createTotals = () => ({ count: 0, total: "0.00", replacedCount: 0, replacedTotal: "0.00" });

/** The totals of an import and of each restaurant in it, with its first entries and its first replacements. */
export const createSummary = () => ({ ...createTotals(), restaurants: [], entries: [], replacements: [] });

const addAmounts = (total, amounts) => roundAmount(sumDecimals(amounts.filter(Boolean)).plus(total));

const appendEntries = (list, nodeId, entries) =>
  list.push(...entries.slice(0, IMPORT_LIMITS.listedEntryCount - list.length).map((entry) => ({ ...entry, nodeId })));

/** Adds one batch to `summary`. An entry has `isReplacement`, and may have `amount`, `previousAmount` and `date`. */
export const addToSummary = (summary, nodeId, entries) => {
  if (entries.length === 0) return;
  // A restaurant's batches are consecutive, and its days are in date order.
  if (summary.restaurants.at(-1)?.nodeId !== nodeId) {
    summary.restaurants.push({ nodeId, from: entries[0].date, ...createTotals() });
  }
  const restaurant = summary.restaurants.at(-1);
  restaurant.to = entries.at(-1).date;

  const replacements = entries.filter((entry) => entry.isReplacement);
  const amounts = entries.map((entry) => entry.amount);
  const previousAmounts = replacements.map((entry) => entry.previousAmount);
  for (const totals of [summary, restaurant]) {
    totals.count += entries.length;
    totals.total = addAmounts(totals.total, amounts);
    totals.replacedCount += replacements.length;
    totals.replacedTotal = addAmounts(totals.replacedTotal, previousAmounts);
  }
  appendEntries(summary.entries, nodeId, entries);
  appendEntries(summary.replacements, nodeId, replacements);
};

/** Returns the mapping that was applied, guesses included, in the form that a request may send back. */
const buildEffectiveMapping = ({ layouts, locations }) => {
  const columns = layouts.flatMap((layout) => layout.columns.filter((column) => column.field));
  return [
    ...layouts.map((layout) => layout.corrections),
    { columns: columns.map(({ header, field }) => ({ header, field })) },
    { locations: locations.filter(({ name, nodeId }) => name && nodeId).map(({ name, nodeId }) => ({ name, nodeId })) },
  ].reduce((mapping, changes) => mergeMappings(mapping, changes));
};

/** `ready` means that the import can be committed, with `skipProblemRows` if `rowCounts.problem` is not zero. */
export const buildPreview = (analysis, summary) => {
  const { fields, layouts, locations, report } = analysis;
  const { rowCounts, questions, missingColumns, warningCount } = report;
  return {
    ready:
      summary.count > 0 &&
      missingColumns.length === 0 &&
      questions.every((question) => question.answer) &&
      locations.every((location) => location.nodeId !== undefined),
    mapping: buildEffectiveMapping(analysis),
    problems: [...report.errors, ...report.warnings],
    layouts: layouts.map(({ signature, corrections, ...layout }) => layout),
    fields,
    questions,
    missingColumns,
    locations,
    rowCounts,
    warningCount,
    summary,
  };
};

/** Lists the corrections worth remembering. Leaving a location out, or adding up overlapping files, is asked each time. */
export const listMemorableMappings = (layouts) =>
  layouts
    .filter((layout) => layout.signature)
    .map(({ signature, corrections: { columns, locations, tips } }) => ({
      signature,
      mapping: { columns, tips, locations: locations.filter(({ name, nodeId }) => name && nodeId) },
    }));
