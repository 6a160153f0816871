import moment from "moment-timezone";
import { addDays, getWeekStart } from "./time.js";

export const getMonthStart = (date) => `${date.slice(0, 7)}-01`;

/** A day that the target month lacks becomes its last day: January 31 plus one month is February 28. */
export const addMonths = (date, monthCount) => moment.utc(date).add(monthCount, "months").format("YYYY-MM-DD");

export const getMonthEnd = (date) => addDays(addMonths(getMonthStart(date), 1), -1);

/** Returns the inclusive range of whole weeks that covers the month of `date`. */
export const getMonthGridPeriod = (date, firstWeekday = 1) => ({
  from: getWeekStart(getMonthStart(date), firstWeekday),
  to: addDays(getWeekStart(getMonthEnd(date), firstWeekday), 6),
});
