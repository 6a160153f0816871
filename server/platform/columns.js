import sql, { join, raw } from "sql-template-tag";

const selectColumn = (type) =>
  type === "timestamptz"
    ? sql`to_timestamp(unnest(${null}::bigint[]) / 1000::float8)`
    : sql`unnest(${null}::${raw(type)}[])`;

// Only text can hold a comma or a quote, so the other types skip pg's escaping of each element.
const encodeColumn = (rows, key, type) => {
  if (type === "text") return rows.map((row) => row[key]);
  const values = rows.map((row) => (type === "timestamptz" ? row[key]?.getTime() : row[key]?.toString()) ?? "NULL");
  return `{${values.join()}}`;
};

/**
 * Returns `selectRows(rows)`, which passes one array per column. PostgreSQL reads that faster than json_to_recordset.
 * `types` maps each key to text, uuid, integer, numeric, boolean, date (a string) or timestamptz (a Date).
 */
export const createRowSelector = (types) => {
  const columns = Object.entries(types);
  const { strings } = sql`SELECT ${join(columns.map(([key, type]) => sql`${selectColumn(type)} AS "${raw(key)}"`))}`;
  return (rows) => sql(strings, ...columns.map(([key, type]) => encodeColumn(rows, key, type)));
};
