import { defineQuery } from "#src/store/requests.js";

export const useDashboard = defineQuery({
  request: (nodeId) => ({ url: "/dashboard", params: { nodeId } }),
  topics: ["salesDay", "stock", "punch", "employee", "shift", "formAssignment", "asset", "repairTicket"],
  offline: true,
});

export const useCompletedSteps = defineQuery({
  request: () => ({ url: "/first-steps" }),
  topics: ["item", "salesDay", "count", "employee", "user", "formTemplate"],
});
