import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import moment from "moment-timezone";
import { getDisplayDates } from "#core/calendar/agenda.js";
import { createOccurrenceResolver, listOccurrenceDates } from "#core/calendar/recurrence.js";
import { getMonthGridPeriod } from "#core/common/months.js";
import { addDays } from "#core/common/time.js";

const buildEntry = (startDate, repeat, values) => ({
  startDate,
  endDate: startDate,
  repeat: { interval: 1, weekdays: [], until: null, ...repeat },
  skippedDates: [],
  ...values,
});

test("a monthly repeat from the 31st falls on the last day of shorter months", () => {
  const dates = listOccurrenceDates(buildEntry("2027-01-31", { frequency: "monthly" }), {
    from: "2027-02-01",
    to: "2027-04-30",
  });

  assert.deepEqual(dates, ["2027-02-28", "2027-03-31", "2027-04-30"]);
});

test("a fortnightly repeat on several weekdays stops after its inclusive last date", () => {
  const entry = buildEntry("2027-01-06", { frequency: "weekly", interval: 2, weekdays: [0, 1], until: "2027-01-20" });

  assert.deepEqual(listOccurrenceDates(entry, { from: "2027-01-01", to: "2027-02-28" }), [
    "2027-01-06",
    "2027-01-10",
    "2027-01-18",
    "2027-01-20",
  ]);
});

test("an occurrence that starts before the range and ends inside it is listed", () => {
  const entry = buildEntry("2027-01-01", { frequency: "weekly" }, { endDate: "2027-01-03" });

  assert.deepEqual(listOccurrenceDates(entry, { from: "2027-01-10", to: "2027-01-11" }), ["2027-01-08"]);
});

test("every frequency agrees with adding whole intervals to the start date", () => {
  const unitsByFrequency = { daily: "days", weekly: "weeks", monthly: "months", yearly: "years" };
  const dateArbitrary = fc.integer({ min: 0, max: 1500 }).map((dayCount) => addDays("2027-01-01", dayCount));
  const repeatArbitrary = fc.record({
    frequency: fc.constantFrom(...Object.keys(unitsByFrequency)),
    interval: fc.integer({ min: 1, max: 4 }),
  });
  const property = fc.property(dateArbitrary, dateArbitrary, repeatArbitrary, (startDate, from, repeat) => {
    const to = addDays(from, 400);
    const getDate = (index) =>
      moment
        .utc(startDate)
        .add(index * repeat.interval, unitsByFrequency[repeat.frequency])
        .format("YYYY-MM-DD");
    const dates = [];
    while (getDate(dates.length) <= to) dates.push(getDate(dates.length));
    assert.deepEqual(
      listOccurrenceDates(buildEntry(startDate, repeat), { from, to }),
      dates.filter((date) => date >= from),
    );
  });
  fc.assert(property, { seed: 1, examples: [["2028-02-29", "2029-01-01", { frequency: "yearly", interval: 1 }]] });
});

test("an occurrence that starts in the skipped hour does not end before it starts", () => {
  const timing = { start: "2027-03-13T07:30:00Z", end: "2027-03-13T08:00:00Z", timezone: "America/New_York" };
  const { start, end } = createOccurrenceResolver(buildEntry("2027-03-13", { frequency: "daily" }, timing))(
    "2027-03-14",
  );

  assert.deepEqual([start.toISOString(), end.toISOString()], ["2027-03-14T07:30:00.000Z", "2027-03-14T07:30:00.000Z"]);
});

test("an event that ends at midnight does not cover the next date", () => {
  const dates = getDisplayDates(
    { start: "2027-01-08T20:00:00-05:00", end: "2027-01-09T00:00:00-05:00" },
    "America/New_York",
  );

  assert.deepEqual(dates, { startDate: "2027-01-08", endDate: "2027-01-08" });
});

test("the month grid covers whole weeks from the first weekday", () => {
  assert.deepEqual(getMonthGridPeriod("2027-02-14", 1), { from: "2027-02-01", to: "2027-02-28" });
  assert.deepEqual(getMonthGridPeriod("2027-02-14", 0), { from: "2027-01-31", to: "2027-03-06" });
});
