import { addDays, countDaysBetween, getWeekStart, listDates } from "../common/time.js";

const MAX_DAILY_BUCKET_COUNT = 35;

const countPeriodDays = ({ from, to }) => countDaysBetween(from, to) + 1;

const shiftPeriod = ({ from, to }, dayCount) => ({ from: addDays(from, dayCount), to: addDays(to, dayCount) });

const getPreviousOffset = (period) => -7 * Math.ceil(countPeriodDays(period) / 7);

/** Returns the latest earlier period of the same length that starts on the same weekday. */
export const getPreviousPeriod = (period) => shiftPeriod(period, getPreviousOffset(period));

const cutToComparablePart = (metric, period, { today, firstWeekday }) => {
  const lastCompleteDate = period.to < today ? period.to : addDays(today, -1);
  // Part of today against a whole day would show sales falling every morning.
  if (metric === "sales") return { from: period.from, to: lastCompleteDate };
  if (metric !== "foodCost") return period;
  // Part of a week has the sales of a few days, and either a whole week's counted use or none.
  return {
    from: getWeekStart(addDays(period.from, 6), firstWeekday),
    to: addDays(getWeekStart(addDays(lastCompleteDate, 1), firstWeekday), -1),
  };
};

/** Returns the parts of `period` and of its previous period over which the change is taken, or null if there are none. */
export const listComparedPeriods = (metric, period, options) => {
  const part = cutToComparablePart(metric, period, options);
  return part.from <= part.to ? [part, shiftPeriod(part, getPreviousOffset(period))] : null;
};

/** Use reaches the stock ledger only at counts, so food cost has no meaningful daily value. */
export const selectBucket = (metric, period) =>
  metric === "foodCost" || countPeriodDays(period) > MAX_DAILY_BUCKET_COUNT ? "week" : "day";

/** Lists `{ date, from, to }` per "day" or "week". `date` starts the whole bucket; `from` and `to` are cut to the period. */
export const listBuckets = ({ from, to }, bucket, firstWeekday) => {
  if (bucket === "day") return listDates(from, to).map((date) => ({ date, from: date, to: date }));
  return listDates(getWeekStart(from, firstWeekday), to)
    .filter((_, index) => index % 7 === 0)
    .map((date) => ({ date, from: date < from ? from : date, to: addDays(date, 6) > to ? to : addDays(date, 6) }));
};
