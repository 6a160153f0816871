import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS, MINUTE_MS } from "#core/common/time.js";
import { resolveDeviceTime } from "#core/time-clock/deviceTime.js";
import { isPunchAllowed, PUNCH_TYPES } from "#core/time-clock/punchOrder.js";
import { pairPunches } from "#core/time-clock/spans.js";

const pairHourlyPunches = (entries) => pairPunches(entries.map(([type, hour]) => ({ type, at: hour * HOUR_MS })));

const ORDER_CASES = [
  ["with no punch", [], 0, ["in"]],
  ["while working", [["in", 0]], HOUR_MS, ["out", "breakStart"]],
  [
    "on a break",
    [
      ["in", 0],
      ["breakStart", 1],
    ],
    2 * HOUR_MS,
    ["out", "breakEnd"],
  ],
  [
    "after punching out",
    [
      ["in", 0],
      ["out", 1],
    ],
    2 * HOUR_MS,
    ["in"],
  ],
  ["at exactly 16 hours", [["in", 0]], 16 * HOUR_MS, ["out", "breakStart"]],
  ["past 16 hours", [["in", 0]], 16 * HOUR_MS + 1, ["in", "out", "breakStart"]],
  ["past 72 hours", [["in", 0]], 72 * HOUR_MS + 1, ["in"]],
];

for (const [name, entries, time, expectedTypes] of ORDER_CASES) {
  test(`${name} the allowed punches are ${expectedTypes.join(", ")}`, () => {
    const lastSpan = pairHourlyPunches(entries).spans.at(-1);
    assert.deepEqual(
      PUNCH_TYPES.filter((type) => isPunchAllowed(lastSpan, type, time)),
      expectedTypes,
    );
  });
}

test("punching out on a break ends the break", () => {
  const { spans } = pairHourlyPunches([
    ["in", 0],
    ["breakStart", 4],
    ["out", 5],
  ]);
  assert.deepEqual(spans[0].breaks, [{ start: 4 * HOUR_MS, end: 5 * HOUR_MS }]);
});

test("adjacent spans pair whichever of their simultaneous punches was stored first", () => {
  const { spans } = pairHourlyPunches([
    ["in", 0],
    ["in", 4],
    ["out", 4],
    ["out", 9],
  ]);
  assert.deepEqual(
    spans.map((span) => (span.end - span.start) / HOUR_MS),
    [4, 5],
  );
});

const NOW = new Date("2027-01-08T12:00Z");
const offsetNow = (minutes) => new Date(NOW.getTime() + minutes * MINUTE_MS);

const DEVICE_TIME_CASES = [
  ["a late punch from an accurate clock keeps its time", { deviceAt: -600, sentAt: 0 }, -600, null],
  ["a clock 5 minutes fast is within the tolerance", { deviceAt: 5, sentAt: 5 }, 5, null],
  ["a time 6 minutes ahead is taken as now and flagged", { deviceAt: 6, sentAt: 6 }, 0, 6],
  ["a future time is flagged although the clock has since been corrected", { deviceAt: 60, sentAt: 0 }, 0, 60],
  ["a slow clock is flagged and its time kept", { deviceAt: -30, sentAt: -30 }, -30, -30],
];

for (const [name, { deviceAt, sentAt }, expectedOffset, expectedDrift] of DEVICE_TIME_CASES) {
  test(name, () => {
    assert.deepEqual(resolveDeviceTime({ deviceAt: offsetNow(deviceAt), sentAt: offsetNow(sentAt), now: NOW }), {
      at: offsetNow(expectedOffset),
      clockDriftMinutes: expectedDrift,
    });
  });
}
