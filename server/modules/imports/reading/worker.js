// The entry of the worker thread that runReadJob starts.
import { parentPort, workerData } from "node:worker_threads";
import { FileError } from "#core/imports/table/FileError.js";
import { readFiles } from "./readFiles.js";

const BATCH_VALUE_COUNT = 4000;
const HOUR_COUNT = 24;

/**
 * Groups `records` by restaurant. Sales days are split further, and every batch is passed as JSON text, so that the
 * main thread handles one small batch per turn of its event loop.
 */
const buildBatches = (kind, records) => {
  const batches = [];
  const openBatches = new Map();
  for (const record of records) {
    let batch = openBatches.get(record.nodeId);
    if (!batch || batch.valueCount >= BATCH_VALUE_COUNT) {
      batch = { nodeId: record.nodeId, records: [], valueCount: 0 };
      batches.push(batch);
      openBatches.set(record.nodeId, batch);
    }
    batch.records.push(record);
    if (kind === "sales") batch.valueCount += HOUR_COUNT + (record.items?.length ?? 0);
  }
  return batches.map((batch) => ({ nodeId: batch.nodeId, json: JSON.stringify(batch.records) }));
};

try {
  const { records, ...analysis } = await readFiles(workerData, (progress) => parentPort.postMessage({ progress }));
  parentPort.postMessage({ analysis: { ...analysis, batches: buildBatches(workerData.kind, records) } });
} catch (error) {
  if (!(error instanceof FileError)) throw error;
  parentPort.postMessage({ fileError: { code: error.code, details: error.details } });
}
