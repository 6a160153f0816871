import { shareCsv } from "#src/services/files.js";
import { defineQuery, defineRequest } from "#src/store/requests.js";

const METRIC_TOPICS = {
  sales: ["salesDay"],
  labor: ["salesDay", "punch", "employee"],
  foodCost: ["salesDay", "stock"],
  waste: ["salesDay", "stock"],
  formScore: ["formAssignment"],
};

/** Takes `{ metric, nodeId, from, to }`. */
export const useTrend = defineQuery({
  request: (params) => ({ url: "/reports/trend", params }),
  topics: ({ metric }) => METRIC_TOPICS[metric],
});

/** Gives `{ data, checks }`, largest amount first. It needs reports.view. A chain punches too often to follow that topic. */
export const useInsights = defineQuery({
  request: (nodeId) => ({ url: "/insights", params: { nodeId } }),
  topics: ["salesDay", "stock", "recipe", "shift", "formAssignment", "asset", "repairTicket"],
});

const useFetchCsv = defineRequest((name, params) => ({ url: `/reports/${name}.csv`, params }));

/** Returns `shareReport(name, params)`, where `name` is "trend" or "ranking" and `params` are those of useTrend. */
export const useShareReport = () => {
  const fetchCsv = useFetchCsv();
  return async (name, params) => {
    const subject = name === "trend" ? params.metric : name;
    await shareCsv(`${subject}-${params.from}-${params.to}.csv`, await fetchCsv(name, params));
  };
};
