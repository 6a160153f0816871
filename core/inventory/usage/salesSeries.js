// `salesByDay` is a Map from day number to that day's positive sales.

const FORECAST_DAY_COUNT = 28;
const CLOSED_WEEKDAY_MIN_DAY_COUNT = 14;

const sumNumbers = (values) => values.reduce((total, value) => total + value, 0);

const listSalesDays = (salesByDay, firstDay, lastDay) =>
  [...salesByDay.keys()].filter((day) => day >= firstDay && day <= lastDay);

const sumDays = (salesByDay, days) => sumNumbers(days.map((day) => salesByDay.get(day)));

/** Sums the sales of the inclusive range. Returns null when most of its days have none: missing sales are not zero. */
export const sumSales = (salesByDay, firstDay, lastDay) => {
  const days = listSalesDays(salesByDay, firstDay, lastDay);
  return days.length * 2 >= lastDay - firstDay + 1 ? sumDays(salesByDay, days) : null;
};

/**
 * Returns `forecastSales(start, end)` between two day positions, or null when recent sales are mostly missing.
 * A past day counts for its recorded sales, and any other day for the average of its last four weekdays.
 */
export const createSalesForecast = (salesByDay, today) => {
  const recentDays = listSalesDays(salesByDay, today - FORECAST_DAY_COUNT, today - 1);
  const firstDay = Math.min(...recentDays);
  if (recentDays.length === 0 || sumSales(salesByDay, firstDay, today - 1) === null) return null;

  const calculateAverage = (days) => sumDays(salesByDay, days) / days.length;
  // A weekday without sales is a closing day once it has been seen twice.
  const fallback = today - firstDay >= CLOSED_WEEKDAY_MIN_DAY_COUNT ? 0 : calculateAverage(recentDays);
  const averages = Array.from({ length: 7 }, (_, remainder) => {
    const days = recentDays.filter((day) => day % 7 === remainder);
    return days.length > 0 ? calculateAverage(days) : fallback;
  });
  const getDaySales = (day) => {
    const average = averages.at(day % 7);
    return day < today ? (salesByDay.get(day) ?? average) : Math.max(salesByDay.get(day) ?? 0, average);
  };

  return (start, end) => {
    let sales = 0;
    for (let day = Math.floor(start); day < end; day += 1) {
      sales += getDaySales(day) * (Math.min(day + 1, end) - Math.max(day, start));
    }
    return sales;
  };
};
