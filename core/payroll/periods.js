import { addDays, getWeekStart } from "../common/time.js";

export const getWeekPeriod = (weekStart) => ({ from: weekStart, to: addDays(weekStart, 6) });

/** Returns the usual pay periods as of `today`, each `{ from, to }`. All but `thisWeek` have ended. */
export const listPayPeriods = (today, workweekStartDay) => {
  const weekStart = getWeekStart(today, workweekStartDay);
  const month = today.slice(0, 7);
  const lastMonthEnd = addDays(`${month}-01`, -1);
  const lastMonth = lastMonthEnd.slice(0, 7);
  return {
    lastWeek: getWeekPeriod(addDays(weekStart, -7)),
    thisWeek: getWeekPeriod(weekStart),
    lastTwoWeeks: { from: addDays(weekStart, -14), to: addDays(weekStart, -1) },
    lastHalfMonth:
      today > `${month}-15`
        ? { from: `${month}-01`, to: `${month}-15` }
        : { from: `${lastMonth}-16`, to: lastMonthEnd },
    lastMonth: { from: `${lastMonth}-01`, to: lastMonthEnd },
  };
};
