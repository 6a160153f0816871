import { removeExpiredDevices } from "./devices/service.js";
import { reconcileAutomaticPoints } from "./points/service.js";

export const recurringTasks = [reconcileAutomaticPoints, removeExpiredDevices];
