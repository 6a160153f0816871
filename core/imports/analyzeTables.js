import { groupBy } from "../common/collections.js";
import { matchLocations } from "./locations.js";
import { addError, addQuestion, createReport } from "./report.js";
import { listMissingGroups } from "./table/guessColumns.js";
import { createRowReader } from "./table/rowReader.js";

const listLocationNames = (table) => table.columns.find((column) => column.field === "location")?.texts ?? [];

const collectRows = (table, { definition, collector, locations, report }) => {
  const row = createRowReader(table, definition);
  for (const question of row.questions) addQuestion(report, question);
  const parseRow = definition.createRowParser(row, report);

  /** Returns the key of `rowCounts` for the current row. It applies only if `row.problem` is unset afterwards. */
  const collectRow = () => {
    const { record, outcome } = parseRow();
    if (!record || row.problem) return outcome;
    const location = locations.get(row.readText("location"));
    location.rowCount += 1;
    return location.restaurant ? collector.addRecord(record, location.restaurant, row) : "unassigned";
  };

  for (let index = 0; index < table.lines.length; index += 1) {
    row.moveTo(index);
    const outcome = collectRow();
    if (row.problem) addError(report, row.problem);
    else report.rowCounts[outcome] += 1;
  }
};

const getLayoutKey = (table) => table.columns.map(({ header, field }) => `${header}\t${field}`).join("\n");

/** Describes each distinct set of columns once, with the files that have it. */
const listLayouts = (tables) =>
  [...groupBy(tables, getLayoutKey).values()].map((group) => {
    const [{ hasHeader, isHeaderRecognized, signature, mapping, columns }] = group;
    return {
      files: group.map((table) => table.fileName),
      hasHeader,
      isHeaderRecognized,
      signature,
      corrections: mapping,
      columns: columns
        .filter((column) => column.hasName || column.samples.length > 0)
        .map(({ header, field, isUsed, samples }) => ({ header, field, isUsed, sample: samples[0] ?? "" })),
    };
  });

/**
 * Converts the tables of one import to records of the kind that `definition` describes.
 * `locationOptions` are those of matchLocations. Returns `{ records, report, fields, layouts, locations }`.
 */
export const analyzeTables = (definition, tables, locationOptions) => {
  const report = createReport();
  const locations = matchLocations(tables.flatMap(listLocationNames), locationOptions);
  const collector = definition.createCollector(report);

  for (const table of tables) {
    report.rowCounts.summary += table.summaryRowCount;
    const missingGroups = listMissingGroups(definition, table.columns);
    if (missingGroups.length === 0) {
      collectRows(table, { definition, collector, locations, report });
    } else {
      report.missingColumns.push(...missingGroups.map(([field]) => ({ file: table.fileName, field })));
      report.rowCounts.unassigned += table.lines.length;
    }
  }

  return {
    records: collector.listRecords(tables[0].mapping),
    report,
    fields: Object.keys(definition.fields),
    layouts: listLayouts(tables),
    locations: [...new Set(locations.values())]
      .filter((location) => location.rowCount > 0)
      .map(({ name, nodeId, rowCount }) => ({ name, nodeId, rowCount })),
  };
};
