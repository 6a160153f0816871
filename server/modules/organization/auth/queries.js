import sql from "sql-template-tag";

export const upsertCode = (db, { email, codeHash, expiresAt }) =>
  db.execute(sql`
    INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES (${email}, ${codeHash}, ${expiresAt})
    ON CONFLICT (email) DO UPDATE
    SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, failure_count = 0`);

/** Deletes the code if it is valid, and returns whether it was. */
export const consumeCode = async (db, { email, codeHash, now, maxFailureCount }) =>
  (await db.execute(sql`
    DELETE FROM sign_in_codes
    WHERE email = ${email} AND code_hash = ${codeHash} AND expires_at > ${now}
      AND failure_count < ${maxFailureCount}`)) === 1;

export const countCodeFailure = (db, email) =>
  db.execute(sql`UPDATE sign_in_codes SET failure_count = failure_count + 1 WHERE email = ${email}`);
