import { timingSafeEqual } from "node:crypto";
import { HOUR_MS, MINUTE_MS } from "#core/common/time.js";
import { countAttempt, requireAttemptsLeft } from "#server/platform/attempts.js";
import { signText } from "#server/platform/credentials.js";
import { getRootNode } from "../access/service.js";
import { createOrganizationProblem } from "../problems.js";
import { createArchiveStream } from "./archive.js";
import { findOwnerByCredential } from "./queries.js";

const LINK_LIFETIME_MS = 5 * MINUTE_MS;

const buildDownloadCounter = (orgId) => ({ key: `exports:${orgId}`, limit: 6, windowMs: HOUR_MS });

const signLink = ({ config }, { orgId, credentialId, expires }) =>
  signText(config, `export:${orgId}:${credentialId}:${expires}`);

/** Returns a path that downloads the archive without a token, for as long as the caller's sign-in also lasts. */
export const createExportLink = async (context) => {
  const { db, caller, organization, services, now } = context;
  if (!(await findOwnerByCredential(db, caller.credentialId))) throw createOrganizationProblem("owner_required");
  await requireAttemptsLeft(context, buildDownloadCounter(organization.id));

  const claims = {
    orgId: organization.id,
    credentialId: caller.credentialId,
    expires: now.getTime() + LINK_LIFETIME_MS,
  };
  const subject = { kind: "organization", nodeId: getRootNode(context).id, recordId: organization.id };
  context.recordChange({ ...subject, action: "export", label: organization.name });
  return {
    link: `/organization/export?${new URLSearchParams({ ...claims, signature: signLink(services, claims) })}`,
    expiresAt: new Date(claims.expires),
  };
};

export const openExportLink = async (context, { signature, ...claims }) => {
  const { db, services, now } = context;
  const isSigned = timingSafeEqual(Buffer.from(signature), Buffer.from(signLink(services, claims)));
  if (!isSigned || claims.expires < now.getTime()) throw createOrganizationProblem("export_link_expired");
  context.bindOrganization(claims.orgId);
  const owner = await findOwnerByCredential(db, claims.credentialId);
  if (!owner) throw createOrganizationProblem("export_link_expired");

  const counter = buildDownloadCounter(claims.orgId);
  await requireAttemptsLeft(context, counter);
  await countAttempt(context, counter);
  return createArchiveStream(services, { orgId: claims.orgId, userId: owner.id });
};
