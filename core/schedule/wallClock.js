import { getZone, HOUR_MS, MINUTE_MS } from "../common/time.js";

/**
 * Converts a span of timestamps to wall-clock spans: timestamps that read as local time when taken as UTC.
 * A clock change inside the span makes it two.
 */
export const listWallClockSpans = ({ start, end }, timezone) => {
  const zone = getZone(timezone);
  const startOffsetMs = zone.utcOffset(start) * MINUTE_MS;
  const endOffsetMs = zone.utcOffset(end - 1) * MINUTE_MS;
  if (startOffsetMs === endOffsetMs) return [{ start: start - startOffsetMs, end: end - startOffsetMs }];
  const changeAt = zone.untils.find((until) => until > start);
  return [
    { start: start - startOffsetMs, end: changeAt - startOffsetMs },
    { start: changeAt - endOffsetMs, end: end - endOffsetMs },
  ];
};

/** Returns the clock hour (0 to 23) of a wall-clock timestamp. */
export const getClockHour = (wallClockTimestamp) => ((Math.floor(wallClockTimestamp / HOUR_MS) % 24) + 24) % 24;
