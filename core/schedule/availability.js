import { MINUTE_MS, parseTimeOfDay } from "../common/time.js";
import { mergeSpans } from "./spans.js";

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;
const SUNDAY_TIMESTAMP = Date.UTC(1899, 11, 24);

/** Converts windows to spans of minutes after Sunday 00:00, repeated in the weeks before and after. */
const listWeeklySpans = (availability) =>
  mergeSpans(
    availability.flatMap(({ weekday, start, end }) => {
      const startMinute = weekday * DAY_MINUTES + parseTimeOfDay(start);
      const endMinute = (end <= start ? weekday + 1 : weekday) * DAY_MINUTES + parseTimeOfDay(end);
      return [-WEEK_MINUTES, 0, WEEK_MINUTES].map((offset) => ({
        start: startMinute + offset,
        end: endMinute + offset,
      }));
    }),
  );

/**
 * Returns `isAvailable(wallClockSpan)` for `{ weekday, start, end }` windows. No windows means always available,
 * and a window whose `end` is not after its `start` crosses midnight.
 */
export const createAvailabilityCheck = (availability) => {
  if (availability.length === 0) return () => true;
  const weeklySpans = listWeeklySpans(availability);
  return ({ start, end }) => {
    const startMinute = ((start - SUNDAY_TIMESTAMP) / MINUTE_MS) % WEEK_MINUTES;
    const endMinute = startMinute + (end - start) / MINUTE_MS;
    return weeklySpans.some((span) => span.start <= startMinute && endMinute <= span.end);
  };
};
