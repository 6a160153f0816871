import { indexBy } from "#core/common/collections.js";
import { addDays, getBusinessDate, getRecentPeriod, getWeekStart, listDates } from "#core/common/time.js";
import { calculateFoodCost, calculateFoodCostWorking, LIVE_DAY_COUNT } from "#core/inventory/foodCost.js";
import { sumBucketFlows, sumPeriodFlows } from "./queries.js";

export const loadPeriodFlows = ({ db, scope, now }, { nodeId, from, to }, { withClosingValue }) => {
  const isLive = !from;
  const periods = scope.listRestaurants(nodeId).map((restaurant) => ({
    nodeId: restaurant.id,
    ...(isLive ? getRecentPeriod(getBusinessDate(now, restaurant), LIVE_DAY_COUNT) : { from, to }),
  }));
  return sumPeriodFlows(db, periods, { isLive, withClosingValue });
};

const findEarliest = (values) =>
  values.filter(Boolean).reduce((earliest, value) => (earliest && earliest < value ? earliest : value), null);

// A figure over several restaurants is only as recent as the oldest of their last counts.
const findLastCountAt = (rows) => findEarliest(rows.map((row) => row.lastCountAt));

/**
 * Returns food cost with its working (see calculateFoodCostWorking), in total and in `restaurants`, highest
 * percentage after transfers first. Without `from` and `to` it is the live figure.
 */
export const readFoodCost = async (context, query) => {
  const rows = await loadPeriodFlows(context, query, { withClosingValue: true });
  const describeRows = (group) => ({
    from: query.from ?? findEarliest(group.map((row) => row.from)),
    to:
      query.to ??
      group
        .map((row) => row.to)
        .sort()
        .at(-1) ??
      null,
    firstStockDate: findEarliest(group.map((row) => row.firstStockDate)),
    lastCountAt: findLastCountAt(group),
    ...calculateFoodCostWorking(group),
  });
  const restaurants = rows
    .map((row) => ({
      nodeId: row.nodeId,
      nodeName: context.tree.nodesById.get(row.nodeId).name,
      ...describeRows([row]),
    }))
    .sort((left, right) => right.hasSales - left.hasSales || right.afterTransfersPct - left.afterTransfersPct);
  return { ...describeRows(rows), restaurants };
};

/** The live figure without its opening and closing values, which would read every item. */
export const readLiveFoodCost = async (context, { nodeId }) => {
  const rows = await loadPeriodFlows(context, { nodeId }, { withClosingValue: false });
  return { ...calculateFoodCost(rows), lastCountAt: findLastCountAt(rows) };
};

/**
 * Returns calculateFoodCost's figures (food cost, waste, gain/loss, transfer loss, sales) per "day" or "week"
 * `bucket`, with the bucket's first `date`. Weeks start on the workweek's first day and are cut to the period.
 * Every bucket is listed, summed over the scope. With `byRestaurant`, only those with data are, each with a `nodeId`.
 * Use reaches the ledger only through counts, so a bucket's percentage is comparable only if it `isWhole` and `hasCount`.
 */
export const listFoodCostBuckets = async (context, { nodeId, from, to, bucket = "week", byRestaurant = false }) => {
  const isWeekly = bucket === "week";
  const firstBucketDate = isWeekly ? getWeekStart(from, context.organization.workweekStartDay) : from;
  const bucketDayCount = isWeekly ? 7 : 1;
  const nodeIds = context.scope.listNodeIds(nodeId);
  const rows = await sumBucketFlows(context.db, { nodeIds, from, to, firstBucketDate, bucketDayCount, byRestaurant });
  const describeBucket = (date, row = {}) => {
    const isWhole = date >= from && addDays(date, bucketDayCount - 1) <= to;
    return { date, isWhole, hasCount: Number(row.gainLoss ?? 0) !== 0, ...calculateFoodCost([row]) };
  };
  if (byRestaurant) return rows.map((row) => ({ nodeId: row.nodeId, ...describeBucket(row.date, row) }));

  const rowsByDate = indexBy(rows, (row) => row.date);
  return listDates(firstBucketDate, to)
    .filter((_, index) => index % bucketDayCount === 0)
    .map((date) => describeBucket(date, rowsByDate.get(date)));
};
