import moment from "moment-timezone";
import { memoize } from "./memoize.js";

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Calendar dates are "YYYY-MM-DD" strings. They parse as UTC, where every day has 24 hours.
/** Returns the date that is `dayNumber` days after 1970-01-01. */
export const formatDayNumber = memoize((dayNumber) => new Date(dayNumber * DAY_MS).toISOString().slice(0, 10));

const formatUtcDate = (timestamp) => formatDayNumber(Math.floor(timestamp / DAY_MS));

export const addDays = (date, dayCount) => formatUtcDate(Date.parse(date) + dayCount * DAY_MS);

/** Returns `to` minus `from` in days. */
export const countDaysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Lists the dates of the inclusive range. */
export const listDates = (from, to) =>
  Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

/** Returns the inclusive range of `dayCount` days that ends on `to`. */
export const getRecentPeriod = (to, dayCount) => ({ from: addDays(to, 1 - dayCount), to });

/** Returns 0 for Sunday through 6 for Saturday. */
export const getWeekday = (date) => new Date(date).getUTCDay();

export const getWeekStart = (date, firstWeekday = 1) => addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));

/** Converts "HH:mm" to minutes after midnight. */
export const parseTimeOfDay = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** Returns moment-timezone's Zone for an IANA name. Its offsets are minutes west of UTC. */
export const getZone = memoize((timezone) => moment.tz.zone(timezone));

/** Returns the instant at which the wall clock in `timezone` shows `date` and `time` ("HH:mm"). */
export const resolveLocalTime = (date, time, timezone) => {
  const wallClock = Date.parse(`${date}T${time}Z`);
  return new Date(wallClock + getZone(timezone).parse(wallClock) * MINUTE_MS);
};

/** Returns the first instant of business date `date` at a node. */
export const getBusinessDayStart = (date, { timezone, dayStart = "00:00" }) =>
  resolveLocalTime(date, dayStart, timezone);

/** Returns the business date of `instant` at a node. Wall-clock times before `dayStart` belong to the previous date. */
export const getBusinessDate = (instant, { timezone, dayStart = "00:00" }) => {
  const timestamp = new Date(instant).getTime();
  const zone = getZone(timezone);
  const date = formatUtcDate(timestamp - (zone.utcOffset(timestamp) + parseTimeOfDay(dayStart)) * MINUTE_MS);
  if (zone.utcOffset(timestamp - 2 * HOUR_MS) === zone.utcOffset(timestamp)) return date;

  // Just after a clock change `dayStart` may have been skipped or repeated, so the day's boundary instants decide.
  if (timestamp < resolveLocalTime(date, dayStart, timezone)) return addDays(date, -1);
  return timestamp < resolveLocalTime(addDays(date, 1), dayStart, timezone) ? date : addDays(date, 1);
};

export const isTimezone = (name) => moment.tz.names().includes(name);
