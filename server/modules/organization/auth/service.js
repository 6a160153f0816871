import { randomInt } from "node:crypto";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "#core/common/time.js";
import { countAttempt, requireAttemptsLeft } from "#server/platform/attempts.js";
import { issueCredential, signText } from "#server/platform/credentials.js";
import { logFailure } from "#server/platform/errorHandler.js";
import { findRow, updateRow } from "#server/platform/rows.js";
import { createScope } from "#server/platform/scope.js";
import { createOrganizationProblem } from "../problems.js";
import { buildCodeMessage } from "./messages.js";
import { consumeCode, countCodeFailure, findMembership, upsertCode } from "./queries.js";

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_FAILURES_PER_CODE = 5;
const NEWCOMER_SESSION = { user: null, role: null, scope: null, organization: null };

const hashCode = ({ services }, email, code) => signText(services.config, `sign-in:${email}:${code}`);

export const requestCode = async (context, { email, language }, ipAddress) => {
  // The limit per IP address allows for 60 staff behind one router.
  for (const counter of [
    { key: `code-requests:ip:${ipAddress}`, limit: 600, windowMs: HOUR_MS },
    { key: `code-requests:email:${email}`, limit: 30, windowMs: HOUR_MS },
  ]) {
    await requireAttemptsLeft(context, counter);
    await countAttempt(context, counter);
  }
  const code = String(randomInt(1000000)).padStart(6, "0");
  const expiresAt = new Date(context.now.getTime() + CODE_LIFETIME_MS);
  await upsertCode(context.db, { email, codeHash: hashCode(context, email, code), expiresAt });

  // Sent directly: a queued job would store the code in clear, and could not tell the user of a failure.
  context.runAfterCommit(async () => {
    try {
      await context.services.mail.send({ to: email, ...buildCodeMessage(language, code) });
    } catch (error) {
      logFailure(context.services.log, error, "sign-in mail");
      throw createOrganizationProblem("mail_unavailable");
    }
  });
};

/** Returns `{ user, role, scope, organization }`, all null when `userId` is. */
export const readSession = async ({ db, tree }, userId) => {
  if (!userId) return NEWCOMER_SESSION;
  const user = await findRow(db, "users", userId);
  const nodes = createScope(tree, user.nodeId)
    .listNodes()
    .filter((node) => !node.voidedAt);
  return {
    user,
    role: await findRow(db, "roles", user.roleId),
    scope: { nodeId: user.nodeId, nodeIds: nodes.map((node) => node.id), nodes },
    organization: tree.organization,
  };
};

export const verifyCode = async (context, { email, code, deviceName }, ipAddress) => {
  const { db, now } = context;
  const counters = [
    { key: `code-failures:ip:${ipAddress}`, limit: 600, windowMs: HOUR_MS },
    { key: `code-failures:email:${email}`, limit: 20, windowMs: DAY_MS },
  ];
  for (const counter of counters) await requireAttemptsLeft(context, counter);
  const codeHash = hashCode(context, email, code);
  if (!(await consumeCode(db, { email, codeHash, now, maxFailureCount: MAX_FAILURES_PER_CODE }))) {
    await countCodeFailure(db, email);
    for (const counter of counters) await countAttempt(context, counter);
    return createOrganizationProblem("invalid_code", { errors: { code: { code: "invalid_code" } } });
  }

  const user = await findMembership(db, email);
  if (user?.status === "disabled") return createOrganizationProblem("account_disabled");
  if (user) {
    await context.bindOrganization(user.orgId);
    await context.loadScope();
  }
  if (user?.status === "invited") {
    await updateRow(db, "users", user.id, { status: "active" });
    context.publishChange("user", { nodeId: user.nodeId });
  }
  const { token } = await issueCredential(context, { kind: "user", email, userId: user?.id, name: deviceName });
  return { token, ...(await readSession(context, user?.id)) };
};
