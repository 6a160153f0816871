import { createHash } from "node:crypto";
import { createWriteStream } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { unescape } from "node:querystring";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { fileTypeFromFile } from "file-type";
import { LIMITS } from "#core/common/limits.js";
import { cleanText } from "#core/imports/cells/text.js";
import { IMPORT_LIMITS } from "#core/imports/limits.js";
import { createFieldProblem, throwMultipartProblem } from "#server/platform/problems.js";
import { createImportProblem } from "../problems.js";

const WORKBOOK_EXTENSIONS = ["xlsx", "xlsm", "xltx", "ods", "cfb", "zip"];
// Other formats have signatures as short as "BM" or "MZ", with which a line of text can start.
const BINARY_EXTENSIONS = ["pdf", "docx", "png", "jpg", "heic", "webp", "gz"];

const createSizeProblem = () =>
  createImportProblem("import_too_large", {
    maxMegabytes: IMPORT_LIMITS.uploadBytes / 2 ** 20,
    maxFileCount: IMPORT_LIMITS.fileCount,
  });

const requireTextFile = async ({ name, path }) => {
  const extension = (await fileTypeFromFile(path))?.ext;
  if (WORKBOOK_EXTENSIONS.includes(extension)) throw createImportProblem("import_workbook", { file: name });
  if (BINARY_EXTENSIONS.includes(extension)) throw createImportProblem("import_not_text", { file: name });
};

/** Saves a file part, or the field of pasted cells, at `path`. */
const savePart = async (part, path) => {
  const input = part.file ?? Readable.from([String(part.value)]);
  const output = createWriteStream(path);
  const hash = createHash("sha256");
  input.on("data", (chunk) => hash.update(chunk));
  await pipeline(input, output);
  if (input.truncated || part.valueTruncated) throw createSizeProblem();
  // React Native percent-encodes the file name.
  const name = cleanText(unescape(part.filename || part.fieldname).slice(-LIMITS.nameLength));
  return { name, path, size: output.bytesWritten, sha256: hash.digest("hex") };
};

const saveParts = async (request, directory) => {
  const fields = new Map();
  const files = [];
  let totalBytes = 0;
  const limits = { fileSize: IMPORT_LIMITS.uploadBytes, files: IMPORT_LIMITS.fileCount, fieldSize: LIMITS.bodyBytes };
  for await (const part of request.parts({ limits })) {
    if (part.type === "field" && part.fieldname !== "text") {
      fields.set(part.fieldname, part.value);
      continue;
    }
    const file = await savePart(part, join(directory, String(files.length)));
    totalBytes += file.size;
    if (totalBytes > IMPORT_LIMITS.uploadBytes) throw createSizeProblem();
    // A file that was downloaded twice counts once.
    if (!files.some((other) => other.sha256 === file.sha256)) files.push(file);
  }
  return { fields, files };
};

const throwUploadProblem = (error) => {
  if (error.code === "FST_FILES_LIMIT") throw createSizeProblem();
  throwMultipartProblem(error);
};

/** Streams the request's files to a temporary directory, which exists while `handleFiles({ fields, files })` runs. */
export const receiveFiles = async (request, handleFiles) => {
  if (!request.isMultipart()) throw createFieldProblem("file", "required");
  const directory = await mkdtemp(join(tmpdir(), "trivet-import-"));
  try {
    const upload = await saveParts(request, directory).catch(throwUploadProblem);
    if (upload.files.length === 0) throw createFieldProblem("file", "required");
    for (const file of upload.files) await requireTextFile(file);
    return await handleFiles(upload);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
};
