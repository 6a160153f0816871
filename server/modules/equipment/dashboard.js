import { readEquipmentAlerts } from "./assets/service.js";

export const dashboardTile = { permission: "equipment.view", readTile: readEquipmentAlerts };
