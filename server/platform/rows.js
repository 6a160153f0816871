// Single-table statements. `table` and the keys of `values` come from code or from a schema, never from raw input.
import pg from "pg";
import sql, { empty, join, raw } from "sql-template-tag";
import { memoize } from "#core/common/memoize.js";
import { encodeIds } from "./columns.js";

/** Converts a camelCase name to a quoted snake_case identifier fragment. */
export const quoteName = memoize((name) => raw(pg.escapeIdentifier(name.replace(/[A-Z]/g, "_$&").toLowerCase())));

const listDefinedEntries = (values) => Object.entries(values).filter(([, value]) => value !== undefined);

/** Builds the statement that inserts the defined `values`. Pass an array for a json column through JSON.stringify. */
export const buildInsert = (table, values) => {
  const entries = listDefinedEntries(values);
  return sql`
    INSERT INTO ${quoteName(table)} (${join(entries.map(([key]) => quoteName(key)))})
    VALUES (${join(entries.map(([, value]) => value))})`;
};

/** Builds the statement that sets the defined `values`, of which there must be at least one. */
export const buildUpdate = (table, id, values) => {
  const assignments = listDefinedEntries(values).map(([key, value]) => sql`${quoteName(key)} = ${value}`);
  return sql`UPDATE ${quoteName(table)} SET ${join(assignments)} WHERE id = ${id}`;
};

export const insertRow = (db, table, values) => db.queryRow(sql`${buildInsert(table, values)} RETURNING *`);

export const findRow = (db, table, id, { lock = false } = {}) =>
  db.queryRow(sql`SELECT * FROM ${quoteName(table)} WHERE id = ${id} ${lock ? sql`FOR NO KEY UPDATE` : empty}`);

/** Sets the defined `values` and returns the row, or undefined when `id` is unknown. */
export const updateRow = (db, table, id, values) =>
  listDefinedEntries(values).length === 0
    ? findRow(db, table, id)
    : db.queryRow(sql`${buildUpdate(table, id, values)} RETURNING *`);

/** Matches the indexed `column` with `ids`. The subquery hides their number, so PostgreSQL reuses one plan. */
export const matchIds = (column, ids) => sql`${quoteName(column)} = ANY((SELECT ${encodeIds(ids)}::uuid[])::uuid[])`;

/** Matches `column` with `nodeIds`. An index returns rows in order for `=` but not for `= ANY`. */
export const matchNodes = (column, nodeIds) =>
  nodeIds.length === 1 ? sql`${raw(column)} = ${nodeIds[0]}` : sql`${raw(column)} = ANY(${nodeIds})`;

/** Selects `column` as Date.toISOString formats it. In a long list that is cheaper than parsing it to a Date. */
export const formatInstant = (column) => sql`(${column} AT TIME ZONE 'UTC')`;

/** Joins the truthy `conditions` with AND: `joinConditions([from && sql\`date >= ${from}\`])`. */
export const joinConditions = (conditions) => join([sql`true`, ...conditions.filter(Boolean)], " AND ");
