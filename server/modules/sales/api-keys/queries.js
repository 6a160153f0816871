import sql from "sql-template-tag";

/** Lists `{ id, lastUsedAt }` for those of `credentialIds` that were used after they were issued. */
export const listCredentialUses = (db, credentialIds) =>
  db.queryRows(sql`
    SELECT id, last_used_at FROM credentials WHERE id = ANY(${credentialIds}) AND last_used_at >= created_at`);

/** Backdates `last_used_at`, which is refreshed at most once a minute, so that the very first use is recorded. */
export const markCredentialUnused = (db, credentialId) =>
  db.execute(sql`UPDATE credentials SET last_used_at = 'epoch' WHERE id = ${credentialId}`);
