import { DAY_MS } from "#core/common/time.js";
import { outranksRole } from "#core/organization/roles.js";
import { countAttempt, requireAttemptsLeft } from "#server/platform/attempts.js";
import { createFieldProblem, createProblem, requireFound } from "#server/platform/problems.js";
import { findRow, insertRow, updateRow } from "#server/platform/rows.js";
import { getRootNode, lockAccess } from "../access/service.js";
import { createOrganizationProblem } from "../problems.js";
import { enqueueInvitationMail } from "./invitationMail.js";
import {
  deleteUserCredentials,
  findUser,
  findUserByEmail,
  hasActiveOwner,
  lockUser,
  queryUserPage,
} from "./queries.js";

const MAX_RESENDS_PER_DAY = 10;

export const recordUserChange = (context, action, { after, ...entry }) =>
  context.recordChange({
    kind: "user",
    action,
    nodeId: after.nodeId,
    recordId: after.id,
    label: after.displayName,
    after,
    ...entry,
  });

/** Throws unless the caller may give the role `roleId` at the node `nodeId`. */
const checkAssignment = async (context, callerRole, { roleId, nodeId }) => {
  const node = context.scope.requireNode(nodeId);
  const role = requireFound(await findRow(context.db, "roles", roleId));
  if (outranksRole(role, callerRole)) throw createOrganizationProblem("role_outranks_caller");
  if (node.voidedAt) throw createFieldProblem("nodeId", "node_archived");
  if (role.voidedAt) throw createFieldProblem("roleId", "role_removed");
};

const checkEmailUnused = async ({ db, scope }, email) => {
  const existing = await findUserByEmail(db, email);
  if (!existing) return;
  const current = scope.hasNode(existing.nodeId) ? existing : null;
  throw createProblem("already_exists", { current, errors: { email: { code: "email_in_use" } } });
};

/** Locks a user whom the caller may change. Returns `{ user, callerRole }`. */
const lockManagedUser = async (context, userId) => {
  const callerRole = await lockAccess(context);
  const user = requireFound(await lockUser(context.db, userId));
  context.scope.requireNode(user.nodeId);
  const role = await findRow(context.db, "roles", user.roleId);
  if (outranksRole(role, callerRole)) throw createOrganizationProblem("user_outranks_caller");
  return { user, callerRole };
};

/** Writes and audits `values`. Throws, which rolls the write back, when it would leave no active Owner. */
const saveUser = async (context, before, { action, values, reason }) => {
  await updateRow(context.db, "users", before.id, values);
  if (!(await hasActiveOwner(context.db, getRootNode(context).id))) {
    throw createOrganizationProblem("last_owner", { current: before });
  }
  const after = await findUser(context.db, before.id);
  // A request of this user that waits for the access lock may hold its credential's row, so waiting could deadlock.
  // A skipped token is refused while the user is disabled, and is deleted when they are enabled.
  if (after.status !== before.status) await deleteUserCredentials(context.db, after.id, { skipLocked: true });
  recordUserChange(context, action, { before, after, reason });
  context.publishChange("user", { nodeId: before.nodeId });
  context.publishAccessChange([after.id]);
  return after;
};

const resendInvitationMail = async (context, user, language) => {
  const counter = { key: `invitations:${user.id}`, limit: MAX_RESENDS_PER_DAY, windowMs: DAY_MS };
  await requireAttemptsLeft(context, counter);
  await countAttempt(context, counter);
  await enqueueInvitationMail(context, user, language);
};

export const listUsers = ({ db, scope }, query) => queryUserPage(db, scope.listNodeIds(query.nodeId), query);

export const readUser = async ({ db, scope }, userId) => {
  const user = requireFound(await findUser(db, userId));
  scope.requireNode(user.nodeId);
  return user;
};

/** Creates an invited user and queues the invitation mail in `language`. The route checks `users.edit`. */
export const inviteUser = async (context, { id, email, displayName, roleId, nodeId, language }) => {
  await checkAssignment(context, await lockAccess(context), { roleId, nodeId });
  await checkEmailUnused(context, email);
  const row = await insertRow(context.db, "users", { id, email, displayName, roleId, nodeId, createdAt: context.now });
  const user = await findUser(context.db, row.id);
  await enqueueInvitationMail(context, user, language);
  recordUserChange(context, "create", { after: user });
  return user;
};

/** Ends the user's tokens and sockets. A user who is already disabled is returned unchanged. */
export const disableUser = async (context, userId, { reason } = {}) => {
  const { user } = await lockManagedUser(context, userId);
  if (user.status === "disabled") return user;
  return saveUser(context, user, { action: "disable", values: { status: "disabled" }, reason });
};

/** Lets a disabled user sign in again. Any other user is returned unchanged. */
export const enableUser = async (context, userId) => {
  const { user, callerRole } = await lockManagedUser(context, userId);
  if (user.status !== "disabled") return user;
  await checkAssignment(context, callerRole, user);
  return saveUser(context, user, { action: "enable", values: { status: user.joinedAt ? "active" : "invited" } });
};

const editUser = async (context, userId, { language, ...values }) => {
  const { user: before, callerRole } = await lockManagedUser(context, userId);
  const isChanged = (key) => values[key] !== undefined && values[key] !== before[key];
  if (!Object.keys(values).some(isChanged)) return before;

  await checkAssignment(context, callerRole, { ...before, ...values });
  if (isChanged("email")) {
    // Whoever controls the address controls the account and its direct messages.
    if (before.status !== "invited") throw createFieldProblem("email", "email_fixed");
    await checkEmailUnused(context, values.email);
  }
  const after = await saveUser(context, before, { action: "update", values });
  if (isChanged("email")) await resendInvitationMail(context, after, language);
  return after;
};

export const updateUser = async (context, userId, { status, ...values }) => {
  const user = await editUser(context, userId, values);
  if (status === "disabled") return disableUser(context, userId);
  if (status === "active") return enableUser(context, userId);
  return user;
};

export const resendInvitation = async (context, userId, { language }) => {
  const { user } = await lockManagedUser(context, userId);
  if (user.status !== "invited") throw createOrganizationProblem("invitation_not_pending", { current: user });
  await resendInvitationMail(context, user, language);
  recordUserChange(context, "resend", { after: user });
  return user;
};

/** Updates the caller's own settings. Only this sets the phone number, because sign-in codes are sent to it. */
export const updateProfile = async (context, values) => {
  const { db, caller } = context;
  const before = await lockUser(db, caller.userId);
  const profile = await updateRow(db, "users", caller.userId, values);
  if (profile.displayName !== before.displayName) {
    recordUserChange(context, "update", { before, after: { ...before, displayName: profile.displayName } });
  }
  context.publishAccessChange([caller.userId]);
  return profile;
};
