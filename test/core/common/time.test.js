import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import moment from "moment-timezone";
import {
  addDays,
  getBusinessDate,
  getBusinessDayStart,
  getWeekStart,
  MINUTE_MS,
  resolveLocalTime,
} from "#core/common/time.js";

const CLOCK_CHANGES = [
  ["America/New_York", "2026-03-08T07:00:00Z"],
  ["America/New_York", "2026-11-01T06:00:00Z"],
  ["America/Santiago", "2026-09-06T04:00:00Z"],
  ["America/Havana", "2026-11-01T05:00:00Z"],
  ["Australia/Lord_Howe", "2026-04-04T15:00:00Z"],
];

test("a time before the day start belongs to the previous business date", () => {
  const node = { timezone: "America/New_York", dayStart: "04:00" };
  assert.equal(getBusinessDate("2026-09-15T03:59:00-04:00", node), "2026-09-14");
  assert.equal(getBusinessDate("2026-09-15T04:00:00-04:00", node), "2026-09-15");
});

test("the week starts on the configured weekday", () => {
  assert.deepEqual(
    [0, 1, 5].map((weekday) => getWeekStart("2027-01-08", weekday)),
    ["2027-01-03", "2027-01-04", "2027-01-08"],
  );
});

test("around clock changes, an instant lies inside the business day that it is stamped with", () => {
  const property = fc.property(
    fc.constantFrom(...CLOCK_CHANGES),
    fc.constantFrom("00:00", "00:30", "01:30", "01:45", "02:00", "02:30", "04:00"),
    fc.integer({ min: -180, max: 180 }),
    ([timezone, changeInstant], dayStart, offsetMinutes) => {
      const node = { timezone, dayStart };
      const instant = Date.parse(changeInstant) + offsetMinutes * MINUTE_MS;
      const date = getBusinessDate(instant, node);
      assert.ok(getBusinessDayStart(date, node) <= instant && instant < getBusinessDayStart(addDays(date, 1), node));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test("skipped and repeated wall-clock times resolve as moment-timezone resolves them", () => {
  const property = fc.property(
    fc.constantFrom(...CLOCK_CHANGES),
    fc.integer({ min: -120, max: 120 }),
    ([timezone, changeInstant], offsetMinutes) => {
      const lastMinuteBefore = moment.tz(changeInstant, timezone).subtract(1, "minute").utc(true);
      const [date, time] = lastMinuteBefore.add(offsetMinutes, "minutes").format("YYYY-MM-DD HH:mm").split(" ");
      assert.deepEqual(resolveLocalTime(date, time, timezone), moment.tz(`${date}T${time}`, timezone).toDate());
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
