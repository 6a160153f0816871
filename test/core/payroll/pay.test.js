import assert from "node:assert/strict";
import { test } from "node:test";
import Big from "big.js";
import fc from "fast-check";
import moment from "moment-timezone";
import { groupBy, indexBy } from "#core/common/collections.js";
import { roundAmount, sumDecimals } from "#core/common/decimal.js";
import { addDays, getBusinessDate, HOUR_MS, MINUTE_MS } from "#core/common/time.js";
import { calculatePayPieces, sumHours, sumPay } from "#core/payroll/pay.js";
import { createPayCalendar } from "#core/payroll/payCalendar.js";
import { findSalesCutoff } from "#core/payroll/salesCutoff.js";
import { pairPunches } from "#core/time-clock/spans.js";

// Includes a half-hour clock change, a clock change at midnight, and both sides of the date line.
const TIMEZONES = [
  "America/New_York",
  "Europe/London",
  "Australia/Lord_Howe",
  "America/Santiago",
  "Asia/Kathmandu",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
];
const DATES_BEFORE_CLOCK_CHANGES = ["2026-03-03", "2026-03-26", "2026-09-01", "2026-09-29", "2026-10-22"];
const NODE_IDS = ["first", "second", "third"];
const PAID_BREAK_MINUTES = 20;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 150 };

const timezoneArbitrary = fc.constantFrom(...TIMEZONES);
const timeOfDayArbitrary = fc.constantFrom("00:00", "02:30", "04:00", "17:00");
const rateArbitrary = fc.integer({ min: 0, max: 999999 }).map((cents) => new Big(cents).div(100).toFixed(2));
const durationArbitrary = (maxHours) => fc.integer({ min: 0, max: maxHours * HOUR_MS });

const scenarioArbitrary = fc.record({
  firstDate: fc.constantFrom(...DATES_BEFORE_CLOCK_CHANGES),
  workweekStartDay: fc.integer({ min: 0, max: 6 }),
  workweekStartTime: timeOfDayArbitrary,
  rateValues: fc.tuple(rateArbitrary, rateArbitrary, rateArbitrary),
  nodes: fc.tuple(
    ...NODE_IDS.map((id) =>
      fc.record({
        id: fc.constant(id),
        timezone: timezoneArbitrary,
        dayStart: timeOfDayArbitrary,
        dailyOvertime: fc.boolean(),
      }),
    ),
  ),
  shifts: fc.array(
    fc.record({
      nodeId: fc.constantFrom(...NODE_IDS),
      restMs: fc.noBias(durationArbitrary(24)),
      beforeBreakMs: fc.noBias(durationArbitrary(9)),
      breakMs: durationArbitrary(1),
      afterBreakMs: durationArbitrary(9),
    }),
    { minLength: 1, maxLength: 20, size: "max" },
  ),
});

/** Returns the pay pieces, and the paid `[start, end]` intervals as known from the scenario itself. */
const calculateScenario = (scenario) => {
  const { firstDate, nodes, shifts, rateValues } = scenario;
  const nodesById = indexBy(nodes);
  const punches = [];
  const paidIntervals = [];
  let end = Date.parse(firstDate);
  for (const { nodeId, restMs, beforeBreakMs, breakMs, afterBreakMs } of shifts) {
    const start = end + restMs;
    const breakStart = start + beforeBreakMs;
    const breakEnd = breakStart + breakMs;
    end = breakEnd + afterBreakMs;
    const node = nodesById.get(nodeId);
    for (const [type, at] of Object.entries({ in: start, breakStart, breakEnd, out: end })) {
      punches.push({ type, at, nodeId, date: getBusinessDate(at, node), dayStart: node.dayStart });
    }
    const isBreakPaid = breakMs <= PAID_BREAK_MINUTES * MINUTE_MS;
    paidIntervals.push([start, breakStart], [isBreakPaid ? breakStart : breakEnd, end]);
  }
  const rates = [
    { effectiveDate: firstDate, nodeId: null, rate: rateValues[0] },
    { effectiveDate: firstDate, nodeId: "second", rate: rateValues[1] },
    { effectiveDate: addDays(firstDate, 5), nodeId: null, rate: rateValues[2] },
  ];
  const rules = { calendar: createPayCalendar(scenario), nodesById, paidBreakMinutes: PAID_BREAK_MINUTES };
  const pieces = calculatePayPieces({ nodeId: "first", spans: pairPunches(punches).spans, rates }, rules);
  return { pieces, paidIntervals };
};

