import sql, { join, raw } from "sql-template-tag";

// Only text can hold a comma or a quote, so the other types skip pg's escaping of each element.
const formatArray = (values) => `{${values.map((value) => value ?? "NULL").join()}}`;

const selectColumn = (type, values) => {
  if (type === "text") return sql`unnest(${values}::text[])`;
  if (type !== "timestamptz") return sql`unnest(${formatArray(values)}::${raw(type)}[])`;
  return sql`to_timestamp(unnest(${formatArray(values.map((date) => date?.getTime()))}::bigint[]) / 1000::float8)`;
};

/**
 * Selects `rows` from one array parameter per column. PostgreSQL reads those about twice as fast as json_to_recordset.
 * `types` maps each key to text, uuid, integer, numeric, boolean, date (a string) or timestamptz (a Date).
 */
export const selectRows = (rows, types) => {
  const columns = Object.entries(types).map(([key, type]) => {
    const values = rows.map((row) => row[key]);
    return sql`${selectColumn(type, values)} AS "${raw(key)}"`;
  });
  return sql`SELECT ${join(columns)}`;
};
