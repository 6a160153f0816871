import assert from "node:assert/strict";
import { test } from "node:test";
import { validateInput } from "#core/common/validation.js";
import { getNextPunchTime, listDependentPunches } from "#core/time-clock/clock.js";
import { buildWorkedSpans, sumWorkedHours, workedDaysSchema } from "#core/time-clock/entryForms.js";

const NIGHT_SHIFT = { startTime: "23:00", endTime: "07:30", hasBreak: true, breakStart: "04:00", breakEnd: "04:30" };

test("a typed night shift ends on the next day and follows the clock change", () => {
  const spans = buildWorkedSpans({ ...NIGHT_SHIFT, dates: ["2026-03-07"] }, "America/New_York");
  assert.equal(sumWorkedHours(spans, 20), "7.00");
});

test("a break that ends after the shift is refused", () => {
  const { errors } = validateInput(workedDaysSchema, { ...NIGHT_SHIFT, dates: ["2026-03-07"], breakEnd: "07:31" });
  assert.deepEqual(errors, { breakEnd: { code: "break_outside_span" } });
});

test("voiding either punch of a break voids both", () => {
  const punches = ["in", "breakStart", "breakEnd", "out"].map((type) => ({ type }));
  assert.deepEqual(listDependentPunches(punches, punches[2]), [punches[1], punches[2]]);
});

test("voiding a break that a punch out ended keeps the punch out", () => {
  const punches = ["in", "breakStart", "out"].map((type) => ({ type }));
  assert.deepEqual(listDependentPunches(punches, punches[1]), [punches[1]]);
});

test("a device two minutes slow does not date a punch before the previous one", () => {
  const at = new Date("2027-01-08T09:00Z");
  assert.equal(getNextPunchTime({ at }, Date.parse("2027-01-08T08:58Z")), at.toISOString());
});
