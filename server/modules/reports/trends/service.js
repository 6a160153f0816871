import { getBusinessDate } from "#core/common/time.js";
import { calculateChange, rankRows } from "#core/reports/comparison.js";
import { METRICS } from "#core/reports/metrics.js";
import { getPreviousPeriod, listBuckets, listComparedPeriods, selectBucket } from "#core/reports/periods.js";
import { METRIC_SOURCES } from "./sources.js";

/** Returns one metric for a period and the period before it: in total, per day or week, and per restaurant, ranked. */
export const readTrend = async (context, { metric, nodeId, from, to }) => {
  const { scope, organization, now } = context;
  const node = scope.requireNode(nodeId);
  const restaurants = scope.listRestaurants(node.id);
  const today = getBusinessDate(now, node);
  const periods = [{ from, to }, getPreviousPeriod({ from, to })];
  const bucket = selectBucket(metric, { from, to });
  const { rankKey } = METRICS[metric];

  const loadPeriod = async (period, options) => {
    const buckets = listBuckets(period, bucket, organization.workweekStartDay);
    const query = { ...period, ...options, nodeId: node.id, nodeIds: restaurants.map(({ id }) => id), bucket, buckets };
    return { buckets, ...(await METRIC_SOURCES[metric](context, query)) };
  };
  const loadPair = async ([period, previousPeriod], options) => [
    await loadPeriod(period, options),
    await loadPeriod(previousPeriod, options),
  ];
  const [current, previous] = await loadPair(periods);

  const comparedPeriods = listComparedPeriods(metric, periods[0], {
    today,
    firstWeekday: organization.workweekStartDay,
  });
  const isCut = comparedPeriods?.[0].from !== from || comparedPeriods?.[0].to !== to;
  const comparedPair = isCut
    ? comparedPeriods && (await loadPair(comparedPeriods, { omitsSeries: true }))
    : [current, previous];
  const getChange = (getFigure, key) => comparedPair && calculateChange(metric, comparedPair.map(getFigure), key);
  const getTarget = (targetNode) => (metric === "labor" ? targetNode.laborTargetPct : null);

  const restaurantRows = restaurants.flatMap((restaurant) => {
    const figure = current.getByNodeId(restaurant.id);
    if (restaurant.voidedAt && !Number(figure.value)) return [];
    return {
      nodeId: restaurant.id,
      nodeName: restaurant.name,
      ...figure,
      rankValue: figure[rankKey],
      change: getChange((source) => source.getByNodeId(restaurant.id), rankKey),
      target: getTarget(restaurant),
    };
  });

  return {
    metric,
    from,
    to,
    bucket,
    previousPeriod: periods[1],
    changePeriod: comparedPeriods?.[0] ?? null,
    total: {
      ...current.total,
      previousValue: previous.total.value,
      change: getChange((source) => source.total, "value"),
      target: getTarget(node),
    },
    series: current.buckets.map(({ date, ...dates }, index) => ({
      ...dates,
      ...current.getByDate(date),
      previousValue: previous.getByDate(previous.buckets[index].date).value,
    })),
    restaurants: rankRows(metric, restaurantRows),
  };
};