/** The reference: each workweek's paid time in hours, with boundaries taken directly from moment. */
const listExpectedWeekHours = ({ firstDate, nodes, workweekStartDay, workweekStartTime }, paidIntervals) => {
  const getBoundary = (weekIndex) => {
    const date = moment.utc(firstDate).day(workweekStartDay).add(weekIndex, "weeks").format("YYYY-MM-DD");
    return moment.tz(`${date} ${workweekStartTime}`, nodes[0].timezone).valueOf();
  };
  const weekHours = [];
  for (let weekIndex = -2; weekIndex < 7; weekIndex += 1) {
    const [weekStart, weekEnd] = [getBoundary(weekIndex), getBoundary(weekIndex + 1)];
    const overlaps = paidIntervals.map(([start, end]) =>
      Math.max(0, Math.min(end, weekEnd) - Math.max(start, weekStart)),
    );
    weekHours.push(roundAmount(sumDecimals(overlaps).div(HOUR_MS)));
  }
  return weekHours.filter((hours) => hours !== "0.00");
};

const partitionPieces = (pieces, key) => [...groupBy(pieces, (piece) => piece[key]).values()];

const assertProperty = (arbitraries, check) => fc.assert(fc.property(...arbitraries, check), PROPERTY_OPTIONS);

test("regular plus overtime equals the time worked in every workweek", () => {
  assertProperty([scenarioArbitrary], (scenario) => {
    const { pieces, paidIntervals } = calculateScenario(scenario);
    const weekHours = partitionPieces(pieces, "weekStart")
      .map(sumHours)
      .map(({ regularHours, overtimeHours }) => roundAmount(sumDecimals([regularHours, overtimeHours])));
    assert.deepEqual(weekHours, listExpectedWeekHours(scenario, paidIntervals));
  });
});

test("without the daily rule, overtime is exactly the hours above 40", () => {
  assertProperty([scenarioArbitrary], (scenario) => {
    const nodes = scenario.nodes.map((node) => ({ ...node, dailyOvertime: false }));
    for (const week of partitionPieces(calculateScenario({ ...scenario, nodes }).pieces, "weekStart").map(sumHours)) {
      assert.equal(week.regularHours, roundAmount(Math.min(40, week.hours)));
    }
  });
});

test("a week's gross equals straight time plus half the average rate per overtime hour, in decimal arithmetic", () => {
  assertProperty([scenarioArbitrary], (scenario) => {
    for (const week of partitionPieces(calculateScenario(scenario).pieces, "weekStart")) {
      const { hours, overtimeHours } = sumHours(week);
      const straightPay = sumDecimals(
        week.map((piece) => new Big(sumHours([piece]).hours).times(sumPay([piece]).rate)),
      );
      const premium = straightPay.times(overtimeHours).div(new Big(hours).times(2));
      assert.equal(sumPay(week).gross, roundAmount(straightPay.plus(premium)));
    }
  });
});

test("the process time zone does not affect pay", () => {
  assertProperty([scenarioArbitrary, timezoneArbitrary], (scenario, processTimezone) => {
    process.env.TZ = "UTC";
    const expected = calculateScenario(scenario).pieces;
    process.env.TZ = processTimezone;
    assert.deepEqual(calculateScenario(scenario).pieces, expected);
  });
});

const calculateHours = (shifts, dailyOvertime) => {
  const { pieces } = calculateScenario({
    firstDate: "2026-12-07",
    workweekStartDay: 1,
    workweekStartTime: "00:00",
    rateValues: ["10", "10", "10"],
    nodes: [{ id: "first", timezone: "UTC", dayStart: "00:00", dailyOvertime }],
    shifts: shifts.map((shift) => ({ nodeId: "first", restMs: 0, breakMs: 0, afterBreakMs: 0, ...shift })),
  });
  return sumHours(pieces);
};

for (const [breakMinutes, expectedHours] of [
  [19, "1.32"],
  [20, "1.33"],
  [21, "1.00"],
]) {
  test(`an hour's work and a break of ${breakMinutes} minutes are ${expectedHours} paid hours`, () => {
    assert.equal(calculateHours([{ beforeBreakMs: HOUR_MS, breakMs: breakMinutes * MINUTE_MS }]).hours, expectedHours);
  });
}

for (const [minutes, expectedOvertime] of [
  [479, "0.00"],
  [480, "0.00"],
  [481, "0.02"],
]) {
  test(`a day of ${minutes} minutes has ${expectedOvertime} hours of daily overtime`, () => {
    assert.equal(calculateHours([{ beforeBreakMs: minutes * MINUTE_MS }], true).overtimeHours, expectedOvertime);
  });
}

test("six days of 9 hours under the daily rule are 40 regular and 14 overtime", () => {
  const shifts = [0, 15, 15, 15, 15, 15].map((restHours) => ({
    restMs: restHours * HOUR_MS,
    beforeBreakMs: 9 * HOUR_MS,
  }));
  assert.deepEqual(calculateHours(shifts, true), { hours: "54.00", regularHours: "40.00", overtimeHours: "14.00" });
});

test("sales after midnight put the cutoff on the next calendar date of a late business day", () => {
  const hourly = Array(24).fill("0.00").with(1, "50.00").with(20, "900.00");
  const cutoff = findSalesCutoff({ date: "2026-12-07", hourly }, { timezone: "UTC", dayStart: "04:00" });
  assert.equal(cutoff, Date.parse("2026-12-08T02:00Z"));
});
