import { createHash, randomUUID } from "node:crypto";
import { createReadStream, createWriteStream } from "node:fs";
import { rm, stat, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { unescape } from "node:querystring";
import { pipeline } from "node:stream/promises";
import { fileTypeFromFile } from "file-type";
import sharp from "sharp";
import { LIMITS } from "#core/common/limits.js";
import { createFieldProblem, createProblem, throwMultipartProblem } from "#server/platform/problems.js";
import { createMediaProblem } from "./problems.js";

const THUMBNAIL_SIZE = 480;
const MAX_PIXEL_COUNT = 120_000_000;
const PHOTO_TYPE_PATTERN = /^image\/(jpeg|a?png|webp|gif|tiff|avif|hei[cf])/;

// libvips caches by file name, and each upload is processed once.
sharp.cache(false);

/** Rewrites the photo without metadata if it has any, and returns its thumbnail. */
const processPhoto = async (filePath) => {
  try {
    const image = sharp(filePath, { limitInputPixels: MAX_PIXEL_COUNT, failOn: "error" }).autoOrient();
    const { exif, xmp, iptc } = await image.metadata();
    const thumbnail = await image
      .clone()
      .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg()
      .toBuffer();
    if (exif || xmp || iptc) await writeFile(filePath, await image.keepIccProfile().toBuffer());
    return thumbnail;
  } catch {
    throw createMediaProblem("image_unreadable");
  }
};

const hashFile = async (filePath) => {
  const hash = createHash("sha256");
  await pipeline(createReadStream(filePath), hash);
  return hash.digest("hex");
};

/** Streams the request's `file` part to a temporary file, and passes its description to `storeUpload`. */
export const receiveUpload = async (request, storeUpload) => {
  const part = await request.file().catch(throwMultipartProblem);
  if (!part) throw createFieldProblem("file", "required");
  const filePath = path.join(tmpdir(), `trivet-upload-${randomUUID()}`);
  try {
    await pipeline(part.file, createWriteStream(filePath, { mode: 0o600 })).catch(throwMultipartProblem);
    if (part.file.truncated) throw createProblem("payload_too_large");
    const sha256 = await hashFile(filePath);
    const contentType = (await fileTypeFromFile(filePath))?.mime ?? "application/octet-stream";
    const thumbnail = PHOTO_TYPE_PATTERN.test(contentType) ? await processPhoto(filePath) : null;
    const { size } = await stat(filePath);
    if (size === 0) throw createFieldProblem("file", "required");
    // React Native percent-encodes the file name.
    const name = unescape(part.filename || "file")
      .replace(/\p{Cc}/gu, "")
      .slice(-LIMITS.nameLength)
      .toWellFormed();
    return await storeUpload({ filePath, name, contentType, size, sha256, thumbnail });
  } finally {
    await rm(filePath, { force: true });
  }
};
