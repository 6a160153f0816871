import sql from "sql-template-tag";

/** Lists each key's creator and its `lastUsedAt`, which is null until the first use. */
export const listKeyDetails = (db, keyIds) =>
  db.queryRows(sql`
    SELECT api_keys.id, users.display_name AS created_by_name, users.status = 'disabled' AS is_creator_disabled,
      credentials.last_used_at
    FROM api_keys
    JOIN users ON users.id = api_keys.created_by
    LEFT JOIN credentials ON credentials.id = api_keys.credential_id
      AND credentials.last_used_at >= credentials.created_at
    WHERE api_keys.id = ANY(${keyIds})`);

/** Backdates `last_used_at`, which is refreshed at most once a minute, so that the very first use is recorded. */
export const markCredentialUnused = (db, credentialId) =>
  db.execute(sql`UPDATE credentials SET last_used_at = 'epoch' WHERE id = ${credentialId}`);
