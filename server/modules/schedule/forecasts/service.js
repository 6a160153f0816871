import { groupBy, indexBy } from "#core/common/collections.js";
import { getBusinessDate, listDates } from "#core/common/time.js";
import { calculateForecast, getSamplePeriod } from "#core/schedule/forecast.js";
import { deleteOverride, queryOverrides, querySalesDays, upsertOverride } from "./queries.js";

const groupByNodeId = (rows) => groupBy(rows, (row) => row.nodeId);

const indexByDate = (rows = []) => indexBy(rows, (row) => row.date);

/** Lists the forecast of each active restaurant under `nodeId` for each business date, in two queries. */
export const listForecastDays = async (context, { nodeId, from, to }) => {
  const restaurants = context.scope.listRestaurants(nodeId).filter((restaurant) => !restaurant.voidedAt);
  if (restaurants.length === 0) return [];
  const nodeIds = restaurants.map((restaurant) => restaurant.id);
  const [earliestToday] = restaurants.map((restaurant) => getBusinessDate(context.now, restaurant)).sort();
  const samplePeriod = getSamplePeriod({ from, to }, earliestToday);
  const salesDaysByNodeId = groupByNodeId(await querySalesDays(context.db, nodeIds, samplePeriod));
  const overridesByNodeId = groupByNodeId(await queryOverrides(context.db, nodeIds, { from, to }));

  return restaurants.flatMap((restaurant) => {
    const today = getBusinessDate(context.now, restaurant);
    const salesDaysByDate = indexByDate(salesDaysByNodeId.get(restaurant.id));
    const overridesByDate = indexByDate(overridesByNodeId.get(restaurant.id));
    return listDates(from, to).map((date) =>
      calculateForecast(date, { restaurant, today, salesDaysByDate, override: overridesByDate.get(date) }),
    );
  });
};

/** Stores a manager's expected sales for one date, or removes them when `sales` is null. Returns the forecast. */
export const overrideForecast = async (context, values) => {
  const { nodeId, date, sales } = values;
  context.scope.requireRestaurant(nodeId);
  const period = { from: date, to: date };
  const [before] = await queryOverrides(context.db, [nodeId], period);
  if (sales === null) await deleteOverride(context.db, values);
  else await upsertOverride(context.db, values);

  const [forecast] = await listForecastDays(context, { nodeId, ...period });
  const action = sales === null ? "reset" : "override";
  context.recordChange({ kind: "forecast", action, nodeId, label: date, before, after: forecast.override });
  return forecast;
};
