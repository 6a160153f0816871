import Big from "big.js";
import { roundAmount } from "../common/decimal.js";
import { DAY_MS, HOUR_MS, listDates, MINUTE_MS, parseTimeOfDay } from "../common/time.js";
import { getClockHour, listWallClockSpans } from "./wallClock.js";

/** Converts milliseconds to hours with 2 decimals. */
export const convertToHours = (durationMs) => roundAmount(new Big(durationMs).div(HOUR_MS));

/**
 * Adds up `shifts` (spans of timestamps) by business date and clock hour, for each date of the inclusive range.
 * A shift that crosses the start of a business day counts on both sides of it, as sales do.
 */
export const sumScheduledHours = (shifts, { timezone, dayStart }, { from, to }) => {
  const days = listDates(from, to).map((date) => ({ date, totalMs: 0, hourlyMs: Array(24).fill(0) }));
  const firstDayStart = Date.parse(from) + parseTimeOfDay(dayStart) * MINUTE_MS;
  for (const shift of shifts) {
    for (const span of listWallClockSpans(shift, timezone)) {
      for (let start = span.start; start < span.end;) {
        const dayIndex = Math.floor((start - firstDayStart) / DAY_MS);
        const nextHourStart = (Math.floor(start / HOUR_MS) + 1) * HOUR_MS;
        const end = Math.min(span.end, nextHourStart, firstDayStart + (dayIndex + 1) * DAY_MS);
        if (days[dayIndex]) {
          days[dayIndex].totalMs += end - start;
          days[dayIndex].hourlyMs[getClockHour(start)] += end - start;
        }
        start = end;
      }
    }
  }
  return days.map(({ date, totalMs, hourlyMs }) => ({
    date,
    totalHours: convertToHours(totalMs),
    hoursScheduled: hourlyMs.map((durationMs) => Math.round((durationMs / HOUR_MS) * 1e4) / 1e4),
  }));
};
