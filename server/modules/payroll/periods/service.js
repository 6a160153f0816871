import { addDays, getBusinessDate } from "#core/common/time.js";
import { createCollection } from "#server/platform/collection.js";
import { listPunchFlags } from "../../time-clock/board/service.js";
import { forEachTimesheet } from "../hours/service.js";
import { createPayrollProblem } from "../problems.js";
import { lockPeriodsForClosing, selectOverlappingPeriods } from "./queries.js";

/** A period that was closed above the caller is visible to them, but its other restaurants are not. */
const presentPeriod = ({ scope, tree }, period) => ({
  ...period,
  nodeName: tree.nodesById.get(period.nodeId).name,
  restaurantIds: period.restaurantIds.filter(scope.hasNode),
  canReopen: scope.hasNode(period.nodeId),
});

const collection = createCollection({
  table: "payroll_periods",
  kind: "payrollPeriod",
  orderBy: ["to", "id"],
  descending: true,
  getLabel: (period) => `${period.from} – ${period.to}`,
  presentRecord: presentPeriod,
});

/** `periods` must be ordered by `from`. */
const isRangeCovered = (periods, { from, to }) => {
  let firstOpenDate = from;
  for (const period of periods) {
    if (period.from <= firstOpenDate && period.to >= firstOpenDate) firstOpenDate = addDays(period.to, 1);
  }
  return firstOpenDate > to;
};

/** Returns the `closedPeriods` that overlap the range, and `isClosed` when they cover it at every restaurant. */
export const listClosedPeriods = async (context, { nodeId, from, to }) => {
  const restaurantIds = context.scope.listRestaurants(nodeId).map((node) => node.id);
  const periods = await selectOverlappingPeriods(context.db, { restaurantIds, from, to });
  const isRestaurantClosed = (id) =>
    isRangeCovered(
      periods.filter((period) => period.restaurantIds.includes(id)),
      { from, to },
    );
  return {
    closedPeriods: periods.map((period) => presentPeriod(context, period)),
    isClosed: periods.length > 0 && restaurantIds.every(isRestaurantClosed),
  };
};

/** Closing would leave these punches' hours unpaid and uneditable. */
const requireNoUnsettledPunches = async (context, range) => {
  const flags = await listPunchFlags(context, range);
  await forEachTimesheet(context, range, (timesheet) => flags.push(...timesheet.flags));
  if (flags.some(({ kind }) => ["open", "openOver16h", "held"].includes(kind))) {
    throw createPayrollProblem("period_has_open_punches");
  }
};

const closePeriod = async (context, values) => {
  const { nodeId, from, to } = values;
  const restaurants = context.scope.listRestaurants(nodeId);
  if (restaurants.some((restaurant) => to >= getBusinessDate(context.now, restaurant))) {
    throw createPayrollProblem("period_not_ended");
  }
  await lockPeriodsForClosing(context.db);
  const { isClosed, closedPeriods } = await listClosedPeriods(context, values);
  if (isClosed) throw createPayrollProblem("period_already_closed", { current: closedPeriods[0] });
  const restaurantIds = restaurants.map((restaurant) => restaurant.id);
  await requireNoUnsettledPunches(context, { nodeIds: restaurantIds, from, to });
  const closing = { restaurantIds, closedByName: context.caller.displayName, closedAt: context.now };
  return collection.createRecord(context, { ...values, ...closing });
};

export const periodService = { ...collection, createRecord: closePeriod };
