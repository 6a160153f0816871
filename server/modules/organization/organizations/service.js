import { DEFAULT_ROLES } from "#core/organization/permissions.js";
import { createId } from "#server/platform/ids.js";
import { insertRow, updateRow } from "#server/platform/rows.js";
import { getRootNode, lockAccess } from "../access/service.js";
import { createOrganizationProblem } from "../problems.js";
import { linkNewcomerCredentials } from "../sessions/queries.js";
import { readCallerSession, readSession } from "../sessions/service.js";

export const createOrganization = async (context, { name, timezone, restaurantName, displayName }) => {
  const { db, caller, now } = context;
  // An invitation wins. The problem is returned, not thrown, so that accepting the invitation commits.
  const session = await readCallerSession(context);
  if (session.user) return createOrganizationProblem("already_member", { current: session });

  const orgId = createId();
  context.bindOrganization(orgId);
  await insertRow(db, "organizations", { id: orgId, name, timezone, createdAt: now });
  const root = await insertRow(db, "nodes", { type: "organization", name });
  const restaurant = await insertRow(db, "nodes", { parentId: root.id, type: "restaurant", name: restaurantName });
  const roles = [];
  for (const role of DEFAULT_ROLES) roles.push(await insertRow(db, "roles", role));
  const user = await insertRow(db, "users", {
    email: caller.email,
    displayName,
    roleId: roles.find((role) => role.key === "owner").id,
    nodeId: root.id,
    status: "active",
    createdAt: now,
    joinedAt: now,
  });
  await linkNewcomerCredentials(db, user);
  await context.loadScope();

  const subject = { kind: "organization", nodeId: root.id, recordId: orgId, label: name };
  context.recordChange({ ...subject, action: "create", actorId: user.id, after: context.organization });
  return { restaurant: context.scope.requireNode(restaurant.id), ...(await readSession(context, user.id)) };
};

/** The settings apply to every restaurant, so the caller's scope must be the whole organization. */
export const updateOrganization = async (context, values) => {
  await lockAccess(context);
  const root = context.scope.requireNode(getRootNode(context).id);
  const before = context.organization;
  await updateRow(context.db, "organizations", before.id, values);
  await updateRow(context.db, "nodes", root.id, { name: values.name });
  await context.loadScope();

  const after = context.organization;
  const subject = { kind: "organization", nodeId: root.id, recordId: after.id, label: after.name };
  context.recordChange({ ...subject, action: "update", before, after });
  context.publishAccessChange();
  return after;
};
