import { HOUR_MS } from "../common/time.js";
import { getPostStatus } from "./posts.js";

const SHIFTS_PER_COLUMN = 5;
const REMINDER_WINDOW_MS = 8 * HOUR_MS;
const BASE_DURATION_MS = 10000;
const READING_MS_PER_CHARACTER = 70;

const splitIntoPages = (shifts) =>
  Array.from({ length: Math.ceil(shifts.length / SHIFTS_PER_COLUMN) }, (_, index) =>
    shifts.slice(index * SHIFTS_PER_COLUMN, (index + 1) * SHIFTS_PER_COLUMN),
  );

/** Splits `shifts`, sorted by start, into those in progress and those that start within 8 h of the next one. */
export const selectShiftReminders = (shifts, now) => {
  const futureShifts = shifts.filter((shift) => Date.parse(shift.start) > now);
  return {
    currentShifts: shifts.filter((shift) => Date.parse(shift.start) <= now && Date.parse(shift.end) > now),
    nextShifts: futureShifts.filter(
      (shift) => Date.parse(shift.start) - Date.parse(futureShifts[0].start) <= REMINDER_WINDOW_MS,
    ),
  };
};

const buildShiftSlides = (shifts, now) => {
  const { currentShifts, nextShifts } = selectShiftReminders(shifts, now);
  const currentPages = splitIntoPages(currentShifts);
  const nextPages = splitIntoPages(nextShifts);
  // The column with fewer pages repeats, so that neither goes blank.
  return Array.from({ length: Math.max(currentPages.length, nextPages.length) }, (_, index) => ({
    key: `shifts-${index}`,
    section: "shifts",
    durationMs: BASE_DURATION_MS,
    currentShifts: currentPages[index % currentPages.length] ?? [],
    nextShifts: nextPages[index % nextPages.length] ?? [],
  }));
};

const buildPostSlides = (posts, kind, now) =>
  posts
    .filter((post) => post.kind === kind && getPostStatus(post, now) === "live")
    .map((post) => ({
      key: post.id,
      section: kind,
      durationMs: Math.max(BASE_DURATION_MS, post.text.length * READING_MS_PER_CHARACTER),
      post,
    }));

const buildLeaderboardSlides = ({ points, period }) =>
  points.length > 0
    ? [{ key: "leaderboard", section: "leaderboard", durationMs: BASE_DURATION_MS, points, period }]
    : [];

/**
 * Returns the rotation at the timestamp `now`, which is never empty. `feed` may be old or undefined: posts and shifts
 * that have ended since it was fetched are left out.
 */
export const buildSlides = (feed, now) => {
  const slides = feed && [
    ...buildLeaderboardSlides(feed),
    ...buildPostSlides(feed.posts, "recognition", now),
    ...buildPostSlides(feed.posts, "announcement", now),
    ...buildShiftSlides(feed.shifts, now),
  ];
  return slides?.length > 0 ? slides : [{ key: "greeting", section: "greeting", durationMs: BASE_DURATION_MS }];
};
