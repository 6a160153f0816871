import { validateInput } from "../../common/validation.js";

/** Casts the filled `values` with `schema` and returns `{ record }`. A failure rejects the cell of the same name. */
export const validateRecord = (row, schema, values) => {
  const filledValues = Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null));
  const { value, errors = {} } = validateInput(schema, filledValues);
  for (const [field, error] of Object.entries(errors)) row.rejectCell(field, error);
  return { record: value };
};

/** Reads `fields` of the current row into an object. */
export const readFields = (row, fields) => Object.fromEntries(fields.map((field) => [field, row.readValue(field)]));
