import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addDays, HOUR_MS, resolveLocalTime } from "#core/common/time.js";
import { planWeek } from "#core/schedule/autoSchedule.js";
import { listViolations, measureSchedule } from "../../support/schedule/checkSchedule.js";
import { generateWeek, SALES_CURVES } from "../../support/schedule/generateWeek.js";

const CALENDARS = [
  { weekStart: "2027-01-11", timezone: "America/New_York" },
  { weekStart: "2027-03-08", timezone: "America/New_York" },
  { weekStart: "2026-10-26", timezone: "America/New_York" },
  { weekStart: "2027-03-22", timezone: "Europe/Madrid" },
  { weekStart: "2026-08-31", timezone: "America/Santiago" },
  { weekStart: "2027-03-29", timezone: "Australia/Lord_Howe" },
  { weekStart: "2027-01-11", timezone: "Asia/Kathmandu" },
];

const getTimestamp = ({ weekStart, restaurant }, dayIndex, time) =>
  resolveLocalTime(addDays(weekStart, dayIndex), time, restaurant.timezone).getTime();

/** Gives every other employee a fixed shift off the half-hour grid, here or elsewhere, from the day before the week. */
const addFixedShifts = (week) => ({
  ...week,
  shifts: week.employees
    .filter((_, index) => index % 2 === 0)
    .map(({ id: employeeId, position }, index) => {
      const start = getTimestamp(week, ((index * 3) % 8) - 1, "19:15");
      return {
        nodeId: index % 2 === 0 ? "elsewhere" : week.restaurant.id,
        employeeId,
        position,
        start,
        end: start + 7 * HOUR_MS,
      };
    }),
});

/** A week with flat demand from 11:00 to 19:00 and staff who are always available at one rate. */
const buildPlainWeek = ({ employeeCount, peopleCount }) => {
  const week = generateWeek({ seed: 1, employeeCount });
  const hoursNeeded = Array.from({ length: 24 }, (_, hour) => (hour >= 11 && hour < 19 ? peopleCount : 0));
  return {
    ...week,
    forecasts: week.forecasts.map(({ date }) => ({ date, hoursNeeded })),
    employees: week.employees.map((employee) => ({
      ...employee,
      availability: [],
      timeOff: [],
      otherPositions: [],
      payRate: "15.00",
    })),
  };
};

const buildDailyWindows = (start, end) => [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start, end }));

test("no hard rule is broken on random weeks", () => {
  const weekOptions = fc.record({
    seed: fc.integer({ min: 1, max: 1e6 }),
    employeeCount: fc.integer({ min: 0, max: 12 }),
    weeklyHours: fc.constantFrom(0, 10, 120, 300, 700),
    curve: fc.constantFrom(...Object.keys(SALES_CURVES)),
    dayStart: fc.constantFrom("00:00", "02:00", "04:00", "04:45"),
    calendar: fc.constantFrom(...CALENDARS),
    minimumCrew: fc.constantFrom([], [{ position: "Cook", count: 1 }]),
  });
  const checkWeek = ({ calendar, minimumCrew, ...options }) => {
    const week = addFixedShifts({ ...generateWeek({ ...options, ...calendar }), minimumCrew });
    assert.deepEqual(listViolations(week, planWeek(week, { effort: 0.03 })), []);
  };
  fc.assert(fc.property(weekOptions, checkWeek), { seed: 1, numRuns: 120 });
});

test("the checker reports each kind of broken rule", () => {
  const week = buildPlainWeek({ employeeCount: 1, peopleCount: 1 });
  Object.assign(week.employees[0], {
    availability: buildDailyWindows("06:00", "20:00"),
    timeOff: [{ from: "2027-01-13", to: "2027-01-13" }],
  });
  const buildShift = (dayIndex, start, end) => ({
    employeeId: "employee-0",
    start: getTimestamp(week, dayIndex, start),
    end: getTimestamp(week, dayIndex, end),
  });
  const shifts = [
    buildShift(0, "06:00", "16:30"),
    buildShift(1, "17:00", "20:30"),
    buildShift(2, "09:00", "12:00"),
    buildShift(3, "09:00", "12:00"),
    buildShift(3, "11:30", "15:00"),
  ];

  const kinds = listViolations(week, shifts).map((violation) => violation.split(":")[0]);
  assert.deepEqual(kinds, ["over 10 hours", "unavailable", "time off", "overlap", "overlap"]);
});

for (const [name, options] of Object.entries({
  "lunch and dinner": {},
  "a bar that closes after midnight": { curve: "lateBar" },
  "24 hours over the spring clock change": { curve: "allDay", weekStart: "2027-03-08" },
  "24 hours over the autumn clock change": { curve: "allDay", weekStart: "2026-10-26" },
})) {
  test(`enough staff cover every day within 10% without overtime: ${name}`, () => {
    const week = generateWeek({ seed: 2, employeeCount: 16, weeklyHours: 340, ...options });
    const { worstDayGapPct, overtimeHours, openHours } = measureSchedule(week, planWeek(week, { effort: 0.3 }));

    assert.ok(worstDayGapPct <= 10, `worstDayGapPct is ${worstDayGapPct}`);
    assert.deepEqual({ overtimeHours, openHours }, { overtimeHours: 0, openHours: 0 });
  });
}

