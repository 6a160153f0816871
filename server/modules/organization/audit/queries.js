import sql from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";
import { joinConditions, matchNodes } from "#server/platform/rows.js";

const SUMMARY_COLUMNS = sql`
  id, node_id, actor_id, actor_kind, at, kind, action, record_id, label, reason,
  coalesce(
    (SELECT display_name FROM users WHERE users.id = actor_id),
    (SELECT name FROM credentials WHERE credentials.id = actor_id)
  ) AS actor_name`;

/** Undefined `nodeIds` selects the whole organization, entries without a node included. `endAt` is exclusive. */
export const queryEntryPage = (db, { nodeIds, actorId, kind, startAt, endAt, limit, after }) => {
  const filters = joinConditions([
    nodeIds && matchNodes("node_id", nodeIds),
    actorId && sql`actor_id = ${actorId}`,
    kind && sql`kind = ${kind}`,
    startAt && sql`at >= ${startAt}`,
    endAt && sql`at < ${endAt}`,
  ]);
  const select = sql`SELECT ${SUMMARY_COLUMNS} FROM audit_entries WHERE ${filters}`;
  return queryPage(db, select, { limit, after, orderBy: ["at", "id"], descending: true });
};

export const findEntry = (db, id) =>
  db.queryRow(sql`SELECT ${SUMMARY_COLUMNS}, before, after FROM audit_entries WHERE id = ${id}`);

export const queryActorPage = (db, nodeIds, query) =>
  queryPage(db, sql`SELECT id, display_name FROM users WHERE node_id = ANY(${nodeIds})`, {
    ...query,
    orderBy: ["displayName", "id"],
  });

export const listRecordNames = (db, ids) =>
  db.queryRows(sql`
    SELECT id, display_name AS name FROM users WHERE id = ANY(${ids})
    UNION ALL SELECT id, name FROM roles WHERE id = ANY(${ids})
    UNION ALL SELECT id, name FROM employees WHERE id = ANY(${ids})
    UNION ALL SELECT id, name FROM items WHERE id = ANY(${ids})
    UNION ALL SELECT id, name FROM suppliers WHERE id = ANY(${ids})
    UNION ALL SELECT id, name FROM assets WHERE id = ANY(${ids})`);
