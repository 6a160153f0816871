import sql, { join, raw } from "sql-template-tag";

const UUID_OID = 2950;
const UUID_BYTE_COUNT = 16;

const formatInt32 = (value) => value.toString(16).padStart(8, "0");

/** Encodes `ids`, none of them null, as a binary uuid[] parameter. PostgreSQL parses a UUID's text slowly. */
export const encodeIds = (ids) => {
  // The format of array_send: dimensions, null flag, element type, length and first index, then each size and value.
  const header = [1, 0, UUID_OID, ids.length, 1].map(formatInt32).join("");
  return Buffer.from([header, ...ids].join(formatInt32(UUID_BYTE_COUNT)).replaceAll("-", ""), "hex");
};

const selectColumn = (type) =>
  type === "timestamptz"
    ? sql`to_timestamp(unnest(${null}::bigint[]) / 1000::float8)`
    : sql`unnest(${null}::${raw(type)}[])`;

// Only text can hold a comma or a quote, so the other types skip pg's escaping of each element.
const encodeColumn = (rows, key, type) => {
  if (type === "text") return rows.map((row) => row[key]);
  if (type === "uuid") return encodeIds(rows.map((row) => row[key]));
  const values = rows.map((row) => (type === "timestamptz" ? row[key]?.getTime() : row[key]?.toString()) ?? "NULL");
  return `{${values.join()}}`;
};

/**
 * Returns `selectRows(rows)`, which passes one array per column. PostgreSQL reads that faster than json_to_recordset.
 * `types` maps each key to text, uuid (never null), integer, numeric, boolean, date (a string) or timestamptz (a Date).
 */
export const createRowSelector = (types) => {
  const columns = Object.entries(types);
  const { strings } = sql`SELECT ${join(columns.map(([key, type]) => sql`${selectColumn(type)} AS "${raw(key)}"`))}`;
  return (rows) => sql(strings, ...columns.map(([key, type]) => encodeColumn(rows, key, type)));
};
