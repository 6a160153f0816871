import { randomInt } from "node:crypto";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "#core/common/time.js";
import { countAttempt, requireAttemptsLeft } from "#server/platform/attempts.js";
import { issueCredential, signText } from "#server/platform/credentials.js";
import { logFailure } from "#server/platform/errorHandler.js";
import { createOrganizationProblem } from "../problems.js";
import { findMembership } from "../sessions/queries.js";
import { joinOrganization, readSession } from "../sessions/service.js";
import { buildCodeMessage } from "./messages.js";
import { consumeCode, countCodeFailure, upsertCode } from "./queries.js";

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_FAILURES_PER_CODE = 5;

const hashCode = ({ services }, email, code) => signText(services.config, `sign-in:${email}:${code}`);

/** Sends `message` by SMS when `phone` is set, and by mail otherwise or when the SMS sender fails. */
const deliverCode = async ({ mail, sms, log }, { email, phone, message }) => {
  if (phone) {
    try {
      return await sms.send({ to: phone, text: message.text });
    } catch (error) {
      logFailure(log, error, "sign-in SMS");
    }
  }
  try {
    return await mail.send({ to: email, ...message });
  } catch (error) {
    logFailure(log, error, "sign-in mail");
    throw createOrganizationProblem("mail_unavailable");
  }
};

export const requestCode = async (context, { email, language, channel }, ipAddress) => {
  const { db, services, now } = context;
  // The limit per IP address allows for 60 staff behind one router.
  for (const counter of [
    { key: `code-requests:ip:${ipAddress}`, limit: 600, windowMs: HOUR_MS },
    { key: `code-requests:email:${email}`, limit: 30, windowMs: HOUR_MS },
  ]) {
    await requireAttemptsLeft(context, counter);
    await countAttempt(context, counter);
  }
  const code = String(randomInt(1000000)).padStart(6, "0");
  const expiresAt = new Date(now.getTime() + CODE_LIFETIME_MS);
  await upsertCode(db, { email, codeHash: hashCode(context, email, code), expiresAt });

  const smsUser = channel === "sms" && services.sms ? await findMembership(db, email) : undefined;
  const phone = smsUser?.status === "active" ? smsUser.phone : null;
  // Sent directly: a queued job would store the code in clear, and could not tell the user of a failure.
  context.runAfterCommit(() => deliverCode(services, { email, phone, message: buildCodeMessage(language, code) }));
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

  const user = await joinOrganization(context, email);
  if (user?.status === "disabled") return createOrganizationProblem("account_disabled");
  const { token } = await issueCredential(context, { kind: "user", email, userId: user?.id, name: deviceName });
  if (user) context.publishChange("signIn", { userIds: [user.id] });
  return { token, ...(await readSession(context, user?.id)) };
};
