import moment from "moment-timezone";
import { addDays, getBusinessDate, getBusinessDayStart, listDates, resolveLocalTime } from "../common/time.js";

export const WEEK_DAY_COUNT = 7;

export const listWeekDates = (weekStart) => listDates(weekStart, addDays(weekStart, WEEK_DAY_COUNT - 1));

/** Returns the timestamps that bound the inclusive business dates. */
export const getDatesSpan = ({ from, to }, restaurant) => ({
  start: getBusinessDayStart(from, restaurant).getTime(),
  end: getBusinessDayStart(addDays(to, 1), restaurant).getTime(),
});

export const getWeekPeriod = (weekStart) => ({ from: weekStart, to: addDays(weekStart, WEEK_DAY_COUNT - 1) });

/** Returns a shift's business `date` with its wall-clock `startTime` and `endTime`. */
export const getLocalShiftTimes = ({ start, end }, restaurant) => ({
  date: getBusinessDate(start, restaurant),
  startTime: moment.tz(start, restaurant.timezone).format("HH:mm"),
  endTime: moment.tz(end, restaurant.timezone).format("HH:mm"),
});

/** The inverse of getLocalShiftTimes, as ISO strings. An `endTime` that is not after `startTime` is on the next day. */
export const resolveShiftTimes = ({ date, startTime, endTime }, { timezone, dayStart = "00:00" }) => {
  const startDate = startTime < dayStart ? addDays(date, 1) : date;
  const endDate = endTime <= startTime ? addDays(startDate, 1) : startDate;
  return {
    start: resolveLocalTime(startDate, startTime, timezone).toISOString(),
    end: resolveLocalTime(endDate, endTime, timezone).toISOString(),
  };
};

/** Returns the `start` and `end` of `shift` on business date `date`, at the same wall-clock times. */
export const moveShiftToDate = (shift, date, restaurant) =>
  resolveShiftTimes({ ...getLocalShiftTimes(shift, restaurant), date }, restaurant);
