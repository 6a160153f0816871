const TOTAL_PATTERN =
  /^\s*(?:(?:grand|gran|sub|daily|day|week|weekly|month|monthly|report)[ -]?)?total(?:s|es| general)?:?\s*$/i;
const NOTE_PATTERN =
  /^\s*(?:```|[\p{L} ]{3,30}: |(?:generated|printed|exported|end of|generado|impreso) |(?:page|página) \d)/iu;

export const isBlankCell = (cell) => cell.trim() === "";

/** Matches "Total", "Grand total", "Subtotal:" and the like. */
export const isTotalLabel = (cell) => cell.length >= 5 && TOTAL_PATTERN.test(cell);

/** Matches a remark that stands alone on its line, such as "Generated: 09/18/2026". */
export const isNoteRow = (cells) => {
  const firstIndex = cells.findIndex((cell) => !isBlankCell(cell));
  return firstIndex === cells.findLastIndex((cell) => !isBlankCell(cell)) && NOTE_PATTERN.test(cells[firstIndex]);
};
