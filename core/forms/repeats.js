import { addDays, getBusinessDate, getWeekday, listDates, resolveLocalTime } from "../common/time.js";
import { FORM_LIMITS } from "./limits.js";

const getMonthDay = (date) => Number(date.slice(8));

/** A `monthDay` past the end of a month matches that month's last day. */
const isRepeatDate = ({ frequency, weekdays, monthDay }, date) => {
  if (frequency === "daily") return true;
  if (frequency === "weekly") return weekdays.includes(getWeekday(date));
  const isLastDay = getMonthDay(addDays(date, 1)) === 1;
  return getMonthDay(date) === monthDay || (isLastDay && monthDay > getMonthDay(date));
};

/**
 * Lists `{ key, due }` for the occurrences of `repeat` at `restaurant`, from the business date of `repeat.generatedAt`
 * through that of `now`. Consecutive calls overlap, so the caller deduplicates on `key`.
 */
export const listOccurrences = (repeat, restaurant, now) => {
  const today = getBusinessDate(now, restaurant);
  const lowerBounds = [getBusinessDate(repeat.generatedAt, restaurant), addDays(today, -FORM_LIMITS.catchUpDays)];
  if (repeat.editedAt) lowerBounds.push(addDays(getBusinessDate(repeat.editedAt, restaurant), 1));
  const firstDate = lowerBounds.sort().at(-1);

  const buildOccurrence = (date, time) => {
    // A time before `dayStart` falls after midnight, on the next calendar date.
    const calendarDate = time < restaurant.dayStart ? addDays(date, 1) : date;
    return { key: `${date} ${time}`, due: resolveLocalTime(calendarDate, time, restaurant.timezone) };
  };
  return listDates(firstDate, today)
    .filter((date) => isRepeatDate(repeat, date))
    .flatMap((date) => repeat.times.map((time) => buildOccurrence(date, time)))
    .filter(({ due }) => due > repeat.createdAt);
};
