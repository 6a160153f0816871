import sql from "sql-template-tag";

/** Serializes the transactions that may create a membership for `email`. */
export const lockEmail = (db, email) => db.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${email}, 0))`);

export const linkNewcomerCredentials = (db, user) =>
  db.execute(sql`
    UPDATE credentials SET org_id = ${user.orgId}, user_id = ${user.id}
    WHERE user_id IS NULL AND org_id IS NULL AND email = ${user.email}`);
