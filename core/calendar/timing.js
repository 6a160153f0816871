import { addDays, countDaysBetween, resolveLocalTime } from "../common/time.js";
import { CALENDAR_LIMITS } from "./limits.js";
import { getLocalDate, listOccurrenceDates } from "./recurrence.js";

const OPEN_ENDED_DATE = "9999-12-31";

/** Tells a validated "YYYY-MM-DD" date from an instant. */
export const isDateOnly = (value) => typeof value === "string" && !value.includes("T");

/** Resolves `start` and `end` (instants or dates) in `timezone`. An all-day entry runs from 00:00 to 23:59. */
export const resolveTiming = ({ start, end, allDay, repeat }, timezone) => {
  const resolveBound = (value, defaultTime) => {
    const date = isDateOnly(value) ? value : getLocalDate(value, timezone);
    return [date, allDay || isDateOnly(value) ? resolveLocalTime(date, defaultTime, timezone) : new Date(value)];
  };
  const [startDate, startAt] = resolveBound(start, "00:00");
  const [endDate, endAt] = resolveBound(end ?? start, "23:59");
  const lastStartDate = repeat ? repeat.until : startDate;
  const lastDate = lastStartDate ? addDays(lastStartDate, countDaysBetween(startDate, endDate)) : OPEN_ENDED_DATE;
  return { startAt, endAt, startDate, endDate, lastDate, timezone, allDay };
};

/** Returns `{ path, code, ...params }` for the first rule that a result of resolveTiming breaks, or null. */
export const findTimingError = ({ startAt, endAt, startDate, endDate }, repeat) => {
  if (endAt < startAt) return { path: "end", code: "range_reversed" };
  if (countDaysBetween(startDate, endDate) >= CALENDAR_LIMITS.durationDays) {
    return { path: "end", code: "range_too_long", max: CALENDAR_LIMITS.durationDays };
  }
  if (repeat?.until && repeat.until < startDate) return { path: "repeat.until", code: "range_reversed" };
  const dates = listOccurrenceDates(
    { startDate, endDate, repeat, skippedDates: [] },
    { from: startDate, to: addDays(endDate, -1) },
  );
  return dates.length > 1 ? { path: "end", code: "longer_than_repeat" } : null;
};
