import { normalizeSearchText } from "#core/common/collections.js";
import { PERMISSIONS } from "#core/organization/permissions.js";
import { isOwnerRole, outranksRole } from "#core/organization/roles.js";
import { createFieldProblem, createProblem, requireFound } from "#server/platform/problems.js";
import { findRow, insertRow, updateRow } from "#server/platform/rows.js";
import { getRootNode, lockAccess } from "../access/service.js";
import { createOrganizationProblem } from "../problems.js";
import { countHoldersByNode, listRoleNames, queryRolePage } from "./queries.js";

const MAX_ROLE_COUNT = 200;

const recordRoleChange = (context, action, change) => {
  const subject = { kind: "role", nodeId: getRootNode(context).id, recordId: change.after.id };
  context.recordChange({ ...subject, action, label: change.after.name, ...change });
  return change.after;
};

const checkNameUnused = (roles, { id, name }) => {
  const isTaken = roles.some((role) => role.id !== id && normalizeSearchText(role.name) === normalizeSearchText(name));
  if (isTaken) throw createFieldProblem("name", "role_name_in_use");
};

const checkRank = (role, callerRole) => {
  if (outranksRole(role, callerRole)) throw createOrganizationProblem("role_outranks_caller");
};

export const listRoles = ({ db, scope }, query) => queryRolePage(db, scope.listNodeIds(query.nodeId), query);

export const readRole = async ({ db }, roleId) => requireFound(await findRow(db, "roles", roleId));

/** Roles are shared by the whole organization, so the caller's scope must cover everyone who holds this one. */
const lockManagedRole = async (context, roleId) => {
  const callerRole = await lockAccess(context);
  const role = await readRole(context, roleId);
  checkRank(role, callerRole);
  if (role.voidedAt) throw createProblem("already_voided", { current: role });
  const holders = await countHoldersByNode(context.db, roleId);
  if (holders.some(({ nodeId }) => !context.scope.hasNode(nodeId))) {
    throw createOrganizationProblem("role_used_out_of_scope");
  }
  return { role, callerRole, holderCount: holders.reduce((total, { userCount }) => total + userCount, 0) };
};

export const createRole = async (context, values) => {
  checkRank(values, await lockAccess(context));
  const roles = await listRoleNames(context.db);
  if (roles.length >= MAX_ROLE_COUNT) throw createOrganizationProblem("role_limit_reached", { max: MAX_ROLE_COUNT });
  checkNameUnused(roles, values);
  return recordRoleChange(context, "create", { after: await insertRow(context.db, "roles", values) });
};

export const updateRole = async (context, roleId, values) => {
  const { role: before, callerRole } = await lockManagedRole(context, roleId);
  const edited = { ...before, ...values };
  checkRank(edited, callerRole);
  // Nobody grants a permission that they lack, so one that the Owner role dropped could never be granted again.
  if (isOwnerRole(before) && edited.permissions.length < PERMISSIONS.length) {
    throw createOrganizationProblem("owner_role_fixed", { current: before });
  }
  checkNameUnused(await listRoleNames(context.db), edited);
  const after = await updateRow(context.db, "roles", roleId, values);
  context.publishAccessChange();
  return recordRoleChange(context, "update", { before, after });
};

export const voidRole = async (context, roleId, { reason }) => {
  const { role: before, holderCount } = await lockManagedRole(context, roleId);
  if (before.key) throw createOrganizationProblem("role_built_in", { current: before });
  if (holderCount > 0) throw createOrganizationProblem("role_in_use", { current: before, count: holderCount });
  const after = await updateRow(context.db, "roles", roleId, { voidedAt: context.now, voidReason: reason });
  return recordRoleChange(context, "void", { before, after, reason });
};
