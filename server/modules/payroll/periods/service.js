import { addDays, getBusinessDate } from "#core/common/time.js";
import { buildClosedWeeks, reconcilePayPieces } from "#core/payroll/closedPay.js";
import { createCollection } from "#server/platform/collection.js";
import { createId } from "#server/platform/ids.js";
import { listPunchFlags } from "../../time-clock/board/service.js";
import { reviseAllTimesheets } from "../../time-clock/revisions/service.js";
import { insertClosedWeeks } from "../closed-pay/queries.js";
import { createRangeFilter, forEachWorker, isSpanInRange } from "../hours/service.js";
import { createPayrollProblem } from "../problems.js";
import { lockPeriodsForClosing, selectOverlappingPeriods } from "./queries.js";

const WEEKS_PER_INSERT = 2000;
// A workweek that touches a period reaches this far beyond it, in the business dates of any time zone.
const WORKWEEK_REACH_DAYS = 10;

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

// Closing would leave the hours of held and open punches unpaid and uneditable.
const requireNoHeldPunches = async (context, range) => {
  const flags = await listPunchFlags(context, range);
  if (flags.some(({ kind }) => kind === "held")) throw createPayrollProblem("period_has_open_punches");
};

const requireNoOpenSpans = ({ spans }, rules, range) => {
  const openSpans = spans.filter(({ end, nodeId }) => end === null && range.nodeIds.includes(nodeId));
  if (openSpans.some((span) => isSpanInRange(rules, span, range)))
    throw createPayrollProblem("period_has_open_punches");
};

/** Stores the pay that `range` exports now. The period's own row must be inserted afterwards. */
const storeClosedPay = async (context, periodId, range) => {
  const isInPeriod = createRangeFilter(range);
  const pendingWeeks = [];
  const insertPendingWeeks = () => insertClosedWeeks(context.db, periodId, pendingWeeks.splice(0));
  await forEachWorker(context, range, async (employee, rules) => {
    requireNoOpenSpans(employee, rules, range);
    const weeks = buildClosedWeeks(reconcilePayPieces(employee, rules), { isInPeriod, isDayClosed: rules.isDayClosed });
    pendingWeeks.push(...weeks.map((week) => ({ ...week, employeeId: employee.id })));
    if (pendingWeeks.length >= WEEKS_PER_INSERT) await insertPendingWeeks();
  });
  await insertPendingWeeks();
};

const closePeriod = async (context, { id = createId(), ...values }) => {
  const { nodeId, from, to } = values;
  const restaurants = context.scope.listRestaurants(nodeId);
  if (restaurants.some((restaurant) => to >= getBusinessDate(context.now, restaurant))) {
    throw createPayrollProblem("period_not_ended");
  }
  await lockPeriodsForClosing(context.db);
  const { isClosed, closedPeriods } = await listClosedPeriods(context, values);
  if (isClosed) throw createPayrollProblem("period_already_closed", { current: closedPeriods[0] });
  const restaurantIds = restaurants.map((restaurant) => restaurant.id);
  const range = { nodeIds: restaurantIds, from, to };
  await requireNoHeldPunches(context, range);
  await storeClosedPay(context, id, range);
  const closing = { id, restaurantIds, closedByName: context.caller.displayName, closedAt: context.now };
  return collection.createRecord(context, { ...values, ...closing });
};

/** The period follows the current settings again, and the adjustments of its workweeks can change at any restaurant. */
const reopenPeriod = async (context, id, values) => {
  await lockPeriodsForClosing(context.db);
  const period = await collection.voidRecord(context, id, values);
  await reviseAllTimesheets(context, {
    from: addDays(period.from, -WORKWEEK_REACH_DAYS),
    to: addDays(period.to, WORKWEEK_REACH_DAYS),
  });
  return period;
};

export const periodService = { ...collection, createRecord: closePeriod, voidRecord: reopenPeriod };
