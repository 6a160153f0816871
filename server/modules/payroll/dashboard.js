import { readLabor } from "./labor/service.js";

export const dashboardTile = {
  permission: "reports.view",
  readTile: async (context, { nodeId }) => {
    const { laborPct, targetPct } = await readLabor(context, { nodeId });
    return { laborPct: laborPct ?? "0.00", labor: { hasSales: laborPct !== null, targetPct } };
  },
};
