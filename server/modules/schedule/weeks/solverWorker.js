import { parentPort, workerData } from "node:worker_threads";
import { planWeek } from "#core/schedule/autoSchedule.js";

parentPort.postMessage(planWeek(workerData));
