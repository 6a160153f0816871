import sql from "sql-template-tag";

/**
 * @typedef {object} MediaStore
 * @property {(db, mediaId: string, index: number, bytes: Buffer) => Promise<unknown>} writeChunk
 * @property {(db, mediaId: string, index: number) => Promise<Buffer>} readChunk
 */

/**
 * Keeps file contents in PostgreSQL, so one backup holds everything and any process serves any file.
 * @type {MediaStore}
 */
export const databaseMediaStore = {
  writeChunk: (db, mediaId, index, bytes) =>
    db.execute(sql`INSERT INTO media_chunks (media_id, index, bytes) VALUES (${mediaId}, ${index}, ${bytes})`),
  readChunk: async (db, mediaId, index) =>
    (await db.queryRow(sql`SELECT bytes FROM media_chunks WHERE media_id = ${mediaId} AND index = ${index}`)).bytes,
};
