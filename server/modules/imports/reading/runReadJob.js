import { on } from "node:events";
import { Worker } from "node:worker_threads";
import { createImportProblem } from "../problems.js";

const MAX_WORKER_COUNT = 2;
const TIMEOUT_MS = 120000;
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 16 };

let workerCount = 0;
const waitingJobs = [];

const acquireWorkerSlot = async () => {
  if (workerCount < MAX_WORKER_COUNT) workerCount += 1;
  else await new Promise((resolve) => waitingJobs.push(resolve));
};

const releaseWorkerSlot = () => {
  if (waitingJobs.length > 0) waitingJobs.shift()();
  else workerCount -= 1;
};

/** Runs readFiles in a worker thread, so that a large file holds up no other request. Returns its analysis. */
export const runReadJob = async (job, onProgress) => {
  await acquireWorkerSlot();
  let worker;
  try {
    worker = new Worker(new URL("./worker.js", import.meta.url), { workerData: job, resourceLimits: RESOURCE_LIMITS });
    for await (const [message] of on(worker, "message", { signal: AbortSignal.timeout(TIMEOUT_MS) })) {
      if (message.fileError) throw createImportProblem(message.fileError.code, message.fileError.details);
      if (message.analysis) return message.analysis;
      await onProgress(message.progress);
    }
  } catch (error) {
    throw ["ABORT_ERR", "ERR_WORKER_OUT_OF_MEMORY"].includes(error.code)
      ? createImportProblem("import_too_complex")
      : error;
  } finally {
    await worker?.terminate();
    releaseWorkerSlot();
  }
};
