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

const cutSpan = (span, employee, { calendar, nodesById, paidBreakMinutes }, live) => {
  const { nodeId } = span;
  const restaurant = nodesById.get(nodeId);
  const homeTimezone = nodesById.get(employee.nodeId).timezone;
  // A planned shift has no stored time zone.
  const { dayStart, timezone = restaurant.timezone } = span.punches[0];
  let { date } = span.punches[0];
  const pieces = [];
  let piece;
  for (const interval of listPaidIntervals(span, paidBreakMinutes * MINUTE_MS, live)) {
    let start = interval.start;
    while (start < interval.end) {
      const dayEnd = calendar.findDayEnd(date, dayStart, timezone);
      if (dayEnd <= start) {
        date = addDays(date, 1);
        continue;
      }
      const { start: weekStart, end: weekEnd } = calendar.findWorkweek(start, homeTimezone);
      if (piece?.weekStart !== weekStart || piece.date !== date) {
        const rateCents = findRateCents(employee.rates, date, nodeId);
        piece = { weekStart, start, date, nodeId, rateCents, hasDailyRule: restaurant.dailyOvertime, durationMs: 0 };
        pieces.push(piece);
      }
      const end = Math.min(interval.end, dayEnd, weekEnd);
      piece.durationMs += end - start;
      start = end;
    }
  }
  return pieces;
};

/**
 * Cuts an employee's paid time, in time order, by span, workweek and business day (which fix the rate).
 * Returns `[{ weekStart, start, date, nodeId, rateCents, hasDailyRule, durationMs }]`, with times in epoch ms.
 * @param {{ nodeId: string, spans: object[], rates: object[] }} employee `nodeId` is the home restaurant.
 * @param {{ calendar: object, nodesById: Map, paidBreakMinutes: number }} rules
 * @param {{ now: number, until: number }} [live] Also counts running spans, and nothing after `until`.
 */
export const cutWorkPieces = (employee, rules, live) => {
  const pieces = [];
  for (const span of employee.spans) pieces.push(...cutSpan(span, employee, rules, live));
  return pieces;
};
