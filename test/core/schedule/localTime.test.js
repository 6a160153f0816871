import assert from "node:assert/strict";
import { test } from "node:test";
import { getLocalShiftTimes, resolveShiftTimes } from "#core/schedule/localTime.js";
import { sumScheduledHours } from "#core/schedule/scheduledHours.js";
import { convertToSpan } from "#core/schedule/spans.js";

const restaurant = { timezone: "America/New_York", dayStart: "04:00" };

const sumNight = (date) => {
  const shift = convertToSpan(resolveShiftTimes({ date, startTime: "22:00", endTime: "04:00" }, restaurant));
  return sumScheduledHours([shift], restaurant, { from: date, to: date })[0];
};

test("a start before the business-day start falls on the next calendar date", () => {
  const times = { date: "2027-01-11", startTime: "01:00", endTime: "03:30" };
  const shift = resolveShiftTimes(times, restaurant);

  assert.equal(shift.start, "2027-01-12T06:00:00.000Z");
  assert.deepEqual(getLocalShiftTimes(shift, restaurant), times);
});

test("the hour that a clock change skips is not scheduled", () => {
  const { totalHours, hoursScheduled } = sumNight("2027-03-13");
  assert.deepEqual([totalHours, hoursScheduled[2]], ["5.00", 0]);
});

test("the hour that a clock change repeats counts twice", () => {
  const { totalHours, hoursScheduled } = sumNight("2026-10-31");
  assert.deepEqual([totalHours, hoursScheduled[1]], ["7.00", 2]);
});
