import { DAY_MS, MINUTE_MS } from "#core/common/time.js";
import { countAttempt, requireAttemptsLeft } from "#server/platform/attempts.js";
import { signText } from "#server/platform/credentials.js";
import { lockEmployee } from "../employees/records.js";
import { lockOwnEmployee } from "../self/service.js";
import { deleteAttemptCounters, findPinHash, upsertPinHash } from "./queries.js";

const listAttemptLimits = (employeeId) => [
  { key: `pin:${employeeId}`, limit: 5, windowMs: 15 * MINUTE_MS },
  { key: `pin-day:${employeeId}`, limit: 20, windowMs: DAY_MS },
];

// Keyed by APP_SECRET: a plain hash of four digits could be searched from a database dump.
const hashPin = ({ services }, employeeId, pin) => signText(services.config, `pin:${employeeId}:${pin}`);

/** Also ends a lockout. */
const savePin = async (context, { id, nodeId, name }, pin) => {
  await upsertPinHash(context.db, id, hashPin(context, id, pin));
  await deleteAttemptCounters(
    context.db,
    listAttemptLimits(id).map((limit) => limit.key),
  );
  context.recordChange({ kind: "employee", action: "setPin", nodeId, recordId: id, label: name });
};

export const setEmployeePin = async (context, id, { pin }) => savePin(context, await lockEmployee(context, id), pin);

export const setOwnPin = async (context, { pin }) => savePin(context, await lockOwnEmployee(context), pin);

/** Returns "correct", "wrong" or "locked". A wrong PIN is counted only if the transaction commits. */
export const verifyPin = async (context, employeeId, pin) => {
  const limits = listAttemptLimits(employeeId);
  try {
    for (const limit of limits) await requireAttemptsLeft(context, limit);
  } catch (error) {
    if (error.code === "too_many_requests") return "locked";
    throw error;
  }
  if ((await findPinHash(context.db, employeeId)) === hashPin(context, employeeId, pin)) return "correct";
  for (const limit of limits) await countAttempt(context, limit);
  return "wrong";
};
