import { getActorId } from "./callers.js";
import { signText } from "./credentials.js";
import { createFieldProblem, defineProblems, Problem } from "./problems.js";

const MAX_KEY_LENGTH = 200;

const createKeyProblem = defineProblems({
  idempotency_key_reused: [422, "The Idempotency-Key was already used with a different request"],
});

// `sentAt` is the device clock at each attempt, so it differs between retries of one request.
const serializeRequest = ({ method, url, body }) => {
  const { sentAt, ...stableBody } = body ?? {};
  return JSON.stringify([method, url, stableBody]);
};

export const readIdempotencyKey = ({ method, headers }) => (method === "GET" ? undefined : headers["idempotency-key"]);

/**
 * Runs `action` once per caller and `key`, and returns its first `{ result, topics }` on every repeat.
 * The first response also has `resultJson` when its result is an object.
 * `context` must have been opened with `key`, which makes a simultaneous repeat wait for the first transaction.
 */
export const runIdempotently = async (context, { key, request }, action) => {
  const { caller, storedRequest, services } = context;
  if (!key || !caller.orgId) return action();
  if (key.length > MAX_KEY_LENGTH) throw createFieldProblem("Idempotency-Key", "too_long", { max: MAX_KEY_LENGTH });

  const requestText = serializeRequest(request);
  const hashRequest = () => signText(services.config, requestText);
  if (storedRequest) {
    if (storedRequest.requestHash !== hashRequest()) throw createKeyProblem("idempotency_key_reused");
    return storedRequest.response;
  }

  const response = await action();
  if (!(response.result instanceof Problem)) {
    // A count's result is large, so it is serialized once for both storing and sending.
    const resultJson = JSON.stringify(response.result);
    const responseJson = `{"topics":${JSON.stringify(response.topics)}${resultJson ? `,"result":${resultJson}` : ""}}`;
    context.idempotency = { callerId: getActorId(caller), key, requestHash: hashRequest(), response: responseJson };
    if (typeof response.result === "object") return { resultJson, ...response };
  }
  return response;
};
