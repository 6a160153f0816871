/** `rankKey` is the figure by which restaurants are ranked. `detailKeys` are the figures that `value` is made from. */
export const METRICS = {
  sales: { unit: "money", isHigherBetter: true, rankKey: "value", detailKeys: ["dayCount"] },
  labor: {
    unit: "percent",
    isHigherBetter: false,
    rankKey: "value",
    detailKeys: ["cost", "hours", "sales", "excludedCost"],
  },
  foodCost: {
    unit: "percent",
    isHigherBetter: false,
    rankKey: "afterTransfersPct",
    detailKeys: ["afterTransfersPct", "cost", "sales"],
  },
  waste: { unit: "money", isHigherBetter: false, rankKey: "value", detailKeys: ["sales", "pctOfSales"] },
  formScore: {
    unit: "percent",
    isHigherBetter: true,
    rankKey: "value",
    detailKeys: ["formCount", "answeredCount", "failedCount"],
  },
};

export const METRIC_NAMES = Object.keys(METRICS);
