// Single-table statements. `table` and the keys of `values` come from code or from a schema, never from raw input.
import pg from "pg";
import sql, { empty, join, raw } from "sql-template-tag";

/** Converts a camelCase name to a quoted snake_case identifier fragment. */
export const quoteName = (name) => raw(pg.escapeIdentifier(name.replace(/[A-Z]/g, "_$&").toLowerCase()));

const listDefinedEntries = (values) => Object.entries(values).filter(([, value]) => value !== undefined);

/** Inserts the defined `values` and returns the row. Pass an array for a json column through JSON.stringify. */
export const insertRow = (db, table, values) => {
  const entries = listDefinedEntries(values);
  return db.queryRow(sql`
    INSERT INTO ${quoteName(table)} (${join(entries.map(([key]) => quoteName(key)))})
    VALUES (${join(entries.map(([, value]) => value))}) RETURNING *`);
};

export const findRow = (db, table, id, { lock = false } = {}) =>
  db.queryRow(sql`SELECT * FROM ${quoteName(table)} WHERE id = ${id} ${lock ? sql`FOR NO KEY UPDATE` : empty}`);

/** Sets the defined `values` and returns the row, or undefined when `id` is unknown. */
export const updateRow = (db, table, id, values) => {
  const assignments = listDefinedEntries(values).map(([key, value]) => sql`${quoteName(key)} = ${value}`);
  if (assignments.length === 0) return findRow(db, table, id);
  return db.queryRow(sql`UPDATE ${quoteName(table)} SET ${join(assignments)} WHERE id = ${id} RETURNING *`);
};

/** Joins the truthy `conditions` with AND: `joinConditions([from && sql\`date >= ${from}\`])`. */
export const joinConditions = (conditions) => join([sql`true`, ...conditions.filter(Boolean)], " AND ");
