// An entry here has `startDate`, `endDate`, `start`, `end`, `timezone`, `repeat` and `skippedDates`.
// An occurrence is identified by its start date in the entry's time zone.
import moment from "moment-timezone";
import { addDays, countDaysBetween, getWeekday, getWeekStart, listDates, resolveLocalTime } from "../common/time.js";

export const FREQUENCIES = ["daily", "weekly", "monthly", "yearly"];

export const getLocalDate = (instant, timezone) => moment.tz(instant, timezone).format("YYYY-MM-DD");

export const getLocalTime = (instant, timezone) => moment.tz(instant, timezone).format("HH:mm");

const getMonthIndex = (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

const getDayOfMonth = (date) => Number(date.slice(8));

/** A start on the 31st falls on the last day of a shorter month. */
const matchesMonthly = (startDate, date, monthInterval) => {
  if ((getMonthIndex(date) - getMonthIndex(startDate)) % monthInterval !== 0) return false;
  const [day, startDay] = [getDayOfMonth(date), getDayOfMonth(startDate)];
  return day === startDay || (day < startDay && getDayOfMonth(addDays(date, 1)) === 1);
};

/** The weekdays of a weekly repeat, in order from Sunday. They always include that of the start date. */
export const listRepeatWeekdays = ({ startDate, repeat }) =>
  [...new Set([getWeekday(startDate), ...repeat.weekdays])].sort();

const createDateMatcher = (entry) => {
  const { startDate, repeat } = entry;
  const { frequency, interval } = repeat;
  if (frequency === "daily") return (date) => countDaysBetween(startDate, date) % interval === 0;
  if (frequency === "monthly") return (date) => matchesMonthly(startDate, date, interval);
  if (frequency === "yearly") return (date) => matchesMonthly(startDate, date, 12 * interval);
  const weekdays = listRepeatWeekdays(entry);
  const firstMonday = getWeekStart(startDate);
  return (date) =>
    weekdays.includes(getWeekday(date)) && Math.floor(countDaysBetween(firstMonday, date) / 7) % interval === 0;
};

/** Lists the start dates of the occurrences that overlap the inclusive range. The cost depends on the range only. */
export const listOccurrenceDates = (entry, { from, to }) => {
  const { startDate, endDate, repeat, skippedDates } = entry;
  if (!repeat) return startDate <= to && endDate >= from ? [startDate] : [];
  const firstDate = [startDate, addDays(from, -countDaysBetween(startDate, endDate))].sort()[1];
  const lastDate = [to, repeat.until ?? to].sort()[0];
  const matchesDate = createDateMatcher(entry);
  return listDates(firstDate, lastDate).filter((date) => matchesDate(date) && !skippedDates.includes(date));
};

export const hasOccurrence = (entry, date) => listOccurrenceDates(entry, { from: date, to: date }).includes(date);

/** Returns `resolveOccurrence(date)`, which gives the `{ start, end, startDate, endDate }` of that occurrence. */
export const createOccurrenceResolver = ({ start, end, startDate, endDate, timezone, repeat }) => {
  const firstOccurrence = { start, end, startDate, endDate };
  if (!repeat) return () => firstOccurrence;
  const [startTime, endTime] = [getLocalTime(start, timezone), getLocalTime(end, timezone)];
  const dayCount = countDaysBetween(startDate, endDate);
  return (date) => {
    if (date === startDate) return firstOccurrence;
    const lastDate = addDays(date, dayCount);
    const startInstant = resolveLocalTime(date, startTime, timezone);
    // A start inside a skipped hour moves forward, and can pass the end.
    const endInstant = new Date(Math.max(startInstant, resolveLocalTime(lastDate, endTime, timezone)));
    return { start: startInstant, end: endInstant, startDate: date, endDate: lastDate };
  };
};
