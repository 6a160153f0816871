import { createReadStream } from "node:fs";
import { appendFile, mkdtemp, rm, stat, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { PassThrough } from "node:stream";
import { pipeline } from "node:stream/promises";
import { createGzip } from "node:zlib";
import tar from "tar-stream";
import { formatCsv } from "#core/common/csv.js";
import { createMediaStream } from "#server/modules/media/service.js";
import { runInContext } from "#server/platform/context.js";
import { logFailure } from "#server/platform/errorHandler.js";
import { beginSnapshot, listExportedTables, listMediaAfter, readTableBatches } from "./queries.js";

// A longer table continues in `<name>.2.csv`. Spreadsheets can open each part, and the download never stalls for long.
const MAX_PART_ROW_COUNT = 200000;

// formatCsv starts with a BOM, which only a file's first line needs.
const formatCsvLines = ([firstRow, ...otherRows]) => formatCsv(firstRow, otherRows).slice(1);

/** Writes the table to CSV files in `directory`, and yields the path of each once it is complete. */
async function* writeTableParts(db, table, { userId, directory }) {
  const startPart = async (number) => {
    const filePath = path.join(directory, number === 1 ? `${table.name}.csv` : `${table.name}.${number}.csv`);
    const headers = table.columns.map((column) => column.name);
    await writeFile(filePath, formatCsv(headers, []));
    return { number, filePath, rowCount: 0 };
  };
  let part = await startPart(1);
  for await (const rows of readTableBatches(db, table, userId)) {
    if (part.rowCount >= MAX_PART_ROW_COUNT) {
      yield part.filePath;
      part = await startPart(part.number + 1);
    }
    await appendFile(part.filePath, formatCsvLines(rows));
    part.rowCount += rows.length;
  }
  yield part.filePath;
}

/** Writes every table from one snapshot, and each file's path to `pathQueue`. It stops when the queue is destroyed. */
const writeTables = (services, { orgId, ...options }, pathQueue) =>
  runInContext(services, {}, async ({ db, bindOrganization }) => {
    await beginSnapshot(db);
    bindOrganization(orgId);
    for (const table of await listExportedTables(db)) {
      for await (const filePath of writeTableParts(db, table, options)) {
        if (pathQueue.destroyed) return;
        pathQueue.write(filePath);
      }
    }
  });

/** Tables pass through temporary files, so that a slow download does not keep the snapshot's connection. */
const packTables = async (archive, services, owner) => {
  const directory = await mkdtemp(path.join(tmpdir(), "trivet-export-"));
  const pathQueue = new PassThrough({ objectMode: true });
  const writing = writeTables(services, { ...owner, directory }, pathQueue).then(
    () => pathQueue.end(),
    (error) => pathQueue.destroy(error),
  );
  try {
    for await (const filePath of pathQueue) {
      const { size } = await stat(filePath);
      // This throws once the download has been abandoned, so it comes before the file is opened.
      const entry = archive.entry({ name: `tables/${path.basename(filePath)}`, size });
      await pipeline(createReadStream(filePath), entry);
      await rm(filePath);
    }
  } finally {
    await writing;
    await rm(directory, { recursive: true });
  }
};

/** The id makes the path unique. The end of the name, reduced to portable characters, keeps its extension. */
const buildMediaPath = ({ id, name }) => `files/${id}-${name.replace(/[^\w.-]+/g, "_").slice(-50)}`;

const packMedia = async (archive, services, { orgId, userId }) => {
  const listPage = (afterId) => runInContext(services, { orgId }, ({ db }) => listMediaAfter(db, { userId, afterId }));
  for (let page = await listPage(); page.length > 0; page = await listPage(page.at(-1).id)) {
    for (const media of page) {
      const header = { name: buildMediaPath(media), size: media.size, mtime: media.createdAt };
      await pipeline(createMediaStream(services, media), archive.entry(header));
    }
  }
};

/** Returns the organization's data as a .tar.gz stream. `owner` is `{ orgId, userId }`. */
export const createArchiveStream = (services, owner) => {
  const archive = tar.pack();
  const compressed = createGzip({ level: 3 });
  pipeline(archive, compressed).catch((error) => {
    if (error.code !== "ERR_STREAM_PREMATURE_CLOSE") logFailure(services.log, error, "organization export");
  });
  packTables(archive, services, owner)
    .then(() => packMedia(archive, services, owner))
    .then(
      () => archive.finalize(),
      (error) => archive.destroy(error),
    );
  return compressed;
};
