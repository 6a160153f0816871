import { randomUUID } from "node:crypto";
import { DEFAULT_ROLES } from "#core/organization/permissions.js";
import { insertRow } from "#server/platform/rows.js";
import { findMembership } from "../auth/queries.js";
import { readSession } from "../auth/service.js";
import { createOrganizationProblem } from "../problems.js";
import { linkNewcomerCredentials, lockEmail } from "./queries.js";

export const createOrganization = async (context, { name, timezone, restaurantName, displayName }) => {
  const { db, caller, now } = context;
  await lockEmail(db, caller.email);
  if (await findMembership(db, caller.email)) throw createOrganizationProblem("already_member");

  const orgId = randomUUID();
  await context.bindOrganization(orgId);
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
  });
  await linkNewcomerCredentials(db, user);
  await context.loadScope();

  const subject = { kind: "organization", nodeId: root.id, recordId: orgId, label: name };
  context.recordChange({ ...subject, action: "create", actorId: user.id, after: context.organization });
  return { restaurant: context.scope.requireNode(restaurant.id), ...(await readSession(context, user.id)) };
};
