import { updateRow } from "#server/platform/rows.js";
import { findMembership, lockEmail } from "../sessions/queries.js";
import { deleteUserCredentials, findUser, findUserByEmail } from "./queries.js";
import { recordUserChange } from "./service.js";

/**
 * The operator's recovery of an account, which no route exposes. The old mailbox may be in other hands, so every
 * token ends and the phone number, which also receives sign-in codes, is cleared.
 */
export const changeUserEmail = async (context, oldEmail, newEmail) => {
  const { db } = context;
  await lockEmail(db, newEmail);
  const membership = await findMembership(db, oldEmail);
  if (!membership) throw new Error(`No user has the email ${oldEmail}`);
  context.bindOrganization(membership.orgId);
  await context.loadScope();
  if ((await findMembership(db, newEmail))?.status === "active" || (await findUserByEmail(db, newEmail))) {
    throw new Error(`The email ${newEmail} already belongs to a user`);
  }

  const before = await findUser(db, membership.id);
  await updateRow(db, "users", before.id, { email: newEmail, phone: null });
  await deleteUserCredentials(db, before.id);
  const after = await findUser(db, before.id);
  recordUserChange(context, "changeEmail", { actorKind: "operator", before, after });
  context.publishAccessChange([after.id]);
  return { user: after, organization: context.organization };
};
