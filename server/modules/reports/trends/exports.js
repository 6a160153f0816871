import { formatCsv } from "#core/common/csv.js";
import { METRIC_NAMES, METRICS } from "#core/reports/metrics.js";
import { readRanking, readTrend } from "./service.js";

const VALUE_HEADERS = {
  sales: "sales",
  labor: "labor %",
  foodCost: "food cost %",
  waste: "waste",
  formScore: "form score %",
};

const DETAIL_HEADERS = {
  dayCount: "restaurant days with sales",
  cost: "cost",
  hours: "hours",
  sales: "sales",
  excludedCost: "cost on days without sales",
  afterTransfersPct: "food cost % after transfers",
  pctOfSales: "waste % of sales",
  formCount: "forms",
  answeredCount: "answers",
  failedCount: "failed answers",
};

// Each is [header, metric, key of the figure].
const RANKING_COLUMNS = [
  [VALUE_HEADERS.sales, "sales", "value"],
  ["labor cost", "labor", "cost"],
  [VALUE_HEADERS.labor, "labor", "value"],
  ["labor target %", "labor", "target"],
  [VALUE_HEADERS.foodCost, "foodCost", "value"],
  [DETAIL_HEADERS.afterTransfersPct, "foodCost", "afterTransfersPct"],
  [VALUE_HEADERS.waste, "waste", "value"],
  [DETAIL_HEADERS.pctOfSales, "waste", "pctOfSales"],
  [VALUE_HEADERS.formScore, "formScore", "value"],
];

/** One row per day or week of a metric, and a total. A figure without data is an empty cell. */
export const exportTrend = async (context, query) => {
  const { series, total } = await readTrend(context, query);
  const { detailKeys } = METRICS[query.metric];
  const listCells = (figure) => ["value", "previousValue", ...detailKeys].map((key) => figure[key]);
  return formatCsv(
    ["from", "to", VALUE_HEADERS[query.metric], "previous period", ...detailKeys.map((key) => DETAIL_HEADERS[key])],
    [...series.map((point) => [point.from, point.to, ...listCells(point)]), ["total", null, ...listCells(total)]],
  );
};

/** One row per restaurant with every metric, ordered by its rank in `query.metric`, and a total. */
export const exportRanking = async (context, query) => {
  const rankings = {};
  for (const metric of METRIC_NAMES) rankings[metric] = await readRanking(context, { ...query, metric });
  const listCells = (getFigure) => RANKING_COLUMNS.map(([, metric, key]) => getFigure(rankings[metric])?.[key]);
  // An archived restaurant is listed only under the metrics for which it has data.
  const allRows = [query.metric, ...METRIC_NAMES].flatMap((metric) => rankings[metric].restaurants);
  const rows = [...new Map(allRows.map((row) => [row.nodeId, row.nodeName]))].map(([nodeId, nodeName]) => [
    nodeName,
    ...listCells((ranking) => ranking.restaurants.find((row) => row.nodeId === nodeId)),
  ]);
  return formatCsv(
    ["restaurant", ...RANKING_COLUMNS.map(([header]) => header)],
    [...rows, ["total", ...listCells((ranking) => ranking.total)]],
  );
};
