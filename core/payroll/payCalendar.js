import { memoize } from "../common/memoize.js";
import { addDays, DAY_MS, getBusinessDate, getWeekStart, resolveLocalTime } from "../common/time.js";

/**
 * Finds workweek and business-day boundaries as epoch milliseconds. Results are memoized, because a chain's payroll
 * asks for the same few boundaries once per span.
 */
export const createPayCalendar = ({ workweekStartDay, workweekStartTime }) => {
  const calculateWorkweek = (time, timezone) => {
    const startDate = getWeekStart(getBusinessDate(time, { timezone }), workweekStartDay);
    const getBoundary = (dayCount) =>
      resolveLocalTime(addDays(startDate, dayCount), workweekStartTime, timezone).getTime();
    const boundary = getBoundary(0);
    return time < boundary ? { start: getBoundary(-7), end: boundary } : { start: boundary, end: getBoundary(7) };
  };

  const getZoneCalendar = memoize((timezone) => ({
    getWorkweekOfUtcDay: memoize((dayIndex) => calculateWorkweek(dayIndex * DAY_MS, timezone)),
    getDayEndFinder: memoize((dayStart) =>
      memoize((date) => resolveLocalTime(addDays(date, 1), dayStart, timezone).getTime()),
    ),
  }));

  return {
    /** Returns the `{ start, end }` of the workweek in `timezone` that contains `time`. `end` is exclusive. */
    findWorkweek: (time, timezone) => {
      const { getWorkweekOfUtcDay } = getZoneCalendar(timezone);
      const dayIndex = Math.floor(time / DAY_MS);
      const workweek = getWorkweekOfUtcDay(dayIndex);
      return time < workweek.end ? workweek : getWorkweekOfUtcDay(dayIndex + 1);
    },
    findDayEnd: (date, dayStart, timezone) => getZoneCalendar(timezone).getDayEndFinder(dayStart)(date),
  };
};
