import { addDays, MINUTE_MS } from "../common/time.js";
import { findPayRate } from "../people/payRates.js";
import { isSpanRunning } from "../time-clock/punchOrder.js";

/** An open span has no end to pay up to, so it counts only in a live figure and only while it is running. */
const getCountedEnd = (span, live) => {
  if (!live) return span.end ?? span.start;
  if (span.end !== null) return Math.min(span.end, live.until);
  return isSpanRunning(span, live.now) ? live.until : span.start;
};

/** Lists the paid `{ start, end }` intervals of `span`. A break over `paidBreakMs` is unpaid in full. */
const listPaidIntervals = (span, paidBreakMs, live) => {
  const countedEnd = getCountedEnd(span, live);
  const intervals = [];
  let start = span.start;
  for (const workBreak of span.breaks) {
    const breakEnd = workBreak.end ?? live?.now ?? workBreak.start;
    if (breakEnd - workBreak.start <= paidBreakMs) continue;
    intervals.push({ start, end: Math.min(workBreak.start, countedEnd) });
    start = breakEnd;
  }
  intervals.push({ start, end: countedEnd });
  return intervals;
};

const findRateCents = (rates, date, nodeId) => {
  const rate = findPayRate(rates, { date, nodeId });
  return rate === null ? null : Math.round(Number(rate) * 100);
};

/**
 * Cuts an employee's paid time, in time order, by workweek, business day and restaurant (which fix the rate).
 * Returns `[{ weekStart, date, nodeId, rateCents, durationMs }]`.
 * @param {{ nodeId: string, spans: object[], rates: object[] }} employee `nodeId` is the home restaurant.
 * @param {{ calendar: object, nodesById: Map, paidBreakMinutes: number }} rules
 * @param {{ now: number, until: number }} [live] Also counts running spans, and nothing after `until`.
 */
export const cutWorkPieces = (employee, { calendar, nodesById, paidBreakMinutes }, live) => {
  const homeTimezone = nodesById.get(employee.nodeId).timezone;
  const pieces = [];

  const addTime = (weekStart, date, nodeId, durationMs) => {
    const last = pieces.at(-1);
    if (last?.weekStart === weekStart && last.date === date && last.nodeId === nodeId) last.durationMs += durationMs;
    else pieces.push({ weekStart, date, nodeId, rateCents: findRateCents(employee.rates, date, nodeId), durationMs });
  };

  for (const span of employee.spans) {
    const { timezone } = nodesById.get(span.nodeId);
    const { dayStart } = span.punches[0];
    let { date } = span.punches[0];
    for (const interval of listPaidIntervals(span, paidBreakMinutes * MINUTE_MS, live)) {
      let time = interval.start;
      while (time < interval.end) {
        const dayEnd = calendar.findDayEnd(date, dayStart, timezone);
        if (dayEnd <= time) {
          date = addDays(date, 1);
          continue;
        }
        const workweek = calendar.findWorkweek(time, homeTimezone);
        const cutTime = Math.min(interval.end, dayEnd, workweek.end);
        addTime(workweek.start, date, span.nodeId, cutTime - time);
        time = cutTime;
      }
    }
  }
  return pieces;
};
