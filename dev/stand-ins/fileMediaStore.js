import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";

/** A MediaStore that writes to `directory` instead of the database. */
export const createFileMediaStore = (directory) => ({
  writeChunk: async (_db, mediaId, index, bytes) => {
    await mkdir(directory, { recursive: true });
    await writeFile(path.join(directory, `${mediaId}.${index}`), bytes);
  },
  readChunk: (_db, mediaId, index) => readFile(path.join(directory, `${mediaId}.${index}`)),
});
