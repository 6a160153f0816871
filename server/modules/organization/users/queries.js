import sql, { empty } from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";
import { joinConditions } from "#server/platform/rows.js";

// The phone number, language and notice options are read by their own user only.
const SELECT_USERS = sql`
  SELECT id, org_id, email, display_name, role_id, node_id, status, created_at, joined_at FROM users`;

export const findUser = (db, id) => db.queryRow(sql`${SELECT_USERS} WHERE id = ${id}`);

export const lockUser = (db, id) => db.queryRow(sql`${SELECT_USERS} WHERE id = ${id} FOR NO KEY UPDATE`);

export const findUserByEmail = (db, email) => db.queryRow(sql`${SELECT_USERS} WHERE email = ${email}`);

export const queryUserPage = (db, nodeIds, { status, roleId, ...query }) => {
  const filters = joinConditions([status && sql`status = ${status}`, roleId && sql`role_id = ${roleId}`]);
  const select = sql`${SELECT_USERS} WHERE node_id = ANY(${nodeIds}) AND ${filters}`;
  return queryPage(db, select, { ...query, orderBy: ["displayName", "id"] });
};

export const hasActiveOwner = async (db, rootId) =>
  Boolean(
    await db.queryRow(sql`
      SELECT users.id FROM users JOIN roles ON roles.id = users.role_id
      WHERE users.node_id = ${rootId} AND users.status = 'active' AND roles.key = 'owner' LIMIT 1`),
  );

export const deleteUserCredentials = (db, userId, { skipLocked = false } = {}) =>
  db.execute(sql`
    DELETE FROM credentials
    WHERE id IN (SELECT id FROM credentials WHERE user_id = ${userId} FOR UPDATE ${skipLocked ? sql`SKIP LOCKED` : empty})`);
