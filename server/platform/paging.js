import sql, { empty, join, raw } from "sql-template-tag";
import { createFieldProblem } from "./problems.js";
import { quoteName } from "./rows.js";

const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString("base64url");

const decodeCursor = (cursor, keyCount) => {
  try {
    const values = JSON.parse(Buffer.from(cursor, "base64url").toString());
    return Array.from({ length: keyCount }, (_, index) => values[index].toString());
  } catch {
    throw createFieldProblem("after", "invalid");
  }
};

/**
 * Returns one keyset page of `select` as `{ data, next }`.
 * `orderBy` lists non-null output columns in camelCase and must end with a unique one.
 * A timestamp among them must come from `context.now` or the client: cursors keep milliseconds only.
 */
export const queryPage = async (db, select, { orderBy, descending = false, limit, after }) => {
  const columns = orderBy.map(quoteName);
  const position = after
    ? sql`WHERE (${join(columns)}) ${raw(descending ? "<" : ">")} (${join(decodeCursor(after, orderBy.length))})`
    : empty;
  const order = join(columns.map((column) => sql`${column} ${raw(descending ? "DESC" : "ASC")}`));
  const rows = await db
    .queryRows(sql`SELECT * FROM (${select}) AS page ${position} ORDER BY ${order} LIMIT ${limit + 1}`)
    .catch((error) => {
      // SQLSTATE class 22: a cursor value does not parse as its column's type.
      throw after && error.code?.startsWith("22") ? createFieldProblem("after", "invalid") : error;
    });
  const data = rows.slice(0, limit);
  return { data, next: rows.length > limit ? encodeCursor(orderBy.map((key) => data.at(-1)[key])) : null };
};
