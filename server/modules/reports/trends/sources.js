/**
 * One loader per metric, over the service of the module that owns the figure.
 * Each takes `{ nodeId, nodeIds, from, to, bucket, buckets }` and returns `{ total, getByNodeId, getByDate }`,
 * where a figure is `{ value, ...details }` and `value` is null without data. With `omitsSeries`, getByDate is unused.
 */
import { groupBy, indexBy } from "#core/common/collections.js";
import { calculatePercent, roundAmount } from "#core/common/decimal.js";
import { getBusinessDate, getRecentPeriod, listDates } from "#core/common/time.js";
import { calculateScore } from "#core/forms/answers.js";
import { calculateFoodCost, LIVE_DAY_COUNT } from "#core/inventory/foodCost.js";
import { listFormScores } from "#server/modules/forms/results/service.js";
import { listFoodCostBuckets, loadPeriodFlows } from "#server/modules/inventory/food-cost/service.js";
import { prepareLaborDaysSelect } from "#server/modules/payroll/labor/service.js";
import { sumLabor, sumSales } from "./queries.js";

const createLookup = (rows, key, describeRow) => {
  const rowsByKey = indexBy(rows, (row) => row[key]);
  return (value) => describeRow(rowsByKey.get(value));
};

const groupByBucket = (dayRows, buckets) => {
  const bucketDates = new Map(buckets.flatMap(({ date, from, to }) => listDates(from, to).map((day) => [day, date])));
  return groupBy(dayRows, (row) => bucketDates.get(row.date));
};

/** `rows` are grouped by restaurant (`date` is null), by bucket (`nodeId` is null) and in total (both are null). */
const indexGroupedRows = (rows, describeRow) => ({
  total: describeRow(rows.find((row) => !row.nodeId && !row.date)),
  getByNodeId: createLookup(rows, "nodeId", describeRow),
  getByDate: createLookup(rows, "date", describeRow),
});

const loadSales = async ({ db }, query) =>
  indexGroupedRows(await sumSales(db, query), ({ value = null, dayCount = 0 } = {}) => ({ value, dayCount }));

/** As on the dashboard, labor on a day without sales has nothing to be compared with, and is `excludedCost`. */
const loadLabor = async (context, query) => {
  const sales = await loadSales(context, query);
  const rows = await sumLabor(context.db, await prepareLaborDaysSelect(context, query), query);
  const labor = indexGroupedRows(rows, (row = {}) => row);
  const describeLabor = ({ cost, hours, excludedCost }, { value: salesValue }) => ({
    value: hours ? calculatePercent(cost, salesValue ?? 0) : null,
    cost: roundAmount(cost ?? 0),
    hours: roundAmount(hours ?? 0),
    sales: salesValue,
    excludedCost: roundAmount(excludedCost ?? 0),
  });
  return {
    total: describeLabor(labor.total, sales.total),
    getByNodeId: (nodeId) => describeLabor(labor.getByNodeId(nodeId), sales.getByNodeId(nodeId)),
    getByDate: (date) => describeLabor(labor.getByDate(date), sales.getByDate(date)),
  };
};

const hasStockBy = (flowRows, date) => flowRows.some(({ firstStockDate }) => firstStockDate && firstStockDate <= date);

/** Whether the period of loadPeriodFlows rows begins before any of them has a stock record. */
const startsBeforeStock = (flowRows) => !flowRows.some((row) => hasStockBy([row], row.from));

/** Before the first stock record, waste is unknown and not zero. */
const describeWasteFlows = (flows, isKnown) => ({
  value: isKnown ? flows.waste : null,
  sales: flows.hasSales ? flows.sales : null,
  pctOfSales: isKnown ? calculatePercent(flows.waste, flows.sales) : null,
});

export const describeWaste = (flowRows) => ({
  ...describeWasteFlows(
    calculateFoodCost(flowRows),
    flowRows.some((row) => hasStockBy([row], row.to)),
  ),
  isPartial: startsBeforeStock(flowRows),
});

const listBucketFlows = (context, query) => (query.omitsSeries ? [] : listFoodCostBuckets(context, query));

const loadWaste = async (context, query) => {
  const flowRows = await loadPeriodFlows(context, query, { withClosingValue: false });
  const bucketsByDate = indexBy(query.buckets, (bucket) => bucket.date);
  return {
    total: describeWaste(flowRows),
    getByNodeId: createLookup(flowRows, "nodeId", (row) => describeWaste([row])),
    getByDate: createLookup(await listBucketFlows(context, query), "date", (flows) =>
      describeWasteFlows(flows, hasStockBy(flowRows, bucketsByDate.get(flows.date).to)),
    ),
  };
};

const describeFoodCost = (flows, isKnown) => ({
  value: isKnown ? flows.foodCostPct : null,
  afterTransfersPct: isKnown ? flows.afterTransfersPct : null,
  cost: flows.foodCost,
  sales: flows.hasSales ? flows.sales : null,
});

/** The period that the dashboard shows gets its live figure, which starts at each restaurant's first stock record. */
const loadFoodCost = async (context, query) => {
  const { nodeId, from, to } = query;
  const livePeriod = getRecentPeriod(getBusinessDate(context.now, context.scope.requireNode(nodeId)), LIVE_DAY_COUNT);
  const isLive = from === livePeriod.from && to === livePeriod.to;
  const flowRows = await loadPeriodFlows(context, isLive ? { nodeId } : query, { withClosingValue: false });
  const describeRows = (rows) => ({
    ...describeFoodCost(calculateFoodCost(rows), hasStockBy(rows, to)),
    isPartial: startsBeforeStock(rows),
  });
  return {
    total: describeRows(flowRows),
    getByNodeId: createLookup(flowRows, "nodeId", (row) => describeRows([row])),
    getByDate: createLookup(await listBucketFlows(context, query), "date", (flows) =>
      describeFoodCost(flows, flows.isWhole && flows.hasCount),
    ),
  };
};

const describeFormScores = (rows = []) => {
  const sumCounts = (key) => rows.reduce((total, row) => total + row[key], 0);
  const counts = {
    formCount: sumCounts("formCount"),
    answeredCount: sumCounts("answeredCount"),
    failedCount: sumCounts("failedCount"),
  };
  return { value: rows.length > 0 ? roundAmount(calculateScore(counts)) : null, ...counts };
};

const loadFormScore = async (context, query) => {
  const restaurantRows = await listFormScores(context, { ...query, groupBy: ["nodeId"] });
  const rowsByNodeId = groupBy(restaurantRows, (row) => row.nodeId);
  const rowsByBucket = groupByBucket(await listFormScores(context, { ...query, groupBy: ["date"] }), query.buckets);
  return {
    total: describeFormScores(restaurantRows),
    getByNodeId: (nodeId) => describeFormScores(rowsByNodeId.get(nodeId)),
    getByDate: (date) => describeFormScores(rowsByBucket.get(date)),
  };
};

export const METRIC_SOURCES = {
  sales: loadSales,
  labor: loadLabor,
  foodCost: loadFoodCost,
  waste: loadWaste,
  formScore: loadFormScore,
};
