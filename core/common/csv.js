import Papa from "papaparse";

// Matches cells that a spreadsheet would evaluate, except plain negative numbers.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

/** Serializes `rows` (arrays of cells) under `headers`. The BOM makes Excel decode the file as UTF-8. */
export const formatCsv = (headers, rows) =>
  `\uFEFF${Papa.unparse([headers, ...rows], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
