import { once } from "node:events";
import { availableParallelism } from "node:os";
import { Worker } from "node:worker_threads";
import { createScheduleProblem } from "../problems.js";

const WORKER_URL = new URL("./solverWorker.js", import.meta.url);
const TIMEOUT_MS = 60000;

// Small heaps keep a solve's memory bounded.
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 96, maxYoungGenerationSizeMb: 4 };

/** Returns `runTask(task)`, which runs `maxRunningCount` tasks at once, in order, and answers 429 when too many wait. */
export const createTaskQueue = ({ maxRunningCount, maxWaitingCount }) => {
  const waitingTasks = [];
  let runningCount = 0;
  return async (task) => {
    if (runningCount < maxRunningCount) runningCount += 1;
    else if (waitingTasks.length < maxWaitingCount) await new Promise((resume) => waitingTasks.push(resume));
    else throw createScheduleProblem("solver_busy");
    try {
      return await task();
    } finally {
      // A waiting task takes over this task's share of runningCount.
      if (waitingTasks.length > 0) waitingTasks.shift()();
      else runningCount -= 1;
    }
  };
};

// Half the cores stay free for other requests.
const runTask = createTaskQueue({
  maxRunningCount: Math.max(1, Math.min(4, Math.floor(availableParallelism() / 2))),
  maxWaitingCount: 24,
});

/** Runs planWeek(week) in a worker thread. */
export const solveInWorker = (week) =>
  runTask(async () => {
    const worker = new Worker(WORKER_URL, { workerData: week, resourceLimits: RESOURCE_LIMITS });
    try {
      const [shifts] = await once(worker, "message", { signal: AbortSignal.timeout(TIMEOUT_MS) });
      return shifts;
    } finally {
      await worker.terminate();
    }
  });
