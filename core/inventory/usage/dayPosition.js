// Usage estimates measure time in trading days: a day number plus the elapsed share of that day's opening hours.
import { memoize } from "../../common/memoize.js";
import { DAY_MS, getBusinessDayStart, MINUTE_MS, parseTimeOfDay } from "../../common/time.js";

const DAY_MINUTES = 24 * 60;

export const getDayNumber = memoize((date) => Date.parse(date) / DAY_MS);

/** Returns `getPosition(timestamp, date)` for restaurant `node`, where `date` is the business date of `timestamp`. */
export const createPositionResolver = (node) => {
  const getDayMinute = (time) => (parseTimeOfDay(time) - parseTimeOfDay(node.dayStart) + DAY_MINUTES) % DAY_MINUTES;
  const isAlwaysOpen = node.opensAt === node.closesAt;
  const openMinute = isAlwaysOpen ? 0 : getDayMinute(node.opensAt);
  const closesWithinDay = !isAlwaysOpen && getDayMinute(node.closesAt) > openMinute;
  const closeMinute = closesWithinDay ? getDayMinute(node.closesAt) : DAY_MINUTES;
  const getDay = memoize((date) => ({
    number: getDayNumber(date),
    startsAt: getBusinessDayStart(date, node).getTime(),
  }));

  return (timestamp, date) => {
    const day = getDay(date);
    const progress = ((timestamp - day.startsAt) / MINUTE_MS - openMinute) / (closeMinute - openMinute);
    return day.number + Math.min(Math.max(progress, 0), 1);
  };
};
