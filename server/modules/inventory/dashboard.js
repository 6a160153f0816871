import { REPORT_PERMISSIONS } from "#core/inventory/permissions.js";
import { readLiveFoodCost } from "./food-cost/service.js";

export const dashboardTile = {
  permission: REPORT_PERMISSIONS,
  readTile: async (context, query) => {
    const { foodCostPct, hasSales, lastCountAt } = await readLiveFoodCost(context, query);
    return { foodCostPct: foodCostPct ?? "0.00", foodCost: { hasSales, lastCountAt } };
  },
};
