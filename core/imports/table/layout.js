import Papa from "papaparse";
import { LIMITS } from "../../common/limits.js";
import { cleanText, normalizeLabel } from "../cells/text.js";
import { measureFit } from "../cells/types.js";
import { IMPORT_LIMITS } from "../limits.js";
import { countNamedFields } from "./guessColumns.js";

const DELIMITERS = ["\t", ";", ",", "|"];
const HEADER_SEARCH_ROW_COUNT = 40;
const SAMPLE_ROW_COUNT = 200;

/** Removes the space in `a, "b"`, which would otherwise make the quotes part of the cell. */
export const removeQuotePadding = (text, delimiter) =>
  text.replace(new RegExp(`([${delimiter}]) {1,8}(?="(?!"[^${delimiter}\\n]))`, "g"), "$1");

const isValueCell = (cell) => /\d/.test(cell) && ["number", "date"].some((type) => measureFit({ type }, [cell]) > 0);

const countFilledCells = (cells) => cells.filter(Boolean).length;

const findBest = (candidates, getScore) =>
  candidates.reduce((best, candidate) => (getScore(candidate) > getScore(best) ? candidate : best));

const parseRows = (text, delimiter, rowCount) =>
  Papa.parse(removeQuotePadding(text, delimiter), { delimiter, newline: "\n", preview: rowCount }).data.map((cells) =>
    cells.slice(0, IMPORT_LIMITS.columnCount + 1).map((cell) => cleanText(cell.slice(0, LIMITS.nameLength))),
  );

/** Finds the row that names the most fields under `delimiter`, else the first row that is as wide as the table. */
const findFirstRow = (text, delimiter, fields) => {
  const rows = parseRows(text, delimiter, HEADER_SEARCH_ROW_COUNT);
  const widths = rows.map(countFilledCells);
  const sortedWidths = widths.filter(Boolean).sort((left, right) => left - right);
  const medianWidth = sortedWidths[Math.floor(sortedWidths.length / 2)] ?? 0;
  const scores = rows.map((cells, index) => {
    const namedCount = Math.min(countNamedFields(fields, cells), widths[index]);
    const isTitle = widths[index] === 1 && medianWidth > 1;
    return namedCount === 0 || isTitle ? 0 : namedCount - cells.filter(isValueCell).length;
  });
  const score = Math.max(0, ...scores);
  const index = score > 0 ? scores.indexOf(score) : widths.findIndex((width) => width >= medianWidth);
  return { delimiter, score, medianWidth, index: Math.max(index, 0) };
};

const getColumnLetter = (index) =>
  (index < 26 ? "" : getColumnLetter(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

/** Adds its spreadsheet letter to a blank or repeated header, since a mapping refers to columns by header. */
const buildUniqueHeader = (header, index, headers) =>
  header && headers.indexOf(header) === index ? header : `${header} (${getColumnLetter(index)})`.trim();

/**
 * Finds the table in the start of a file, below any title or letterhead.
 * `signature` identifies the set of headers, under which a corrected mapping is remembered.
 */
export const detectLayout = (text, { fields }, { hasHeader: hasHeaderAnswer } = {}) => {
  const candidates = DELIMITERS.map((delimiter) => findFirstRow(text, delimiter, fields));
  const { delimiter, score, index } = findBest(
    candidates,
    (candidate) => candidate.score + (candidate.medianWidth > 1 ? 1 : 0),
  );
  const rows = parseRows(text, delimiter, SAMPLE_ROW_COUNT);
  const firstCells = rows[index] ?? [];
  const looksLikeHeader = countFilledCells(firstCells) > 1 && !firstCells.some(isValueCell);
  const hasHeader = hasHeaderAnswer ?? (score > 0 || looksLikeHeader);
  const firstDataIndex = hasHeader ? index + 1 : 0;
  const dataRows = rows.slice(firstDataIndex);
  const headers = firstCells.map((cell) => (hasHeader ? cell : ""));
  return {
    delimiter,
    hasHeader,
    isHeaderRecognized: score > 0,
    firstDataIndex,
    signature: hasHeader ? headers.map(normalizeLabel).filter(Boolean).sort().join("|") : null,
    columns: headers.map(buildUniqueHeader).map((header, columnIndex) => ({
      index: columnIndex,
      header,
      label: normalizeLabel(headers[columnIndex]),
      hasName: Boolean(headers[columnIndex]),
      samples: dataRows.map((cells) => cells[columnIndex]).filter(Boolean),
    })),
  };
};
