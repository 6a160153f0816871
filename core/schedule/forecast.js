import Big from "big.js";
import { roundAmount } from "../common/decimal.js";
import { addDays, getWeekday, getWeekStart } from "../common/time.js";
import { CLOCK_HOURS, listOpenMinutes } from "../sales/spread.js";

export const SAMPLE_WEEK_COUNT = 4;

const sum = (values) => values.reduce((total, value) => total + value, 0);

// Whole cents are exact in a Number, and much faster than Big over a chain's history.
const convertToCents = (amount) => Math.round(Number(amount) * 100);

/** Returns the dates whose sales can feed the forecasts of the inclusive range. */
export const getSamplePeriod = ({ from, to }, today) => ({
  from: addDays(from < today ? from : today, -7 * SAMPLE_WEEK_COUNT),
  to: addDays(to, -7),
});

const countHoursToLastSale = ({ hourly }, { dayStart }) => {
  const firstHour = Number(dayStart.slice(0, 2));
  return Math.max(-1, ...CLOCK_HOURS.filter((hour) => hourly[hour] > 0).map((hour) => (hour - firstHour + 24) % 24));
};

/** Picks the recorded days among the last four same weekdays before `date` that are not in the future. */
const selectSamples = (date, { restaurant, today, salesDaysByDate }) => {
  const weekBefore = addDays(date, -7);
  const latestDate = weekBefore <= today ? weekBefore : getWeekStart(today, getWeekday(date));
  const listSamples = (lastDate) =>
    Array.from({ length: SAMPLE_WEEK_COUNT }, (_, index) => salesDaysByDate.get(addDays(lastDate, -7 * index))).filter(
      Boolean,
    );
  if (latestDate !== today) return listSamples(latestDate);

  // Half a day's sales would lower the average, so today counts once its sales run as late as an earlier sample's.
  const earlierSamples = listSamples(addDays(today, -7));
  const todaySales = salesDaysByDate.get(today);
  if (!todaySales) return earlierSamples;
  const runsAsLate = (sample) =>
    countHoursToLastSale(todaySales, restaurant) >= countHoursToLastSale(sample, restaurant);
  return earlierSamples.length === 0 || earlierSamples.some(runsAsLate) ? listSamples(today) : earlierSamples;
};

/**
 * Forecasts one business date: average sales, or the `override`, divided by the restaurant's salesPerLaborHour.
 * `hoursNeeded[h]` is for local clock hour h. `sales` is null when there is neither a sample nor an override.
 */
export const calculateForecast = (date, { restaurant, today, salesDaysByDate, override = null }) => {
  const samples = selectSamples(date, { restaurant, today, salesDaysByDate });
  const sampleCents = sum(samples.map((sample) => convertToCents(sample.sales)));
  const averageSales = samples.length > 0 ? roundAmount(new Big(sampleCents).div(100 * samples.length)) : null;
  const sales = override?.sales ?? averageSales;
  const totalHours = Number(sales) > 0 ? new Big(sales).div(restaurant.salesPerLaborHour) : new Big(0);

  // An hour whose refunds exceed its sales needs nobody.
  const hourlyCents = CLOCK_HOURS.map((hour) =>
    Math.max(0, sum(samples.map(({ hourly }) => convertToCents(hourly[hour])))),
  );
  const weights = sum(hourlyCents) > 0 ? hourlyCents : listOpenMinutes(restaurant);
  const hoursPerWeight = totalHours.toNumber() / sum(weights);
  return {
    nodeId: restaurant.id,
    date,
    hoursNeeded: weights.map((weight) => Math.round(weight * hoursPerWeight * 1e4) / 1e4),
    totalHours: roundAmount(totalHours),
    sales,
    averageSales,
    salesPerLaborHour: restaurant.salesPerLaborHour,
    sampleCount: samples.length,
    samples: samples.map((sample) => ({ date: sample.date, sales: sample.sales, estimated: sample.estimated })),
    override,
  };
};
