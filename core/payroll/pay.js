// Hours are counted in hundredths ("centihours") and money in cents. Every value is an integer below 2^53, so the
// arithmetic is exact. Big would be as exact, but too slow for a chain's 100,000 pieces.
import { groupBy } from "../common/collections.js";
import { HOUR_MS } from "../common/time.js";
import { cutWorkPieces } from "./workPieces.js";

const CENTIHOUR_MS = HOUR_MS / 100;
const WEEKLY_LIMIT_CENTIHOURS = 4000;
const DAILY_LIMIT_CENTIHOURS = 800;

/** Divides non-negative integers and rounds half up. */
const divideRounded = (dividend, divisor) => Math.floor((2 * dividend + divisor) / (2 * divisor));

const sumValues = (values, getValue) => values.reduce((total, value) => total + getValue(value), 0);

/** Adds the piece to its day's totals and returns how many of its centihours lie past the daily limit. */
const addToDay = (dayTotals, { date, durationMs }, centihours) => {
  const day = dayTotals.get(date) ?? { durationMs: 0, centihours: 0 };
  day.durationMs += durationMs;
  day.centihours += centihours;
  dayTotals.set(date, day);
  // A day that straddles two workweeks is rounded twice, which alone must not create overtime.
  if (day.durationMs <= DAILY_LIMIT_CENTIHOURS * CENTIHOUR_MS) return 0;
  return Math.min(centihours, Math.max(0, day.centihours - DAILY_LIMIT_CENTIHOURS));
};

/** Rounds and classes one workweek's hours. Daily overtime does not count toward the weekly limit. */
const classifyHours = (workPieces, nodesById, dayTotals) => {
  const week = { durationMs: 0, centihours: 0, regularCentihours: 0 };
  return workPieces.map((piece) => {
    const { weekStart, date, nodeId, rateCents } = piece;
    week.durationMs += piece.durationMs;
    const centihours = divideRounded(week.durationMs, CENTIHOUR_MS) - week.centihours;
    const pastDailyLimit = addToDay(dayTotals, piece, centihours);
    const dailyOvertime = nodesById.get(nodeId).dailyOvertime ? pastDailyLimit : 0;
    const regular = Math.min(centihours - dailyOvertime, WEEKLY_LIMIT_CENTIHOURS - week.regularCentihours);
    week.centihours += centihours;
    week.regularCentihours += regular;
    return { weekStart, date, nodeId, rateCents, centihours, overtimeCentihours: centihours - regular, grossCents: 0 };
  });
};

/** Sets `grossCents` on one workweek's pieces: straight time, plus half the average rate per overtime hour. */
const assignGross = (pieces) => {
  const ratedPieces = pieces.filter((piece) => piece.rateCents !== null);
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
 * Returns an employee's `[{ weekStart, date, nodeId, rateCents, centihours, overtimeCentihours, grossCents }]`.
 * Hours and gross are differences of rounded running totals, so any partition of the pieces adds up to the whole.
 * `employee.spans` must cover whole workweeks at all restaurants. The parameters are those of cutWorkPieces.
 */
export const calculatePayPieces = (employee, rules, live) => {
  const dayTotals = new Map();
  const payPieces = [];
  for (const workPieces of groupBy(cutWorkPieces(employee, rules, live), (piece) => piece.weekStart).values()) {
    const pieces = classifyHours(workPieces, rules.nodesById, dayTotals).filter((piece) => piece.centihours > 0);
    assignGross(pieces);
    payPieces.push(...pieces);
  }
  return payPieces;
};

const formatHundredths = (value) => `${Math.floor(value / 100)}.${String(value % 100).padStart(2, "0")}`;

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

/** Returns the weighted-average `rate` and the `gross`. Both are null when there are no hours or a rate is missing. */
export const sumPay = (pieces) => {
  if (pieces.length === 0 || hasMissingRate(pieces)) return { rate: null, gross: null };
  const straightPay = sumValues(pieces, (piece) => piece.centihours * piece.rateCents);
  const centihours = sumValues(pieces, (piece) => piece.centihours);
  return { rate: formatHundredths(divideRounded(straightPay, centihours)), gross: sumGross(pieces) };
};
