import { roundAmount, sumDecimals } from "../common/decimal.js";
import { getMonthEnd, getMonthStart } from "../common/months.js";
import { listDates } from "../common/time.js";

/** Returns the month's share of one restaurant's `days`, their total, and its dates before `today` that have no sales. */
export const summarizeMonth = (days, { month, today }) => {
  const dates = listDates(getMonthStart(month), getMonthEnd(month));
  const monthDays = days.filter((day) => dates.includes(day.date));
  return {
    days: monthDays,
    total: roundAmount(sumDecimals(monthDays.map((day) => day.sales))),
    missingDates: dates.filter((date) => date < today && !monthDays.some((day) => day.date === date)),
  };
};
