import assert from "node:assert/strict";
import { test } from "node:test";
import { listOccurrences } from "#core/forms/repeats.js";

const listDueInstants = (rule, from, to, dayStart = "00:00") => {
  const repeat = {
    frequency: "daily",
    times: ["09:00"],
    createdAt: new Date(from),
    generatedAt: new Date(from),
    ...rule,
  };
  const occurrences = listOccurrences(repeat, { timezone: "America/New_York", dayStart }, new Date(to));
  return occurrences.map(({ due }) => due.toISOString().slice(0, 16));
};

test("a daily repeat keeps its local time across a clock change", () => {
  const actual = listDueInstants({}, "2027-03-13T06:00Z", "2027-03-14T12:00Z");
  assert.deepEqual(actual, ["2027-03-13T14:00", "2027-03-14T13:00"]);
});

test("a time that had passed when the repeat was created is skipped", () => {
  const actual = listDueInstants({ times: ["09:00", "15:00"] }, "2027-01-08T17:00Z", "2027-01-08T17:00Z");
  assert.deepEqual(actual, ["2027-01-08T20:00"]);
});

test("a weekly repeat occurs on its weekdays only", () => {
  const actual = listDueInstants({ frequency: "weekly", weekdays: [0, 2] }, "2027-01-08T06:00Z", "2027-01-15T06:00Z");
  assert.deepEqual(actual, ["2027-01-10T14:00", "2027-01-12T14:00"]);
});

test("a repeat on the 31st occurs on the last day of a shorter month", () => {
  const actual = listDueInstants({ frequency: "monthly", monthDay: 31 }, "2027-02-01T06:00Z", "2027-03-02T06:00Z");
  assert.deepEqual(actual, ["2027-02-28T14:00"]);
});

test("a time before the business day's start is due after midnight", () => {
  const actual = listDueInstants({ times: ["01:00"] }, "2027-01-08T17:00Z", "2027-01-08T17:00Z", "04:00");
  assert.deepEqual(actual, ["2027-01-09T06:00"]);
});

test("catching up covers today and at most 31 earlier days", () => {
  assert.equal(listDueInstants({}, "2026-01-01T06:00Z", "2027-01-08T17:00Z").length, 32);
});
