import { splitIntoBatches } from "#core/common/collections.js";
import { addDays, DAY_MS, listDates } from "#core/common/time.js";
import { reconcilePayPieces } from "#core/payroll/closedPay.js";
import { hasAmount } from "#core/payroll/pay.js";
import { getSpanFlag, LONG_SPAN_MS } from "#core/time-clock/punchOrder.js";
import { loadPayRates } from "../../people/employees/service.js";
import { buildSpanFlag } from "../../time-clock/board/service.js";
import { getPayCalendar, listWorkers, loadSpans } from "../../time-clock/spans/service.js";
import { loadClosedPeriods } from "../closed-pay/service.js";

// About 12,000 punches, which bounds both memory and the time that one batch holds the event loop.
const EMPLOYEE_DAYS_PER_BATCH = 4000;

/** Returns the `rules` argument of calculatePayPieces. */
export const getPayRules = (context) => ({
  calendar: getPayCalendar(context),
  nodesById: context.tree.nodesById,
  paidBreakMinutes: context.organization.paidBreakMinutes,
});

const listDistinctValues = (values) => [...new Set(values)].filter(Boolean);

/** Returns the `{ start, end }` (epoch ms) that covers every workweek of `workers` that touches the date range. */
const findWorkweekWindow = ({ calendar, nodesById }, workers, { nodeIds, from, to }) => {
  const nodes = nodeIds.map((id) => nodesById.get(id));
  const timezones = listDistinctValues([
    ...nodes.map((node) => node.timezone),
    ...workers.flatMap((worker) => worker.timezones),
  ]);
  const dayStarts = [...nodes.map((node) => node.dayStart), ...workers.map((worker) => worker.latestDayStart)];
  const latestDayStart = listDistinctValues(dayStarts).sort().at(-1);
  const homeTimezones = listDistinctValues(workers.map((worker) => nodesById.get(worker.nodeId).timezone));
  const firstTime = Math.min(...timezones.map((zone) => calendar.findDayEnd(addDays(from, -1), "00:00", zone)));
  const lastTime = Math.max(...timezones.map((zone) => calendar.findDayEnd(to, latestDayStart, zone))) - 1;
  return {
    start: Math.min(...homeTimezones.map((zone) => calendar.findWorkweek(firstTime, zone).start)),
    end: Math.max(...homeTimezones.map((zone) => calendar.findWorkweek(lastTime, zone).end)),
  };
};

const isRangeClosed = ({ nodesById, isDayClosed }, { nodeIds, from, to }) => {
  const restaurantIds = nodeIds.filter((id) => nodesById.get(id).type === "restaurant");
  return listDates(from, to).every((date) => restaurantIds.every((nodeId) => isDayClosed({ nodeId, date })));
};

/**
 * Awaits `onWorker(employee, rules)`, the arguments of reconcilePayPieces, in name order for each employee who may have
 * pay in `range`: `{ nodeIds, from, to, employeeId? }`. They cover whole workweeks at all restaurants, in scope or not.
 */
export const forEachWorker = async (context, range, onWorker) => {
  const workers = await listWorkers(context, range);
  if (workers.length === 0) return;
  const window = findWorkweekWindow(getPayRules(context), workers, range);
  const { isDayClosed, loadClosedWeeks } = await loadClosedPeriods(context, window);
  const rules = { ...getPayRules(context), isDayClosed };
  // A closed range has only stored pay. One employee's spans are still read, to show their whole workweeks.
  const needsSpans = Boolean(range.employeeId) || !isRangeClosed(rules, range);
  const batchSize = Math.ceil((EMPLOYEE_DAYS_PER_BATCH * DAY_MS) / (window.end - window.start));

  const loadBatch = async (batch) => {
    const employeeIds = batch.map((worker) => worker.id);
    const [listSpans, ratesByEmployeeId, closedWeeksByEmployeeId] = await Promise.all([
      needsSpans ? loadSpans(context, batch, window) : () => [],
      loadPayRates(context, employeeIds),
      loadClosedWeeks(employeeIds),
    ]);
    return { batch, listSpans, ratesByEmployeeId, closedWeeksByEmployeeId };
  };

  const visitBatch = async ({ batch, listSpans, ratesByEmployeeId, closedWeeksByEmployeeId }) => {
    for (const { id, name, nodeId, userId } of batch) {
      const rates = ratesByEmployeeId.get(id);
      const closedWeeks = closedWeeksByEmployeeId.get(id) ?? [];
      await onWorker({ id, name, nodeId, userId, spans: listSpans(id), rates, closedWeeks }, rules);
    }
  };

  // PostgreSQL reads the next batch while the current one is being calculated.
  const [firstBatch, ...laterBatches] = splitIntoBatches(workers, batchSize);
  let current = await loadBatch(firstBatch);
  for (const batch of laterBatches) [current] = await Promise.all([loadBatch(batch), visitBatch(current)]);
  await visitBatch(current);
};

/** An open span is taken to reach 16 hours past its start: its missing end may lie on the next business day. */
export const isSpanInRange = ({ calendar }, span, { from, to }) => {
  const { date, dayStart, timezone } = span.punches[0];
  if (date >= from) return date <= to;
  const rangeStart = calendar.findDayEnd(addDays(from, -1), dayStart, timezone);
  return (span.end ?? span.start + LONG_SPAN_MS) > rangeStart;
};

/** Returns a predicate for the `{ nodeId, date }` values that lie in the range. */
export const createRangeFilter = ({ nodeIds, from, to }) => {
  const nodeIdSet = new Set(nodeIds);
  return ({ nodeId, date }) => date >= from && date <= to && nodeIdSet.has(nodeId);
};

/**
 * Calls `onTimesheet({ employee, pieces, weekPieces, flags })` for each worker with hours or flags in `range`.
 * `weekPieces` is not cut to the range, and can hold pay from restaurants outside the caller's scope.
 */
export const forEachTimesheet = (context, range, onTimesheet) => {
  const isInRange = createRangeFilter(range);
  const now = context.now.getTime();
  const nodeIds = new Set(range.nodeIds);
  const getFlagKind = (span) => getSpanFlag(span, now) ?? (span.end === null ? "open" : null);
  return forEachWorker(context, range, (employee, rules) => {
    const weekPieces = reconcilePayPieces(employee, rules).filter(hasAmount);
    const pieces = weekPieces.filter(isInRange);
    const flags = employee.spans
      .filter((span) => getFlagKind(span) && nodeIds.has(span.nodeId) && isSpanInRange(rules, span, range))
      .map((span) => buildSpanFlag(getFlagKind(span), employee, span));
    if (pieces.length > 0 || flags.length > 0) onTimesheet({ employee, pieces, weekPieces, flags });
  });
};
