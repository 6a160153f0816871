import { addDays, DAY_MS } from "#core/common/time.js";
import { calculatePayPieces } from "#core/payroll/pay.js";
import { getSpanFlag, LONG_SPAN_MS } from "#core/time-clock/punchOrder.js";
import { loadPayRates } from "../../people/employees/service.js";
import { buildSpanFlag } from "../../time-clock/board/service.js";
import { getPayCalendar, listWorkers, loadSpans } from "../../time-clock/spans/service.js";

// About 30,000 punches, which bounds both memory and the time that one batch holds the event loop.
const EMPLOYEE_DAYS_PER_BATCH = 10000;

/** Returns the `rules` argument of calculatePayPieces. */
export const getPayRules = (context) => ({
  calendar: getPayCalendar(context),
  nodesById: context.tree.nodesById,
  paidBreakMinutes: context.organization.paidBreakMinutes,
});

/** Returns the `{ start, end }` (epoch ms) that covers every workweek of `workers` that touches the date range. */
const findWorkweekWindow = ({ calendar, nodesById }, workers, { nodeIds, from, to }) => {
  const listTimezones = (ids) => [...new Set(ids.map((id) => nodesById.get(id).timezone))];
  const timezones = listTimezones(nodeIds);
  const homeTimezones = listTimezones(workers.map((worker) => worker.nodeId));
  const latestDayStart = [...new Set(workers.map((worker) => worker.latestDayStart))].sort().at(-1);
  const firstTime = Math.min(...timezones.map((zone) => calendar.findDayEnd(addDays(from, -1), "00:00", zone)));
  const lastTime = Math.max(...timezones.map((zone) => calendar.findDayEnd(to, latestDayStart, zone))) - 1;
  return {
    start: Math.min(...homeTimezones.map((zone) => calendar.findWorkweek(firstTime, zone).start)),
    end: Math.max(...homeTimezones.map((zone) => calendar.findWorkweek(lastTime, zone).end)),
  };
};

/**
 * Calls `onWorker` in name order with each employee who may have worked in `range`: `{ nodeIds, from, to, employeeId? }`.
 * Each has the `spans` and `rates` of whole workweeks at all restaurants, in scope or not.
 */
export const forEachWorker = async (context, range, onWorker) => {
  const workers = await listWorkers(context, range);
  if (workers.length === 0) return;
  const window = findWorkweekWindow(getPayRules(context), workers, range);
  const batchSize = Math.ceil((EMPLOYEE_DAYS_PER_BATCH * DAY_MS) / (window.end - window.start));
  for (let offset = 0; offset < workers.length; offset += batchSize) {
    const batch = workers.slice(offset, offset + batchSize);
    const listSpans = await loadSpans(context, batch, window);
    const employeeIds = batch.map((worker) => worker.id);
    const ratesByEmployeeId = await loadPayRates(context, employeeIds);
    for (const { id, name, nodeId, userId } of batch) {
      onWorker({ id, name, nodeId, userId, spans: listSpans(id), rates: ratesByEmployeeId.get(id) });
    }
  }
};

/** An open span is taken to reach 16 hours past its start: its missing end may lie on the next business day. */
const isSpanInRange = ({ calendar, nodesById }, span, { from, to }) => {
  const { date, dayStart } = span.punches[0];
  if (date >= from) return date <= to;
  const rangeStart = calendar.findDayEnd(addDays(from, -1), dayStart, nodesById.get(span.nodeId).timezone);
  return (span.end ?? span.start + LONG_SPAN_MS) > rangeStart;
};

/**
 * Calls `onTimesheet({ employee, pieces, weekPieces, flags })` for each worker with hours or flags in `range`.
 * `weekPieces` is not cut to the range, and can hold pay from restaurants outside the caller's scope.
 */
export const forEachTimesheet = (context, range, onTimesheet) => {
  const rules = getPayRules(context);
  const now = context.now.getTime();
  const nodeIds = new Set(range.nodeIds);
  const getFlagKind = (span) => getSpanFlag(span, now) ?? (span.end === null ? "open" : null);
  return forEachWorker(context, range, (employee) => {
    const weekPieces = calculatePayPieces(employee, rules);
    const pieces = weekPieces.filter(
      ({ nodeId, date }) => date >= range.from && date <= range.to && nodeIds.has(nodeId),
    );
    const flags = employee.spans
      .filter((span) => getFlagKind(span) && nodeIds.has(span.nodeId) && isSpanInRange(rules, span, range))
      .map((span) => buildSpanFlag(getFlagKind(span), employee, span));
    if (pieces.length > 0 || flags.length > 0) onTimesheet({ employee, pieces, weekPieces, flags });
  });
};
