import { createHmac, hash, randomBytes } from "node:crypto";
import sql from "sql-template-tag";
import { insertRow } from "./rows.js";

export const hashText = (text) => hash("sha256", text);

/** A keyed hash, for secrets that are too short to withstand an offline search (codes, PINs) and for signatures. */
export const signText = (config, text) => createHmac("sha256", config.appSecret).update(text).digest("hex");

export const readBearerToken = (headers) => /^Bearer (\S+)$/i.exec(headers.authorization ?? "")?.[1];

/**
 * Creates a bearer token and stores its hash. Returns `{ token, credentialId }`.
 * `values` are `{ kind, name }` plus `{ email, userId }` for a user, or `{ nodeId, permissions }` for other kinds.
 */
export const issueCredential = async ({ db, now }, values) => {
  const token = randomBytes(32).toString("base64url");
  const row = { ...values, tokenHash: hashText(token), createdAt: now, lastUsedAt: now };
  return { token, credentialId: (await insertRow(db, "credentials", row)).id };
};

export const revokeCredential = async (context, credentialId) => {
  const revoked = await context.db.queryRow(sql`DELETE FROM credentials WHERE id = ${credentialId} RETURNING user_id`);
  if (revoked?.userId) context.publishAccessChange([revoked.userId]);
};
