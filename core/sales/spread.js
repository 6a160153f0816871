import Big from "big.js";
import { getWeekday, parseTimeOfDay } from "../common/time.js";

const DAY_MINUTES = 24 * 60;

export const CLOCK_HOURS = Array.from({ length: 24 }, (_, hour) => hour);

/** Returns the open minutes of each clock hour. A `closesAt` that is not after `opensAt` falls on the next day. */
export const listOpenMinutes = ({ opensAt, closesAt }) => {
  const start = parseTimeOfDay(opensAt);
  const end = start + ((parseTimeOfDay(closesAt) - start + DAY_MINUTES) % DAY_MINUTES || DAY_MINUTES);
  const getOverlap = (hourStart) => Math.max(0, Math.min(end, hourStart + 60) - Math.max(start, hourStart));
  return CLOCK_HOURS.map((hour) => getOverlap(hour * 60) + getOverlap(hour * 60 + DAY_MINUTES));
};

const sumPositiveHours = (days) =>
  CLOCK_HOURS.map((hour) => days.reduce((total, day) => total + Math.max(0, Math.round(day.hourly[hour] * 100)), 0));

/**
 * Returns 24 integer weights for each weekday (0 is Sunday). They come from the `recentDays` of that weekday, else
 * from all `recentDays`, else from the opening hours of `restaurant`.
 */
export const buildWeekdayCurves = (restaurant, recentDays) => {
  const fallbacks = [sumPositiveHours(recentDays), listOpenMinutes(restaurant)];
  return Array.from({ length: 7 }, (_, weekday) => {
    const weekdayCurve = sumPositiveHours(recentDays.filter((day) => getWeekday(day.date) === weekday));
    return [weekdayCurve, ...fallbacks].find((weights) => weights.some((weight) => weight > 0));
  });
};

/** Splits `amount` by `weights`. Each part is a difference of rounded running totals, so the parts add up exactly. */
export const spreadAmount = (amount, weights) => {
  const totalCents = new Big(amount).times(100).toNumber();
  const totalWeight = weights.reduce((total, weight) => total + weight, 0);
  let runningWeight = 0;
  let assignedCents = 0;
  return weights.map((weight) => {
    runningWeight += weight;
    const cents = Math.round(totalCents * (runningWeight / totalWeight)) - assignedCents;
    assignedCents += cents;
    return (cents / 100).toFixed(2);
  });
};
