import { DAY_MS } from "#core/common/time.js";
import { revokeCredential } from "#server/platform/credentials.js";
import { createProblem, requireFound } from "#server/platform/problems.js";
import { findRow, updateRow } from "#server/platform/rows.js";
import { createScope } from "#server/platform/scope.js";
import {
  deleteUnusedUserCredentials,
  findDevice,
  findMembership,
  linkNewcomerCredentials,
  lockEmail,
  queryDevicePage,
} from "./queries.js";

// Must equal the interval in the SQL function authenticate_token.
const TOKEN_IDLE_TIMEOUT_MS = 30 * DAY_MS;
const NEWCOMER_SESSION = { user: null, role: null, scope: null, organization: null };

const getIdleCutoff = (now) => new Date(now.getTime() - TOKEN_IDLE_TIMEOUT_MS);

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

/**
 * Returns the user of a verified `email`, or undefined for a newcomer. Unless that user is disabled, it binds the
 * transaction to their organization, accepts a pending invitation and links the email's newcomer tokens to them.
 */
export const joinOrganization = async (context, email) => {
  await lockEmail(context.db, email);
  const user = await findMembership(context.db, email);
  if (!user || user.status === "disabled") return user;

  context.bindOrganization(user.orgId);
  await context.loadScope();
  await linkNewcomerCredentials(context.db, user);
  if (user.status === "active") return user;

  const subject = { kind: "user", nodeId: user.nodeId, recordId: user.id, label: user.displayName };
  context.recordChange({ ...subject, action: "join", actorId: user.id, actorKind: "user" });
  return updateRow(context.db, "users", user.id, { status: "active", joinedAt: context.now });
};

/** A newcomer who was invited after signing in becomes a member here, with the token that they already hold. */
export const readCallerSession = async (context) => {
  const { userId, email } = context.caller;
  if (userId) return readSession(context, userId);
  const user = await joinOrganization(context, email);
  if (user?.status === "disabled") throw createProblem("not_signed_in");
  return readSession(context, user?.id);
};

export const listDevices = ({ db, caller, now }, query) =>
  queryDevicePage(db, { ...caller, usedAfter: getIdleCutoff(now) }, query);

export const revokeDevice = async (context, id) => {
  requireFound(await findDevice(context.db, { id, userId: context.caller.userId }));
  await revokeCredential(context, id);
};

export const deleteExpiredTokens = ({ db, now }) => deleteUnusedUserCredentials(db, getIdleCutoff(now));
