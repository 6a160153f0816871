import sql from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";

/** Serializes the transactions that may create or activate a membership for `email`. */
export const lockEmail = (db, email) => db.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${email}, 0))`);

/** Locks and returns the user that `email` signs in as, in whichever organization. */
export const findMembership = (db, email) => db.queryRow(sql`SELECT * FROM find_membership(${email})`);

export const linkNewcomerCredentials = (db, user) =>
  db.execute(sql`
    UPDATE credentials SET org_id = ${user.orgId}, user_id = ${user.id}
    WHERE user_id IS NULL AND org_id IS NULL AND email = ${user.email}`);

export const queryDevicePage = (db, { userId, credentialId, usedAfter }, query) => {
  const select = sql`
    SELECT id, name, created_at, last_used_at, id = ${credentialId} AS is_current
    FROM credentials WHERE user_id = ${userId} AND last_used_at > ${usedAfter}`;
  return queryPage(db, select, { ...query, orderBy: ["createdAt", "id"], descending: true });
};

export const findDevice = (db, { id, userId }) =>
  db.queryRow(sql`SELECT id FROM credentials WHERE id = ${id} AND user_id = ${userId}`);

export const deleteUnusedUserCredentials = (db, usedBefore) =>
  db.execute(sql`DELETE FROM credentials WHERE kind = 'user' AND last_used_at <= ${usedBefore}`);
