import { roundAmount, sumDecimals } from "../common/decimal.js";
import { signedAmountField } from "../common/fields.js";
import { CLOCK_HOURS } from "./spread.js";

/** Lists the 24 clock hours in the order of the restaurant's business day, each as `{ hour, time }`. */
export const listBusinessHours = ({ dayStart = "00:00" } = {}) =>
  CLOCK_HOURS.map((offset) => {
    const hour = (Number(dayStart.slice(0, 2)) + offset) % 24;
    return { hour, time: `${String(hour).padStart(2, "0")}:00` };
  });

/** Adds up the amounts of a form, skipping those that are blank or invalid. */
export const sumTypedAmounts = (amounts) =>
  roundAmount(sumDecimals(amounts.filter((amount) => amount && signedAmountField.isValidSync(amount))));

/** Converts a stored or new `day` to the values of the entry form. */
export const buildEntryValues = ({ nodeId, date, sales = null, hourly, estimated = true }) => ({
  nodeId,
  date,
  sales,
  isHourly: !estimated,
  hourly: CLOCK_HOURS.map((hour) => (estimated || Number(hourly[hour]) === 0 ? null : hourly[hour])),
});

/** Converts the values of the entry form to the body of `POST /sales-days`. */
export const buildSalesDay = ({ nodeId, date, sales, isHourly, hourly }) =>
  isHourly
    ? { nodeId, date, sales: sumTypedAmounts(hourly), hourly: hourly.map((amount) => amount ?? "0") }
    : { nodeId, date, sales };
