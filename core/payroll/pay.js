// Hours are counted in hundredths ("centihours") and money in cents. Every value is an integer below 2^53, so the
// arithmetic is exact. Big would be as exact, but too slow for a chain's 100,000 pieces.
import { groupBy } from "../common/collections.js";
import { HOUR_MS } from "../common/time.js";
import { cutWorkPieces } from "./workPieces.js";

const CENTIHOUR_MS = HOUR_MS / 100;
const WEEKLY_LIMIT_CENTIHOURS = 4000;
const DAILY_LIMIT_CENTIHOURS = 800;

export const PAY_AMOUNT_KEYS = ["centihours", "overtimeCentihours", "grossCents"];

export const hasAmount = (piece) => PAY_AMOUNT_KEYS.some((key) => piece[key] !== 0);

/** Divides non-negative integers and rounds half up. */
const divideRounded = (dividend, divisor) => Math.floor((2 * dividend + divisor) / (2 * divisor));

const sumValues = (values, getValue) => values.reduce((total, value) => total + getValue(value), 0);

/** Adds the piece to its day's totals and returns how many of its centihours lie past the daily limit. */
const addToDay = (dayTotals, { weekStart, date, durationMs }, centihours) => {
  const day = dayTotals.get(date) ?? { weekStart, durationMs: 0, centihours: 0 };
  // A day that straddles two workweeks carries over its duration, but not the earlier week's rounding.
  if (day.weekStart !== weekStart) day.centihours = divideRounded(day.durationMs, CENTIHOUR_MS);
  day.weekStart = weekStart;
  day.durationMs += durationMs;
  day.centihours += centihours;
  dayTotals.set(date, day);
  // Such a day is rounded twice, which alone must not create overtime.
  if (day.durationMs <= DAILY_LIMIT_CENTIHOURS * CENTIHOUR_MS) return 0;
  return Math.min(centihours, Math.max(0, day.centihours - DAILY_LIMIT_CENTIHOURS));
};

/** Rounds and classes one workweek's hours. Daily overtime does not count toward the weekly limit. */
const assignHours = (pieces, dayTotals) => {
  const week = { durationMs: 0, centihours: 0, regularCentihours: 0 };
  for (const piece of pieces) {
    week.durationMs += piece.durationMs;
    const centihours = divideRounded(week.durationMs, CENTIHOUR_MS) - week.centihours;
    const pastDailyLimit = addToDay(dayTotals, piece, centihours);
    const dailyOvertime = piece.hasDailyRule ? pastDailyLimit : 0;
    const regular = Math.min(centihours - dailyOvertime, WEEKLY_LIMIT_CENTIHOURS - week.regularCentihours);
    week.centihours += centihours;
    week.regularCentihours += regular;
    piece.centihours = centihours;
    piece.overtimeCentihours = centihours - regular;
    piece.grossCents = 0;
  }
};

/** Sets `grossCents` on one workweek's pieces: straight time, plus half the average rate per overtime hour. */
const assignGross = (pieces) => {
  const ratedPieces = pieces.filter((piece) => piece.rateCents !== null && piece.centihours > 0);
  const weekCentihours = sumValues(ratedPieces, (piece) => piece.centihours);
  const weekStraightPay = sumValues(ratedPieces, (piece) => piece.centihours * piece.rateCents);
  // The average rate is weekStraightPay / weekCentihours. A common denominator keeps it unrounded.
  const denominator = 2 * 100 * weekCentihours;
  let runningNumerator = 0;
  let runningCents = 0;
  for (const piece of ratedPieces) {
    runningNumerator += 2 * weekCentihours * piece.centihours * piece.rateCents;
    runningNumerator += piece.overtimeCentihours * weekStraightPay;
    piece.grossCents = divideRounded(runningNumerator, denominator) - runningCents;
    runningCents += piece.grossCents;
  }
};

/**
 * Sets `centihours`, `overtimeCentihours` and `grossCents` on one employee's `pieces` (in time order) and returns them.
 * Hours and gross are differences of rounded running totals, so any partition of the pieces adds up to the whole.
 */
export const assignPay = (pieces) => {
  const dayTotals = new Map();
  for (const weekPieces of groupBy(pieces, (piece) => piece.weekStart).values()) {
    assignHours(weekPieces, dayTotals);
    assignGross(weekPieces);
  }
  return pieces;
};

/**
 * Returns the pieces of cutWorkPieces, whose parameters it takes, with their pay. It ignores closed periods.
 * `employee.spans` must cover whole workweeks at all restaurants.
 */
export const calculatePayPieces = (employee, rules, live) =>
  assignPay(cutWorkPieces(employee, rules, live)).filter(hasAmount);

const formatHundredths = (value) =>
  value < 0 ? `-${formatHundredths(-value)}` : `${Math.floor(value / 100)}.${String(value % 100).padStart(2, "0")}`;

/** Returns `{ hours, regularHours, overtimeHours }` as decimal strings. */
export const sumHours = (pieces) => {
  const centihours = sumValues(pieces, (piece) => piece.centihours);
  const overtimeCentihours = sumValues(pieces, (piece) => piece.overtimeCentihours);
  return {
    hours: formatHundredths(centihours),
    regularHours: formatHundredths(centihours - overtimeCentihours),
    overtimeHours: formatHundredths(overtimeCentihours),
  };
};

/** Returns the gross of the pieces that have a rate, as a decimal string. */
export const sumGross = (pieces) => formatHundredths(sumValues(pieces, (piece) => piece.grossCents));

export const hasMissingRate = (pieces) => pieces.some((piece) => piece.rateCents === null);

/**
 * Returns the weighted-average `rate` and the `gross`. Both are null when there are no pieces or a rate is missing.
 * Adjustments count in the gross only.
 */
export const sumPay = (pieces) => {
  if (pieces.length === 0 || hasMissingRate(pieces)) return { rate: null, gross: null };
  const workedPieces = pieces.filter((piece) => !piece.isAdjustment);
  const straightPay = sumValues(workedPieces, (piece) => piece.centihours * piece.rateCents);
  const centihours = sumValues(workedPieces, (piece) => piece.centihours);
  const rate = centihours > 0 ? formatHundredths(divideRounded(straightPay, centihours)) : null;
  return { rate, gross: sumGross(pieces) };
};