test("enough staff get shifts of 3 hours or more with 10 hours of rest", () => {
  const week = generateWeek({ seed: 2, employeeCount: 16, curve: "allDay" });
  const shifts = planWeek(week, { effort: 0.3 });
  const isRested = (shift) =>
    shifts.every(
      (other) =>
        other.employeeId !== shift.employeeId || other.start >= shift.start || shift.start - other.end >= 10 * HOUR_MS,
    );

  assert.ok(shifts.length > 0);
  assert.deepEqual(
    shifts.filter((shift) => shift.end - shift.start < 3 * HOUR_MS || !isRested(shift)),
    [],
  );
});

test("the same week always gives the same shifts", () => {
  const week = generateWeek({ seed: 3, employeeCount: 6 });
  assert.deepEqual(planWeek(week, { effort: 0.1 }), planWeek(week, { effort: 0.1 }));
});

test("hours are spread evenly over equal staff", () => {
  const week = buildPlainWeek({ employeeCount: 7, peopleCount: 2 });
  assert.deepEqual(measureSchedule(week, planWeek(week, { effort: 0.5 })).hoursByEmployee, Array(7).fill(16));
});

test("everyone gets a day off when the team is large enough", () => {
  const week = generateWeek({ seed: 2, employeeCount: 16, weeklyHours: 340 });
  const shifts = planWeek(week, { effort: 0.3 });
  const shiftCounts = week.employees.map(({ id }) => shifts.filter((shift) => shift.employeeId === id).length);

  assert.ok(Math.max(...shiftCounts) <= 6, `shiftCounts are ${shiftCounts}`);
});

test("the lower rate gets the odd shift", () => {
  const week = buildPlainWeek({ employeeCount: 2, peopleCount: 1 });
  week.employees[0].payRate = "20.00";
  assert.deepEqual(measureSchedule(week, planWeek(week, { effort: 0.5 })).hoursByEmployee, [24, 32]);
});

test("overtime is used only as far as each day needs to reach 90%", () => {
  const week = buildPlainWeek({ employeeCount: 5, peopleCount: 4 });
  const { overtimeHours, openHours } = measureSchedule(week, planWeek(week, { effort: 0.5 }));
  // 29 hours a day is the first half-hour step above 90% of 32.
  assert.deepEqual({ overtimeHours, openHours }, { overtimeHours: 7 * 29 - 5 * 40, openHours: 0 });
});

test("short staff work 48 hours at most, and the rest is open", () => {
  const week = buildPlainWeek({ employeeCount: 1, peopleCount: 3 });
  const { hoursByEmployee, worstDayGapPct } = measureSchedule(week, planWeek(week, { effort: 0.5 }));

  assert.deepEqual(hoursByEmployee, [48]);
  assert.ok(worstDayGapPct <= 10, `worstDayGapPct is ${worstDayGapPct}`);
});

test("without allowOvertime short staff stop at 40 hours", () => {
  const week = { ...buildPlainWeek({ employeeCount: 1, peopleCount: 3 }), allowOvertime: false };
  assert.deepEqual(measureSchedule(week, planWeek(week, { effort: 0.5 })).hoursByEmployee, [40]);
});

test("hours at another restaurant count towards overtime", () => {
  const week = { ...buildPlainWeek({ employeeCount: 1, peopleCount: 3 }), allowOvertime: false };
  week.shifts = [0, 1, 2].map((dayIndex) => ({
    nodeId: "elsewhere",
    employeeId: "employee-0",
    start: getTimestamp(week, dayIndex, "09:00"),
    end: getTimestamp(week, dayIndex, "19:00"),
  }));
  assert.deepEqual(measureSchedule(week, planWeek(week, { effort: 0.5 })).hoursByEmployee, [10]);
});

test("an evening that nobody can work is left open, and the morning is not overstaffed", () => {
  const week = buildPlainWeek({ employeeCount: 8, peopleCount: 2 });
  for (const employee of week.employees) employee.availability = buildDailyWindows("06:00", "15:00");
  const { errorPct, openHours } = measureSchedule(week, planWeek(week, { effort: 0.5 }));

  assert.deepEqual({ errorPct, openHours }, { errorPct: 0, openHours: 7 * 4 * 2 });
});

test("a day that needs two hours gets a two-hour shift", () => {
  const week = buildPlainWeek({ employeeCount: 2, peopleCount: 0.25 });
  assert.deepEqual(
    planWeek(week, { effort: 0.5 }).map(({ start, end }) => (end - start) / HOUR_MS),
    Array(7).fill(2),
  );
});

test("a minimum crew is on duty in every half hour with sales", () => {
  const week = {
    ...buildPlainWeek({ employeeCount: 9, peopleCount: 2 }),
    minimumCrew: [{ position: "Cook", count: 1 }],
  };
  const cookIds = week.employees.filter(({ position }) => position === "Cook").map(({ id }) => id);
  const cookShifts = planWeek(week, { effort: 0.5 }).filter((shift) => cookIds.includes(shift.employeeId));
  const slotStarts = week.forecasts.flatMap((_, dayIndex) =>
    Array.from({ length: 16 }, (_slot, index) => getTimestamp(week, dayIndex, "11:00") + (index * HOUR_MS) / 2),
  );

  assert.deepEqual(
    slotStarts.filter((time) => !cookShifts.some(({ start, end }) => start <= time && time < end)),
    [],
  );
});
