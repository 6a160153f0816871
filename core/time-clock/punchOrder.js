import { DAY_MS, HOUR_MS } from "../common/time.js";

export const PUNCH_TYPES = ["in", "out", "breakStart", "breakEnd"];

/** A longer span is flagged. If it is still open, the employee may start a new one. */
export const LONG_SPAN_MS = 16 * HOUR_MS;

/** No punch joins a span that started longer ago. This bounds how far any query looks back. */
export const MAX_SPAN_DAYS = 3;
export const MAX_SPAN_MS = MAX_SPAN_DAYS * DAY_MS;

const canContinue = (span, time) => span?.end === null && time - span.start <= MAX_SPAN_MS;

const isOnBreak = (span) => span.breaks.at(-1)?.end === null;

/** Whether `span` is open and, at `time` (epoch ms), not yet old enough to be flagged. */
export const isSpanRunning = (span, time) => span?.end === null && time - span.start <= LONG_SPAN_MS;

/** Returns "out", "working", "onBreak" or "overdue" (open for over 16 hours). `lastSpan` may be undefined. */
export const getClockState = (lastSpan, time) => {
  if (!canContinue(lastSpan, time)) return "out";
  if (!isSpanRunning(lastSpan, time)) return "overdue";
  return isOnBreak(lastSpan) ? "onBreak" : "working";
};

/** Whether a punch of `type` at `time` (epoch ms) may follow `lastSpan`. */
export const isPunchAllowed = (lastSpan, type, time) => {
  if (type === "in") return !isSpanRunning(lastSpan, time);
  if (!canContinue(lastSpan, time)) return false;
  if (type === "breakStart") return !isOnBreak(lastSpan);
  return type === "out" || isOnBreak(lastSpan);
};

/** Returns "openOver16h", "longSpan" or null. */
export const getSpanFlag = (span, time) => {
  if ((span.end ?? time) - span.start <= LONG_SPAN_MS) return null;
  return span.end === null ? "openOver16h" : "longSpan";
};
