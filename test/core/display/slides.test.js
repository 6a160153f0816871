import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "#core/common/time.js";
import { abbreviateName } from "#core/display/names.js";
import { getCountdown } from "#core/display/pairing.js";
import { listRecentPeriods } from "#core/display/points.js";
import { convertPostDates, getPostDates } from "#core/display/posts.js";
import { buildSlides } from "#core/display/slides.js";
import { fitFontSize, fitLineFontSize, LINE_HEIGHT_RATIO } from "#core/display/textFit.js";

const NOW = Date.parse("2026-03-04T17:00:00Z");
const RESTAURANT = { timezone: "America/New_York", dayStart: "04:00" };
const EMPTY_FEED = { posts: [], points: [], shifts: [] };

const getInstant = (offsetHours) => new Date(NOW + offsetHours * HOUR_MS).toISOString();
const createPost = (kind) => ({ id: kind, kind, text: "Text", from: getInstant(-1), to: getInstant(1) });
const createShift = (offsetHours) => ({ start: getInstant(offsetHours), end: getInstant(offsetHours + 4) });
const listSections = (feed, now = NOW) => buildSlides(feed, now).map((slide) => slide.section);

test("the rotation runs through leaderboard, recognition, announcements and shifts", () => {
  const feed = {
    points: [{ score: 5 }],
    posts: [createPost("announcement"), createPost("recognition")],
    shifts: [createShift(1)],
  };
  assert.deepEqual(listSections(feed), ["leaderboard", "recognition", "announcement", "shifts"]);
});

test("an old feed whose posts and shifts have ended shows the greeting", () => {
  const feed = { ...EMPTY_FEED, posts: [createPost("recognition")], shifts: [createShift(-3)] };
  assert.deepEqual(listSections(feed, NOW + HOUR_MS), ["greeting"]);
});

test("a long column of shifts is paged while the short one repeats", () => {
  const shifts = [...Array.from({ length: 7 }, () => createShift(-1)), createShift(2)];
  const rowCounts = buildSlides({ ...EMPTY_FEED, shifts }, NOW).map((slide) => [
    slide.currentShifts.length,
    slide.nextShifts.length,
  ]);
  assert.deepEqual(rowCounts, [
    [5, 1],
    [2, 1],
  ]);
});

for (const [fullName, expected] of [
  ["Lucía Ortega", "Lucía O."],
  ["Ortega, Lucía", "Lucía O."],
  ["Marcus J. Bell, Jr.", "Marcus B."],
  ["Mei", "Mei"],
]) {
  test(`"${fullName}" is shown as "${expected}"`, () => assert.equal(abbreviateName(fullName), expected));
}

test("a post's last day ends with that business day, across a clock change", () => {
  const dates = { firstDate: "2026-03-06", lastDate: "2026-03-08" };
  const range = convertPostDates(dates, {}, RESTAURANT);
  assert.deepEqual(range, { from: "2026-03-06T09:00:00.000Z", to: "2026-03-09T08:00:00.000Z" });
  assert.deepEqual(getPostDates(range, RESTAURANT), dates);
});

test("recent periods cross the start of a year", () => {
  assert.deepEqual(listRecentPeriods("2026-02", 3), ["2026-02", "2026-01", "2025-12"]);
});

test("the countdown rounds up to whole seconds and stops at zero", () => {
  assert.deepEqual(
    [64500, -5].map((remainingMs) => getCountdown(NOW + remainingMs, NOW).text),
    ["1:05", "0:00"],
  );
});

test("text of many lines is shrunk until they all fit", () => {
  const fontSize = fitFontSize("a\n".repeat(19), { width: 800, height: 400, maxFontSize: 100 });
  assert.ok(fontSize > 15 && fontSize * LINE_HEIGHT_RATIO * 20 <= 400, `fontSize is ${fontSize}`);
});

test("a name is shrunk only when it is wider than its line", () => {
  const line = { width: 300, maxFontSize: 60 };
  assert.deepEqual([fitLineFontSize("MMM", line), fitLineFontSize("M".repeat(10), line)], [60, 30]);
});
