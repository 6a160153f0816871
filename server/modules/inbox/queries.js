import sql from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";
import { joinConditions } from "#server/platform/rows.js";

export const insertNotices = (db, { kind, params, link, nodeId, recordId, createdAt }, audience) =>
  db.queryRows(sql`
    INSERT INTO notices (user_id, kind, params, link, node_id, record_id, created_at)
    SELECT users.id, ${kind}, ${params}, ${link}, ${nodeId}, ${recordId}, ${createdAt}
    FROM users JOIN roles ON roles.id = users.role_id
    WHERE users.status <> 'disabled' AND NOT ${kind} = ANY(users.muted_notice_kinds)
      AND users.id IS DISTINCT FROM ${audience.excludedUserId} AND ${
        audience.userIds
          ? sql`users.id = ANY(${audience.userIds})`
          : sql`users.node_id = ANY(${audience.nodeIds}) AND ${audience.permission} = ANY(roles.permissions)`
      }
    RETURNING user_id`);

export const queryNoticePage = (db, userId, query) =>
  queryPage(db, sql`SELECT * FROM notices WHERE user_id = ${userId}`, {
    ...query,
    orderBy: ["createdAt", "id"],
    descending: true,
  });

export const countUnreadNotices = async (db, userId) =>
  (await db.queryRow(sql`SELECT count(*)::int FROM notices WHERE user_id = ${userId} AND read_at IS NULL`)).count;

export const setNoticesRead = (db, { userId, id, recordId, kind, now }) =>
  db.queryRows(sql`
    UPDATE notices SET read_at = ${now}
    WHERE read_at IS NULL AND ${joinConditions([
      userId ? sql`user_id = ${userId}` : sql`record_id = ${recordId} AND kind = ${kind}`,
      id && sql`id = ${id}`,
    ])}
    RETURNING user_id`);
