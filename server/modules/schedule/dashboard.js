import { VIEW_PERMISSIONS } from "./permissions.js";
import { listNextShifts } from "./shifts/service.js";

export const dashboardTile = {
  permission: VIEW_PERMISSIONS,
  readTile: async (context, { nodeId }) => ({ nextShifts: await listNextShifts(context, { nodeId }) }),
};
