import { LIMITS } from "../../common/limits.js";
import { cleanText } from "../cells/text.js";
import { IMPORT_LIMITS } from "../limits.js";
import { mergeMappings } from "../mapping.js";
import { FileError } from "./FileError.js";
import { guessColumns } from "./guessColumns.js";
import { detectLayout } from "./layout.js";
import { isBlankCell, isNoteRow, isTotalLabel } from "./rowKinds.js";

// Bounds the index of a column whose cells hardly repeat, such as timestamps.
const MAX_INDEXED_CELL_COUNT = 16000;

const countLineBreaks = (cells) =>
  cells.reduce((count, cell) => (cell.includes("\n") ? count + cell.split("\n").length - 1 : count), 0);

/** Stores a repeated cell once, so that a large file is small in memory and the cell is parsed once. */
const appendCell = (column, cell = "") => {
  let textIndex = column.textIndexByCell.get(cell);
  if (textIndex === undefined) {
    if (column.textIndexByCell.size === MAX_INDEXED_CELL_COUNT) column.textIndexByCell.clear();
    // In V8 a substring retains the whole chunk that it was cut from. Concatenation forces a copy.
    const copy = ` ${cell}`.slice(1, LIMITS.textLength + 1);
    textIndex = column.texts.push(cleanText(copy)) - 1;
    column.textIndexByCell.set(copy, textIndex);
  }
  column.textIndexes.push(textIndex);
};

/**
 * Guesses the columns of one file from `headText`, its first part. Returns `{ table, addRow }`.
 * Call `addRow(cells, hasQuoteError)` with every row of the file, from its first line.
 */
export const createTableBuilder = ({ fileName, headText, definition, corrections, findRememberedMapping }) => {
  const layout = detectLayout(headText, definition, corrections);
  if (layout.columns.length > IMPORT_LIMITS.columnCount) {
    throw new FileError("import_too_many_columns", { file: fileName, max: IMPORT_LIMITS.columnCount });
  }
  const mapping = mergeMappings(findRememberedMapping(layout.signature), corrections);
  const guessedColumns = guessColumns(definition, layout.columns, mapping.columns);
  const unusedFields = definition.listUnusedFields?.(guessedColumns.map((column) => column.field)) ?? [];
  const columns = guessedColumns.map((column) => ({
    ...column,
    isUsed: column.field !== null && !unusedFields.includes(column.field),
    texts: [],
    textIndexes: [],
    textIndexByCell: new Map(),
  }));
  const usedColumns = columns.filter((column) => column.isUsed);
  const table = { ...layout, fileName, mapping, columns, lines: [], overlongLines: new Set(), summaryRowCount: 0 };

  const nameColumn = columns.find((column) => column.field === definition.nameField);
  const dateColumn = columns.find((column) => column.field === "date");
  const isTotalRow = (cells) => {
    // A record that has a name of its own is no total, even if its brand is called "Total".
    const name = cells[nameColumn?.index] ?? "";
    if (!isBlankCell(name)) return isTotalLabel(name);
    return cells.some(isTotalLabel) || /total/i.test(cells[dateColumn?.index] ?? "");
  };

  let rowIndex = 0;
  let nextLine = 1;
  let headerCells;
  const addRow = (cells, hasQuoteError) => {
    const line = nextLine;
    nextLine += 1 + countLineBreaks(cells);
    rowIndex += 1;
    if (hasQuoteError) throw new FileError("import_broken_quotes", { file: fileName, line });
    if (rowIndex === layout.firstDataIndex) headerCells = cells;
    if (rowIndex <= layout.firstDataIndex || cells.every(isBlankCell)) return;

    const repeatsHeader = headerCells?.every((header, index) => header === cells[index]);
    if (repeatsHeader || isTotalRow(cells) || (columns.length > 1 && isNoteRow(cells))) {
      table.summaryRowCount += 1;
      return;
    }
    // An unquoted delimiter inside a value, as in 1,200.00, shifts every cell after it.
    if (!cells.slice(columns.length).every(isBlankCell)) table.overlongLines.add(line);
    table.lines.push(line);
    for (const column of usedColumns) appendCell(column, cells[column.index]);
  };

  return { table, addRow };
};
