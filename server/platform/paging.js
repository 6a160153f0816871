import sql, { empty, join, raw } from "sql-template-tag";
import { createFieldProblem } from "./problems.js";
import { quoteName } from "./rows.js";

export const PAGE_NODE_ID = raw("page_node_id");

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
 * With `perNodeIds`, `select` compares its node with PAGE_NODE_ID and runs once per node. Unlike `= ANY(...)`, that
 * reads each node's index in order, so the time does not grow with the history.
 */
export const queryPage = async (db, select, { orderBy, descending = false, limit, after, perNodeIds }) => {
  const columns = orderBy.map(quoteName);
  const position = after
    ? sql`WHERE (${join(columns)}) ${raw(descending ? "<" : ">")} (${join(decodeCursor(after, orderBy.length))})`
    : empty;
  const order = join(columns.map((column) => sql`${column} ${raw(descending ? "DESC" : "ASC")}`));
  const selectPage = (source, filter = empty) =>
    sql`SELECT * FROM (${source}) AS page ${filter} ORDER BY ${order} LIMIT ${limit + 1}`;
  const page = selectPage(select, position);
  const statement = perNodeIds
    ? selectPage(
        sql`SELECT node_page.* FROM unnest(${perNodeIds}::uuid[]) AS ${PAGE_NODE_ID}, LATERAL (${page}) AS node_page`,
      )
    : page;
  const rows = await db.queryRows(statement).catch((error) => {
    // SQLSTATE class 22: a cursor value does not parse as its column's type.
    throw after && error.code?.startsWith("22") ? createFieldProblem("after", "invalid") : error;
  });
  const data = rows.slice(0, limit);
  return { data, next: rows.length > limit ? encodeCursor(orderBy.map((key) => data.at(-1)[key])) : null };
};
