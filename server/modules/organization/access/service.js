import { createProblem } from "#server/platform/problems.js";
import { acquireAccessLock, findUserAccess } from "./queries.js";

/**
 * Serializes the organization's changes to users, roles and nodes, and returns the caller's `{ key, permissions }`.
 * The caller and the tree were read before the lock was granted, so both are read again.
 */
export const lockAccess = async (context) => {
  const { db, caller } = context;
  await acquireAccessLock(db);
  const { status, nodeId, treeVersion, ...callerRole } = await findUserAccess(db, caller.userId);
  if (status === "disabled") throw createProblem("not_signed_in");
  const hasLostPermission = caller.permissions.some((permission) => !callerRole.permissions.includes(permission));
  if (hasLostPermission || nodeId !== caller.nodeId) throw createProblem("permission_denied");
  await context.loadScope(treeVersion);
  return callerRole;
};

export const getRootNode = ({ tree }) => tree.nodes[0];
