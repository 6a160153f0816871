// Seeded restaurant weeks in the shape that planWeek takes.
import { createRandom } from "#core/common/random.js";
import { addDays, listDates, resolveLocalTime } from "#core/common/time.js";

const POSITIONS = ["Cook", "Cashier", "Server"];
const WEEKDAY_FACTORS = [0.8, 0.85, 0.9, 1, 1.25, 1.3, 0.9];

/** Relative sales by clock hour. */
export const SALES_CURVES = {
  lunchAndDinner: [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 4, 9, 14, 11, 6, 5, 6, 10, 13, 11, 7, 4, 0, 0],
  breakfast: [0, 0, 0, 0, 0, 0, 5, 10, 13, 11, 8, 10, 13, 10, 5, 0, 0, 0, 0, 0, 0, 0, 0, 0],
  lateBar: [9, 6, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 4, 7, 9, 11, 12, 13, 13, 11],
  allDay: [4, 3, 2, 2, 2, 3, 5, 8, 9, 7, 6, 9, 12, 10, 6, 5, 6, 9, 12, 10, 8, 6, 5, 4],
};

const WINDOWS = [
  ["05:00", "15:00"],
  ["09:15", "18:45"],
  ["15:00", "23:30"],
  ["16:00", "02:30"],
  ["21:00", "08:00"],
  ["00:00", "00:00"],
];

const generateEmployee = (random, index, { dates, workweeks }) => {
  const pickElement = (values) => values[Math.floor(random() * values.length)];
  const [start, end] = pickElement(WINDOWS);
  const weekdays = [0, 1, 2, 3, 4, 5, 6].filter(() => random() < 0.75);
  const timeOffStart = pickElement(dates);
  return {
    id: `employee-${index}`,
    position: POSITIONS[index % POSITIONS.length],
    otherPositions: random() < 0.3 ? [pickElement(POSITIONS)] : [],
    availability: random() < 0.5 ? [] : weekdays.map((weekday) => ({ weekday, start, end })),
    hireDate: "2020-01-01",
    timeOff: random() < 0.15 ? [{ from: timeOffStart, to: addDays(timeOffStart, 1) }] : [],
    payRate: (14 + random() * 8).toFixed(2),
    workweeks,
  };
};

/** `weekStart` must be a Monday. `weeklyHours` is the week's total demand. */
export const generateWeek = ({
  seed,
  employeeCount,
  weeklyHours = employeeCount * 24,
  curve = "lunchAndDinner",
  weekStart = "2027-01-11",
  timezone = "America/New_York",
  dayStart = curve === "lateBar" ? "04:00" : "00:00",
}) => {
  const random = createRandom(seed);
  const dates = listDates(weekStart, addDays(weekStart, 6));
  const curveTotal = SALES_CURVES[curve].reduce((total, weight) => total + weight);
  const getMidnight = (dayOffset) => resolveLocalTime(addDays(weekStart, dayOffset), "00:00", timezone).getTime();
  const workweeks = [0, 7].map((dayOffset) => ({ start: getMidnight(dayOffset), end: getMidnight(dayOffset + 7) }));
  const forecasts = dates.map((date, index) => {
    const hoursPerWeight = ((weeklyHours / 7) * WEEKDAY_FACTORS[index]) / curveTotal;
    return {
      date,
      hoursNeeded: SALES_CURVES[curve].map((weight) => weight * hoursPerWeight * (0.85 + random() * 0.3)),
    };
  });
  return {
    restaurant: { id: "restaurant", timezone, dayStart, dailyOvertime: false },
    weekStart,
    forecasts,
    minimumCrew: [],
    shifts: [],
    employees: Array.from({ length: employeeCount }, (_, index) =>
      generateEmployee(random, index, { dates, workweeks }),
    ),
  };
};
