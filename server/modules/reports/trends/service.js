import { getBusinessDate } from "#core/common/time.js";
import { calculateChange, rankRows } from "#core/reports/comparison.js";
import { METRICS } from "#core/reports/metrics.js";
import { getPreviousPeriod, listBuckets, listComparedPeriods, selectBucket } from "#core/reports/periods.js";
import { METRIC_SOURCES } from "./sources.js";

const loadPeriod = async (context, { metric, nodeId, from, to, omitsSeries = false }) => {
  const bucket = selectBucket(metric, { from, to });
  const buckets = listBuckets({ from, to }, bucket, context.organization.workweekStartDay);
  const nodeIds = context.scope.listRestaurants(nodeId).map((restaurant) => restaurant.id);
  const figures = await METRIC_SOURCES[metric](context, { nodeId, nodeIds, from, to, bucket, buckets, omitsSeries });
  return { bucket, buckets, ...figures };
};

/** Returns the `total` and the ranked `restaurants` of a loaded `period`, each with its target. */
const summarizePeriod = ({ scope }, { metric, nodeId }, period) => {
  const getTarget = (node) => (metric === "labor" ? node.laborTargetPct : null);
  const rows = scope.listRestaurants(nodeId).flatMap((restaurant) => {
    const figure = period.getByNodeId(restaurant.id);
    if (restaurant.voidedAt && !Number(figure.value)) return [];
    const rankValue = figure[METRICS[metric].rankKey];
    return { nodeId: restaurant.id, nodeName: restaurant.name, ...figure, rankValue, target: getTarget(restaurant) };
  });
  return {
    total: { ...period.total, target: getTarget(scope.requireNode(nodeId)) },
    restaurants: rankRows(metric, rows),
  };
};

/** Returns `{ changePeriod, pair }`: the two loaded periods that the change compares. Both are null without any. */
const loadComparedPair = async (context, query, wholePair) => {
  const today = getBusinessDate(context.now, context.scope.requireNode(query.nodeId));
  const periods = listComparedPeriods(
    query.metric,
    { from: query.from, to: query.to },
    { today, firstWeekday: context.organization.workweekStartDay },
  );
  if (!periods) return { changePeriod: null, pair: null };
  const [changePeriod] = periods;
  if (changePeriod.from === query.from && changePeriod.to === query.to) return { changePeriod, pair: wholePair };
  const pair = [];
  for (const period of periods) pair.push(await loadPeriod(context, { ...query, ...period, omitsSeries: true }));
  return { changePeriod, pair };
};

/** Returns readTrend's `total` and `restaurants`, without reading the previous period. */
export const readRanking = async (context, query) =>
  summarizePeriod(context, query, await loadPeriod(context, { ...query, omitsSeries: true }));

/** Returns one metric for a period and the period before it: in total, per day or week, and per restaurant, ranked. */
export const readTrend = async (context, query) => {
  const { metric, from, to } = query;
  const previousPeriod = getPreviousPeriod(query);
  const current = await loadPeriod(context, query);
  const previous = await loadPeriod(context, { ...query, ...previousPeriod });
  const { changePeriod, pair } = await loadComparedPair(context, query, [current, previous]);
  const getChange = (getFigure, key) => pair && calculateChange(metric, pair.map(getFigure), key);
  const { total, restaurants } = summarizePeriod(context, query, current);

  return {
    metric,
    from,
    to,
    bucket: current.bucket,
    previousPeriod,
    changePeriod,
    total: { ...total, previousValue: previous.total.value, change: getChange((period) => period.total, "value") },
    series: current.buckets.map(({ date, ...dates }, index) => ({
      ...dates,
      ...current.getByDate(date),
      previousValue: previous.getByDate(previous.buckets[index].date).value,
    })),
    restaurants: restaurants.map((row) => ({
      ...row,
      change: getChange((period) => period.getByNodeId(row.nodeId), METRICS[metric].rankKey),
    })),
  };
};
