import sql from "sql-template-tag";
import { signText } from "./credentials.js";
import { createFieldProblem, defineProblems, Problem } from "./problems.js";

const MAX_KEY_LENGTH = 200;

const createKeyProblem = defineProblems({
  idempotency_key_reused: [422, "The Idempotency-Key was already used with a different request"],
});

// `sentAt` is the device clock at each attempt, so it differs between retries of one request.
const hashRequest = (config, { method, url, body }) =>
  signText(config, JSON.stringify([method, url, { ...body, sentAt: undefined }]));

/**
 * Runs `action` once per caller and Idempotency-Key, and returns its first `{ result, topics }` on every repeat.
 * A simultaneous repeat blocks on the primary key until the first transaction ends.
 */
export const runIdempotently = async (context, request, action) => {
  const key = request.headers["idempotency-key"];
  if (!key || request.method === "GET" || !context.caller.orgId) return action();
  if (key.length > MAX_KEY_LENGTH) throw createFieldProblem("Idempotency-Key", "too_long", { max: MAX_KEY_LENGTH });

  const { db, caller, services } = context;
  const callerId = caller.userId ?? caller.credentialId;
  const requestHash = hashRequest(services.config, request);
  const keyCondition = sql`caller_id = ${callerId} AND key = ${key}`;
  const insertedCount = await db.execute(sql`
    INSERT INTO idempotency_keys (caller_id, key, request_hash) VALUES (${callerId}, ${key}, ${requestHash})
    ON CONFLICT DO NOTHING`);
  if (insertedCount === 0) {
    const stored = await db.queryRow(sql`SELECT request_hash, response FROM idempotency_keys WHERE ${keyCondition}`);
    if (stored.requestHash !== requestHash) throw createKeyProblem("idempotency_key_reused");
    return stored.response;
  }

  const response = await action();
  if (response.result instanceof Problem) await db.execute(sql`DELETE FROM idempotency_keys WHERE ${keyCondition}`);
  else context.idempotency = { callerId, key, response };
  return response;
};
