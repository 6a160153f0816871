import sql from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";
import { joinConditions, matchIds } from "#server/platform/rows.js";

const matchAudience = ({ userIds, nodeIds = [], permission }) =>
  userIds
    ? matchIds("id", userIds.filter(Boolean))
    : sql`${matchIds("node_id", nodeIds)} AND role_id IN (SELECT id FROM roles WHERE ${permission} = ANY(permissions))`;

export const insertNotices = (db, { kind, params, link, nodeId, recordId, createdAt }, audience) =>
  db.queryRows(sql`
    INSERT INTO notices (user_id, kind, params, link, node_id, record_id, created_at)
    SELECT id, ${kind}, ${params}, ${link}, ${nodeId}, ${recordId}, ${createdAt}
    FROM users
    WHERE status <> 'disabled' AND NOT ${kind} = ANY(muted_notice_kinds)
      AND id IS DISTINCT FROM ${audience.excludedUserId} AND ${matchAudience(audience)}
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
