import { analyzeTables } from "#core/imports/analyzeTables.js";
import { IMPORT_DEFINITIONS } from "#core/imports/definitions.js";
import { FileError } from "#core/imports/table/FileError.js";
import { readTable } from "./readTable.js";

/**
 * Reads `files` (each `{ name, path, size }`) and returns the result of analyzeTables. It uses no database.
 * @param {object} job.corrections The request's mapping.
 * @param {{ signature, mapping }[]} job.rememberedMappings Oldest first.
 * @param {(fraction: number) => void} [onProgress]
 */
export const readFiles = async (job, onProgress) => {
  const { kind, files, corrections, rememberedMappings, restaurants, defaultNodeId } = job;
  const definition = IMPORT_DEFINITIONS[kind];
  const findRememberedMapping = (signature) =>
    rememberedMappings.find((entry) => entry.signature === signature)?.mapping;
  const totalBytes = files.reduce((total, file) => total + file.size, 0);
  const tables = [];
  let finishedBytes = 0;
  let rowCount = 0;
  for (const file of files) {
    const table = await readTable(file, {
      definition,
      corrections,
      findRememberedMapping,
      maxRowCount: definition.maxRowCount - rowCount,
      onBytesRead: (byteCount) => onProgress?.((finishedBytes + byteCount) / totalBytes),
    });
    // A register also exports a file for a day on which the restaurant was closed.
    if (table.lines.length > 0) tables.push(table);
    finishedBytes += file.size;
    rowCount += table.lines.length;
  }
  if (rowCount === 0) throw new FileError("import_empty");

  // A location means the same restaurant in every layout that a register exports.
  const mappings = [...rememberedMappings.map((entry) => entry.mapping), corrections];
  const locations = mappings.flatMap((mapping) => mapping.locations ?? []);
  return analyzeTables(definition, tables, { restaurants, defaultNodeId, corrections: locations });
};
