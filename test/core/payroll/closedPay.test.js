import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { indexBy } from "#core/common/collections.js";
import { addDays, getBusinessDate, getWeekday, HOUR_MS } from "#core/common/time.js";
import { buildClosedWeeks, reconcilePayPieces } from "#core/payroll/closedPay.js";
import { calculatePayPieces, hasAmount, sumGross, sumHours } from "#core/payroll/pay.js";
import { createPayCalendar } from "#core/payroll/payCalendar.js";

const FIRST_DATE = "2026-10-26";
const NODES = [
  { id: "first", timezone: "America/New_York", dayStart: "04:00", dailyOvertime: false },
  { id: "second", timezone: "America/Los_Angeles", dayStart: "00:00", dailyOvertime: true },
];
const RATES = [
  { nodeId: "first", effectiveDate: FIRST_DATE, rate: "12.37" },
  { nodeId: "second", effectiveDate: FIRST_DATE, rate: "19.99" },
];
const RULES = {
  calendar: createPayCalendar({ workweekStartDay: 1, workweekStartTime: "00:00" }),
  nodesById: indexBy(NODES),
  paidBreakMinutes: 20,
  isDayClosed: () => false,
};
const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };

const shiftArbitrary = fc.record({
  node: fc.constantFrom(...NODES),
  restMs: fc.integer({ min: 1, max: 16 * HOUR_MS }),
  durationMs: fc.oneof(fc.noBias(fc.integer({ min: 1, max: 20 * HOUR_MS })), fc.integer({ min: 1, max: 20 * HOUR_MS })),
  changeAfterClosing: fc.constantFrom("none", "added", "voided"),
});

const scenarioArbitrary = fc.record({
  shifts: fc.array(shiftArbitrary, { minLength: 15, maxLength: 25 }),
  closedNodeIds: fc.subarray(["first", "second"], { minLength: 1 }),
  firstClosedDayIndex: fc.integer({ min: 0, max: 7 }),
  closedDayCount: fc.integer({ min: 1, max: 9 }),
});

const buildSpans = (shifts) => {
  let end = Date.parse(FIRST_DATE);
  return shifts.map(({ node, restMs, durationMs, changeAfterClosing }) => {
    const start = end + restMs;
    end = start + durationMs;
    const punches = [{ ...node, date: getBusinessDate(start, node) }];
    const days = [start, end].map((time) => ({ nodeId: node.id, date: getBusinessDate(time, node) }));
    return { nodeId: node.id, start, end, breaks: [], punches, days, changeAfterClosing };
  });
};

/** Returns the employee as closed, the employee after the changes to open days, and the rules after closing. */
const closeScenario = ({ shifts, closedNodeIds, firstClosedDayIndex, closedDayCount }) => {
  const from = addDays(FIRST_DATE, firstClosedDayIndex);
  const isDayClosed = ({ nodeId, date }) =>
    closedNodeIds.includes(nodeId) && date >= from && date < addDays(from, closedDayCount);
  // Sunday straddles two workweeks, so the time clock locks it everywhere once the daily-rule restaurant closes it.
  const isDayLocked = (day) =>
    isDayClosed(day) || (getWeekday(day.date) === 0 && isDayClosed({ ...day, nodeId: "second" }));
  const buildEmployee = (absentChange) => ({
    nodeId: "first",
    rates: RATES,
    closedWeeks: [],
    spans: buildSpans(shifts).filter((span) => span.days.some(isDayLocked) || span.changeAfterClosing !== absentChange),
  });
  const closedWeeks = buildClosedWeeks(reconcilePayPieces(buildEmployee("added"), RULES), {
    isInPeriod: isDayClosed,
    isDayClosed: RULES.isDayClosed,
  });
  return {
    closedEmployee: { ...buildEmployee("added"), closedWeeks },
    changedEmployee: { ...buildEmployee("voided"), closedWeeks },
    rules: { ...RULES, isDayClosed },
  };
};

const assertForAllScenarios = (assertScenario) =>
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => assertScenario(closeScenario(scenario))),
    PROPERTY_OPTIONS,
  );

const sumAmounts = (pieces) => ({ ...sumHours(pieces), gross: sumGross(pieces) });

test("closing alone changes no piece", () => {
  assertForAllScenarios(({ closedEmployee, rules }) => {
    const pieces = reconcilePayPieces(closedEmployee, rules).filter(hasAmount);
    assert.deepEqual(pieces, calculatePayPieces(closedEmployee, RULES));
  });
});

test("no change to open days alters a closed piece", () => {
  assertForAllScenarios(({ closedEmployee, changedEmployee, rules }) => {
    const pieces = reconcilePayPieces(changedEmployee, rules).filter(hasAmount).filter(rules.isDayClosed);
    assert.deepEqual(pieces, calculatePayPieces(closedEmployee, RULES).filter(rules.isDayClosed));
  });
});

test("after any change to open days, closed and open pieces add up to what is owed", () => {
  assertForAllScenarios(({ changedEmployee, rules }) => {
    const expected = sumAmounts(calculatePayPieces(changedEmployee, RULES));
    assert.deepEqual(sumAmounts(reconcilePayPieces(changedEmployee, rules)), expected);
  });
});
