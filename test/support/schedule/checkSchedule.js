// Checks a schedule by reading the wall clock through Intl. It imports nothing from the solver or from core/.

const MINUTE_MS = 60000;
const HOUR_MS = 3600000;
const STEP_MS = 15 * MINUTE_MS;

const formatsByTimezone = new Map();
const clockReadings = new Map();

/** Returns the local `date`, `time` and `weekday` at `timestamp`. */
export const readClock = (timestamp, timeZone) => {
  const key = `${timeZone} ${timestamp}`;
  if (!formatsByTimezone.has(timeZone)) {
    formatsByTimezone.set(
      timeZone,
      new Intl.DateTimeFormat("sv-SE", { timeZone, dateStyle: "short", timeStyle: "short" }),
    );
  }
  if (!clockReadings.has(key)) {
    const [date, time] = formatsByTimezone.get(timeZone).format(timestamp).split(" ");
    clockReadings.set(key, { date, time, weekday: new Date(date).getUTCDay() });
  }
  return clockReadings.get(key);
};

export const readBusinessDate = (timestamp, { timezone, dayStart }) => {
  const { date, time } = readClock(timestamp, timezone);
  return time >= dayStart ? date : new Date(Date.parse(date) - 24 * HOUR_MS).toISOString().slice(0, 10);
};

const listSteps = ({ start, end }) =>
  Array.from({ length: (end - start) / STEP_MS }, (_, step) => start + step * STEP_MS);

const isInWindow = ({ weekday, time }, window) => {
  if (window.start < window.end) return weekday === window.weekday && window.start <= time && time < window.end;
  return (
    (weekday === window.weekday && time >= window.start) || (weekday === (window.weekday + 1) % 7 && time < window.end)
  );
};

/** Returns why `employee` may not work during `span`, or undefined. Each step's first and last minutes are read. */
export const findUnavailability = (restaurant, { availability, timeOff, hireDate }, span) => {
  for (const timestamp of listSteps(span).flatMap((step) => [step, step + STEP_MS - MINUTE_MS])) {
    const clock = readClock(timestamp, restaurant.timezone);
    const date = readBusinessDate(timestamp, restaurant);
    if (availability.length > 0 && !availability.some((window) => isInWindow(clock, window))) return "unavailable";
    if (timeOff.some(({ from, to }) => from <= date && date <= to)) return "time off";
    if (date < hireDate) return "not hired";
  }
  return undefined;
};

const listShiftViolations = (week, shift, allShifts) => {
  const { restaurant } = week;
  const dates = week.forecasts.map((forecast) => forecast.date);
  const employee = week.employees.find(({ id }) => id === shift.employeeId);
  const overlapsShift = (other) =>
    other !== shift && other.employeeId === shift.employeeId && other.start < shift.end && shift.start < other.end;
  return [
    shift.end <= shift.start && "empty",
    shift.end - shift.start > 10 * HOUR_MS && "over 10 hours",
    [shift.start, shift.end].some((edge) => !/:[03]0$/.test(readClock(edge, restaurant.timezone).time)) && "off grid",
    [shift.start, shift.end - 1].some((edge) => !dates.includes(readBusinessDate(edge, restaurant))) && "outside week",
    shift.employeeId && !employee && "unknown employee",
    employee && findUnavailability(restaurant, employee, shift),
    employee && allShifts.some(overlapsShift) && "overlap",
  ].filter(Boolean);
};

/** Lists every hard rule that `plannedShifts` break, as text. */
export const listViolations = (week, plannedShifts) => {
  const allShifts = [...week.shifts, ...plannedShifts];
  return plannedShifts.flatMap((shift) =>
    listShiftViolations(week, shift, allShifts).map(
      (violation) => `${violation}: ${shift.employeeId} at ${new Date(shift.start).toISOString()}`,
    ),
  );
};

const sum = (values) => values.reduce((total, value) => total + value, 0);

/** Measures `shifts` against the forecast. `errorPct` is Σ|scheduled − needed| ÷ Σ needed over clock hours. */
export const measureSchedule = ({ restaurant, forecasts, employees }, shifts) => {
  const scheduledByDate = new Map(forecasts.map(({ date }) => [date, Array(24).fill(0)]));
  for (const step of shifts.flatMap(listSteps)) {
    const hour = Number(readClock(step, restaurant.timezone).time.slice(0, 2));
    scheduledByDate.get(readBusinessDate(step, restaurant))[hour] += STEP_MS / HOUR_MS;
  }
  const gaps = forecasts.flatMap(({ date, hoursNeeded }) =>
    hoursNeeded.map((needed, hour) => Math.abs(scheduledByDate.get(date)[hour] - needed)),
  );
  const countHours = (employeeId) =>
    sum(shifts.filter((shift) => shift.employeeId === employeeId).map(({ start, end }) => (end - start) / HOUR_MS));
  const hoursByEmployee = employees.map(({ id }) => countHours(id));
  const dayGapPcts = forecasts
    .filter(({ hoursNeeded }) => sum(hoursNeeded) > 0)
    .map(({ date, hoursNeeded }) => Math.abs(sum(scheduledByDate.get(date)) / sum(hoursNeeded) - 1) * 100);
  return {
    errorPct: (100 * sum(gaps)) / sum(forecasts.flatMap((forecast) => forecast.hoursNeeded)),
    worstDayGapPct: Math.max(0, ...dayGapPcts),
    overtimeHours: sum(hoursByEmployee.map((hours) => Math.max(0, hours - 40))),
    openHours: countHours(null),
    hoursByEmployee,
  };
};
