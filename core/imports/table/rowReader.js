import { groupBy } from "../../common/collections.js";
import { CELL_TYPES, parseColumn } from "../cells/types.js";

const MAX_QUOTED_LENGTH = 80;

const parseUsedColumn = (table, field, column) => {
  const answers = table.mapping.columns.find((entry) => entry.header === column.header);
  const { values, ambiguity } = parseColumn(field, column.texts, answers);
  const question = ambiguity && {
    setting: ambiguity.setting,
    header: column.header,
    file: table.fileName,
    line: table.lines[column.textIndexes.indexOf(ambiguity.textIndex)],
    value: column.texts[ambiguity.textIndex],
    readings: ambiguity.readings,
    answer: ambiguity.answer,
  };
  const { convertValue } = field;
  return { ...column, question, values: convertValue ? values.map((value) => value && convertValue(value)) : values };
};

/**
 * Parses the used columns of `table` and returns a cursor over its rows.
 * Reading a blank or unmapped cell gives null. Reading an invalid one also sets `problem`, which keeps the first fault.
 */
export const createRowReader = (table, { fields }) => {
  const columns = table.columns
    .filter((column) => column.isUsed)
    .map((column) => parseUsedColumn(table, fields[column.field], column));
  const columnsByField = groupBy(columns, (column) => column.field);
  const findColumn = (field) => columnsByField.get(field)?.[0];
  let rowIndex = 0;

  const getText = (column) => column?.texts[column.textIndexes[rowIndex]] ?? "";

  const describeColumnCell = (column) => ({
    file: table.fileName,
    line: table.lines[rowIndex],
    header: column?.header,
    value: getText(column).slice(0, MAX_QUOTED_LENGTH).toWellFormed(),
  });

  const readCell = (column) => {
    const value = column.values[column.textIndexes[rowIndex]];
    if (value !== undefined) return value;
    row.problem ??= { ...describeColumnCell(column), code: CELL_TYPES[fields[column.field].type].errorCode };
    return null;
  };

  const row = {
    table,
    questions: columns.map((column) => column.question).filter(Boolean),
    problem: undefined,
    findColumn,
    moveTo: (index) => {
      rowIndex = index;
      const isOverlong = table.overlongLines.has(table.lines[index]);
      row.problem = isOverlong ? { ...describeColumnCell(), code: "too_many_cells" } : undefined;
    },
    readValue: (field) => (columnsByField.has(field) ? readCell(findColumn(field)) : null),
    /** Reads every column of a repeatable field. */
    readValues: (field) => columnsByField.get(field)?.map(readCell) ?? [],
    readText: (field) => getText(findColumn(field)),
    describeCell: (field) => describeColumnCell(findColumn(field)),
    /** `error` is `{ code, ...params }`. */
    rejectCell: (field, error) => {
      row.problem ??= { ...row.describeCell(field), ...error };
    },
    requireValue: (field) => {
      const value = row.readValue(field);
      if (value === null) row.rejectCell(field, { code: "required" });
      return value;
    },
  };
  return row;
};
