import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addDays, getRecentPeriod, getWeekday, listDates } from "#core/common/time.js";
import { rankRows } from "#core/reports/comparison.js";
import { rankInsights } from "#core/reports/insights/ranking.js";
import { getPreviousPeriod, listBuckets } from "#core/reports/periods.js";

const RUN_OPTIONS = { seed: 10, numRuns: 60 };

const periodArbitrary = fc
  .tuple(fc.nat(1000), fc.integer({ min: 1, max: 400 }))
  .map(([dayOffset, dayCount]) => getRecentPeriod(addDays("2026-01-01", dayOffset), dayCount));

const listWeekDates = (period, firstWeekday) =>
  listBuckets(period, "week", firstWeekday).map(({ from, to }) => listDates(from, to));

test("weekly buckets cover each day of the period once", () => {
  const property = fc.property(periodArbitrary, fc.nat(6), (period, firstWeekday) => {
    assert.deepEqual(listWeekDates(period, firstWeekday).flat(), listDates(period.from, period.to));
  });
  fc.assert(property, RUN_OPTIONS);
});

test("the previous period ends earlier, and its buckets have the same weekdays", () => {
  const property = fc.property(periodArbitrary, fc.nat(6), (period, firstWeekday) => {
    const previousPeriod = getPreviousPeriod(period);
    const listWeekdays = (dates) => listWeekDates(dates, firstWeekday).map((week) => week.map(getWeekday));
    assert.ok(previousPeriod.to < period.from);
    assert.deepEqual(listWeekdays(previousPeriod), listWeekdays(period));
  });
  fc.assert(property, RUN_OPTIONS);
});

test("equal values share a rank, and a restaurant without a value has none", () => {
  const rows = [null, "9.00", "10.00", "10.00"].map((rankValue) => ({ rankValue }));
  assert.deepEqual(
    rankRows("sales", rows).map((row) => row.rank),
    [1, 1, 3, null],
  );
});

test("insights of different kinds are ranked by amount, and those without one come last", () => {
  const { data } = rankInsights({
    failedChecks: { insights: [{ amount: null }] },
    overtime: { insights: [{ amount: "90.00" }] },
    priceRise: { insights: [{ amount: "12.00" }, { amount: "100.00" }] },
  });
  assert.deepEqual(
    data.map((insight) => insight.amount),
    ["100.00", "90.00", "12.00", null],
  );
});
