import { timingSafeEqual } from "node:crypto";
import { createReadStream } from "node:fs";
import { Readable } from "node:stream";
import { MINUTE_MS } from "#core/common/time.js";
import { buildMediaUrl, getMediaId } from "#core/media/schemas.js";
import { runInContext } from "#server/platform/context.js";
import { signText } from "#server/platform/credentials.js";
import { createProblem, requireFound } from "#server/platform/problems.js";
import { findRow, insertRow } from "#server/platform/rows.js";
import { createMediaProblem } from "./problems.js";
import { insertHolders, listUploads } from "./queries.js";

const CHUNK_BYTES = 1024 * 1024;
const LINK_WINDOW_MS = 5 * MINUTE_MS;

const presentMedia = ({ id, name, contentType, size }) => ({ id, url: buildMediaUrl(id), size, name, contentType });

/** Stores a received upload. Sending the same bytes again under the same `id` returns the first result. */
export const storeUpload = async (context, id, { filePath, ...values }) => {
  const { db, caller, services, now } = context;
  const existing = id && (await findRow(db, "media", id));
  if (existing?.uploadedBy === caller.userId && existing.sha256 === values.sha256) return presentMedia(existing);
  if (existing) throw createProblem("already_exists");

  const media = await insertRow(db, "media", { ...values, id, uploadedBy: caller.userId, createdAt: now });
  let index = 0;
  for await (const bytes of createReadStream(filePath, { highWaterMark: CHUNK_BYTES })) {
    await services.media.writeChunk(db, media.id, index, bytes);
    index += 1;
  }
  context.publishChange(`media:${media.id}`);
  return presentMedia(media);
};

/**
 * Lets whoever may read the record open the caller's uploads at `urls`. An upload may still be pending.
 * The module's mediaHolders.js exports `mediaHolders[kind](context, recordId)`, which throws when reading is refused.
 */
export const attachMedia = async ({ db, caller }, urls, { kind, recordId }) => {
  if (urls.length === 0) return;
  await insertHolders(db, { mediaIds: urls.map(getMediaId), kind, recordId, userId: caller.userId });
};

/** Returns `{ id, url, size, name, contentType }` for those of `urls` that the caller has finished uploading. */
export const listOwnUploads = async ({ db, caller }, urls) =>
  (await listUploads(db, { mediaIds: urls.map(getMediaId), userId: caller.userId })).map(presentMedia);

const signLink = (config, { orgId, id, expires }) => signText(config, `media:${orgId}:${id}:${expires}`);

/**
 * Returns a path that opens the upload at `url` without a token for 5 to 10 minutes. It checks no permission.
 * The expiry is rounded so that the path is stable within a window and image caches can use it.
 */
export const createMediaLink = ({ services, organization, now }, url) => {
  const expires = (Math.floor(now.getTime() / LINK_WINDOW_MS) + 2) * LINK_WINDOW_MS;
  const signature = signLink(services.config, { orgId: organization.id, id: getMediaId(url), expires });
  return `${url}/content?${new URLSearchParams({ orgId: organization.id, expires, signature })}`;
};

export const findLinkedMedia = async (context, id, { orgId, expires, signature }) => {
  const expectedSignature = signLink(context.services.config, { orgId, id, expires });
  if (expires < context.now.getTime() || !timingSafeEqual(Buffer.from(signature), Buffer.from(expectedSignature))) {
    throw createMediaProblem("media_link_expired");
  }
  context.bindOrganization(orgId);
  return requireFound(await findRow(context.db, "media", id));
};

/** Reads each chunk in its own transaction, so a slow download holds no database connection. */
export const createMediaStream = (services, { id, orgId, size }) => {
  async function* readChunks() {
    for (let index = 0; index * CHUNK_BYTES < size; index += 1) {
      yield await runInContext(services, {}, async (context) => {
        context.bindOrganization(orgId);
        return services.media.readChunk(context.db, id, index);
      });
    }
  }
  return Readable.from(readChunks(), { objectMode: false });
};
